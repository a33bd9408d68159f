import { fireEvent, render, screen } from '@testing-library/react-native';
import { createInstance } from 'i18next';
import { I18nextProvider } from 'react-i18next';
import { messages } from '../../../assets/locales/en';
import { ScorePad } from '../../../src/components/ScorePad';

const entry = { nationCode: 'ES', nationName: 'Spain', song: 'Esa diva' };
const key = name => screen.getByRole('radio', { name });

async function renderPad(props) {
  const i18n = createInstance();
  await i18n.init({ lng: 'en', resources: { en: messages } });
  const calls = { onScore: jest.fn(), onHaptic: jest.fn(), onNext: jest.fn() };
  await render(
    <I18nextProvider i18n={i18n}>
      <ScorePad entry={entry} value={7} {...calls} {...props} />
    </I18nextProvider>,
  );
  return calls;
}

test('one tap scores with a haptic, and does not move on', async () => {
  const { onScore, onHaptic, onNext } = await renderPad();
  await fireEvent.press(key('12'));
  expect(onScore.mock.calls).toEqual([[12]]);
  expect(onHaptic).toHaveBeenCalledTimes(1);
  expect(onNext).not.toHaveBeenCalled();
});

test('a second tap on the same key changes nothing; Clear does', async () => {
  const { onScore } = await renderPad();
  expect(key('7')).toBeChecked();
  await fireEvent.press(key('7'));
  await fireEvent.press(screen.getByRole('button', { name: 'Clear' }));
  expect(onScore.mock.calls).toEqual([[null]]);
});

test('arrow keys move over the keys and stop at the edge', async () => {
  const { onScore } = await renderPad();
  for (const arrow of ['ArrowRight', 'ArrowLeft', 'ArrowUp', 'ArrowDown', 'Tab']) {
    await fireEvent(key('7'), 'keyDown', { nativeEvent: { key: arrow }, preventDefault() {} });
  }
  expect(onScore.mock.calls).toEqual([[8], [6], [1]]);
});

test('a disabled pad neither scores nor clears', async () => {
  const { onScore } = await renderPad({ disabled: true });
  await fireEvent.press(key('3'));
  await fireEvent.press(screen.getByRole('button', { name: 'Clear' }));
  await fireEvent(key('7'), 'keyDown', { nativeEvent: { key: 'ArrowUp' }, preventDefault() {} });
  expect(onScore).not.toHaveBeenCalled();
});

import { act, fireEvent, screen } from '@testing-library/react-native/pure';
import { DeviceEventEmitter, Platform } from 'react-native';
import { failOnConsoleOutput, listNativeDefects } from './support/nativeDefects';
import { launchPhoneApp, openLink, pressControl } from './support/phoneApp';

let app;

failOnConsoleOutput();

beforeAll(async () => {
  app = await launchPhoneApp();
}, 300_000);

beforeEach(async () => {
  await app.getServices().session.signOut();
  await app.remount();
  await openLink('sign-in');
  await fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'anna@example.com');
  await pressControl('Send code');
  await screen.findByText('Check your e-mail');
});

afterAll(() => app.stop());

test('the code step renders without native defects', () => {
  expect(listNativeDefects()).toEqual([]);
});

test('entering the code returns to the previous screen', async () => {
  await fireEvent.changeText(
    screen.getByLabelText('Code'),
    app.server.latestCode('anna@example.com'),
  );

  expect(await screen.findByText('Score now')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button returns from the code step to the e-mail step', async () => {
    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('anna@example.com');
  });
}

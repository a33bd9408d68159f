import { format } from 'node:util';
import { screen } from '@testing-library/react-native/pure';

/** Makes every test of the calling file fail if it logs an error or a warning. */
export function failOnConsoleOutput() {
  const messages = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...args) => messages.push(format(...args)));
  }
  afterEach(() => expect(messages.splice(0)).toEqual([]));
}

function getAncestors({ parent }) {
  return parent ? [parent, ...getAncestors(parent)] : [];
}

const isTextInput = element => element.type === 'TextInput';
const isControl = element => isTextInput(element) || Boolean(element.props.onClick);

/** VoiceOver treats an `accessible` view as one element, and cannot focus its descendants. */
function isUnreachableControl(element) {
  return isControl(element) && getAncestors(element).some(({ props }) => props.accessible);
}

/** Such a ScrollView consumes the first tap to dismiss the keyboard, even from inside a modal. */
function isInputInTapConsumingScrollView(element) {
  const consumesTaps = ({ type, props }) =>
    type === 'RCTScrollView' && props.keyboardShouldPersistTaps !== 'handled';
  return isTextInput(element) && getAncestors(element).some(consumesTaps);
}

/** Describes each rendered element that works in a browser but not on a phone. */
export function listNativeDefects() {
  return [isUnreachableControl, isInputInTapConsumingScrollView].flatMap(predicate =>
    screen.container
      .queryAll(predicate)
      .map(
        ({ type, props }) =>
          `${predicate.name}: ${props['aria-label'] ?? props.accessibilityLabel ?? type}`,
      ),
  );
}

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { failOnConsoleOutput } from './support/nativeDefects';
import {
  emitLayoutEvents,
  launchPhoneApp,
  openLink,
  pressControl,
  setAppState,
  signIn,
} from './support/phoneApp';
import { createScorecard, createScoredGroup } from './support/sampleData';

let app;
let group;
let scorecardId;

failOnConsoleOutput();

const queryModals = () => screen.container.queryAll(element => element.type === 'Modal');

beforeAll(async () => {
  app = await launchPhoneApp();
  await signIn(app, 'anna@example.com');
  group = await createScoredGroup(app, 'Tonight');
  scorecardId = createScorecard(app, 'My final');
}, 300_000);

beforeEach(() => app.remount());
afterAll(() => app.stop());

test('the entry registers the component name that the native projects request', () => {
  expect(app.registeredName).toBe('SofaJury');
});

describe.each([
  ['dialog', 'Delete My final'],
  ['sheet', 'Rename My final'],
])('a %s', (_kind, buttonName) => {
  let modal;

  beforeEach(async () => {
    await openLink('scorecards');
    await pressControl(buttonName);
    [modal] = queryModals();
  });

  test('closes on the native close request', async () => {
    await fireEvent(modal, 'requestClose');

    expect(queryModals()).toHaveLength(0);
  });

  test('does not cover a screen that a deep link opens', async () => {
    await openLink('join');

    expect(queryModals()).toHaveLength(0);
  });
});

test('a room rejoins when the app returns from the background', async () => {
  await openLink(`groups/${group.id}`);
  await screen.findByText('Live');
  await setAppState('background');
  await act(() => app.socket.disconnect());
  app.socket.allowConnections();
  const joinCount = app.socket.getEmitted('join').length;

  await setAppState('active');

  await screen.findByText('Live');
  expect(app.socket.getEmitted('join').length).toBeGreaterThan(joinCount);
});

test('a sent reaction renders', async () => {
  await openLink(`groups/${group.id}`);
  await screen.findByText('Live');

  await pressControl('On fire');

  expect(screen.getByTestId('reaction', { includeHiddenElements: true })).toHaveTextContent(/🔥/);
});

test('the captured card reaches the share sheet', async () => {
  await openLink(`scorecards/${scorecardId}/share`);
  await screen.findByText('Drawing the card…');
  await emitLayoutEvents();
  await screen.findByTestId('card-preview');

  await pressControl(/Share image/);

  expect(jest.requireMock('react-native-share').open).toHaveBeenCalledWith(
    expect.objectContaining({ urls: ['data:image/png;base64,AAAA'] }),
  );
});

if (Platform.OS === 'android') {
  // Only BackHandler.android.js listens to this event.
  test('the back button returns from a deep link to Home', async () => {
    await openLink('about');
    await screen.findByText('Credits');

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Credits')).toBeNull();
    expect(screen.getByText('Score now')).toBeOnTheScreen();
  });

  test('a text sheet focuses its field after the modal has opened', async () => {
    await openLink('scorecards');
    TextInput.prototype.focus.mockClear();

    await pressControl('Rename My final');

    expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', false);
    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
  });
}

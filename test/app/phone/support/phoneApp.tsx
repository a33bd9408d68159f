import './nativeLibraries';

// The `pure` entry does not unmount after each test, so one launch serves a whole file.
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { AppRegistry, AppState, Linking } from 'react-native';
import { io } from 'socket.io-client';
import appSettings from '../../../../app.json';
import { showId } from '../../../../domain/catalogue/ids';
import { createFakeSocket } from '../../../support/fakeSocket';
import { startMemoryServer } from '../../../support/memoryServer';

expect.extend(require('@testing-library/react-native/matchers'));
configure({ asyncUtilTimeout: 30_000 });
// Server responses update the app between test steps, where no `act` call can wrap them.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

export const FINAL_ID = showId(2025, 'final');

/** Replaces `addEventListener` of `nativeModule`, and returns a function that emits `eventName`. */
function mockEventSource(nativeModule, eventName) {
  const listeners = new Set();
  nativeModule.addEventListener.mockImplementation((name, listener) => {
    if (name === eventName) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return event => act(() => listeners.forEach(listener => listener(event)));
}

const emitUrl = mockEventSource(Linking, 'url');
export const openLink = path => emitUrl({ url: `sofajury://${path}` });
export const setAppState = mockEventSource(AppState, 'change');

/** Jest has no layout engine, so this calls every `onLayout` handler with a phone-sized frame. */
export async function emitLayoutEvents() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } }, persist() {} };
  for (const element of screen.container.queryAll(({ props }) => props.onLayout)) {
    await act(() => element.props.onLayout(event));
  }
}

export async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

/** Evaluates index.js against a new in-memory server, and renders the component it registers. */
export async function launchPhoneApp() {
  const server = await startMemoryServer();
  const socket = createFakeSocket(server.url);
  appSettings.debug.serverUrl = server.url;
  io.mockImplementation((_url, { auth }) => socket.open(auth.token));
  Linking.getInitialURL.mockResolvedValue(null);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const createStartup = jest.spyOn(require('../../../../src/context/startup'), 'createStartup');

  require('../../../../index');
  const [registeredName, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  async function mount() {
    await render(<RootComponent />);
    await screen.findAllByRole('heading');
  }

  /** Resets navigation and component state. The services keep theirs. */
  async function remount() {
    await screen.unmount();
    await mount();
  }

  const getServices = () => createStartup.mock.results[0].value.store.getState().services;

  async function stop() {
    await screen.unmount();
    getServices()?.stop();
    await server.close();
  }

  await mount();
  return { registeredName, server, socket, getServices, remount, stop };
}

export async function signIn({ server, getServices }, email) {
  const { session } = getServices();
  await session.requestCode(email, 'en');
  await session.verifyCode(email, server.latestCode(email), 'en');
}

import { once } from 'node:events';
import { createServer } from 'node:http';

// The libraries that need native code are replaced; the app's own adapters are real.
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-google-mobile-ads', () => ({
  AdsConsent: { gatherConsent: async () => ({ canRequestAds: false }) },
  AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-iap', () => ({
  ErrorCode: {},
  initConnection: async () => true,
  fetchProducts: async () => [],
  getAvailablePurchases: async () => [],
  purchaseErrorListener() {},
  purchaseUpdatedListener() {},
}));
jest.mock('react-native-keychain', () => ({ getGenericPassword: async () => false }));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const serverThatIsDown = createServer((_request, response) => response.writeHead(503).end());

beforeAll(() => once(serverThatIsDown.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void serverThatIsDown.close());

/** Loads index.js afresh, and returns what it registers with the native side. */
function launch(os) {
  jest.resetModules();
  const { AppRegistry, Platform } = require('react-native');
  Platform.OS = os;
  require('../../../app.json').debug.serverUrl = `http://127.0.0.1:${serverThatIsDown.address().port}`;
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  const createServices = jest.spyOn(require('../../../src/context/services'), 'createServices');

  require('../../../index');
  const [name, provide] = register.mock.lastCall;
  return { name, Root: provide(), starting: createServices.mock.results[0].value };
}

test.each(['ios', 'android'])(
  'on %s the entry shows the tabs while the server is down',
  async os => {
    const { name, Root, starting } = launch(os);
    const { render } = require('@testing-library/react-native/pure');
    expect(name).toBe('SofaJury');

    const screen = await render(<Root />);
    try {
      expect(await screen.findAllByText('Scorecards', {}, { timeout: 60_000 })).not.toHaveLength(0);
    } finally {
      await screen.unmount();
      (await starting).stop();
    }
  },
);

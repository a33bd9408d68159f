// Mocks of the libraries that only the phone entry imports. The app's adapters run on top of them.
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-google-mobile-ads', () => ({
  __esModule: true,
  default: () => ({ setRequestConfiguration: jest.fn(), initialize: jest.fn() }),
  AdsConsent: { gatherConsent: async () => ({ canRequestAds: true }) },
  AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
  BannerAd: 'BannerAd',
  BannerAdSize: {},
  MaxAdContentRating: {},
  useForeground: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-iap', () => ({
  ErrorCode: {},
  initConnection: async () => true,
  fetchProducts: async ({ skus }) => skus.map(id => ({ id, displayPrice: '€3.99' })),
  getAvailablePurchases: async () => [],
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () => false,
  setGenericPassword: async () => true,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('react-native-view-shot', () => ({
  captureRef: async () => 'data:image/png;base64,AAAA',
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('socket.io-client', () => ({ io: jest.fn() }));

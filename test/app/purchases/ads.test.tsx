import { fireEvent, render, screen } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

const UNIT_ID = 'ca-app-pub-0000000000000000/0000000000';
const AGREED = {
  status: 'OBTAINED',
  canRequestAds: true,
  privacyOptionsRequirementStatus: 'REQUIRED',
};

// The library's native modules. Its JavaScript runs for real on top of them.
const consent = {
  requestInfoUpdate: jest.fn(),
  loadAndShowConsentFormIfRequired: jest.fn(),
  getConsentInfo: jest.fn(),
  showPrivacyOptionsForm: jest.fn(),
};
const sdk = { initialize: jest.fn(), setRequestConfiguration: jest.fn() };
const modules = { RNGoogleMobileAdsConsentModule: consent, RNGoogleMobileAdsModule: sdk };
const withIdleMethods = (module = {}) =>
  new Proxy(module, { get: (_module, name) => module[name] ?? (() => ({})) });

const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name =>
    /^RN(GoogleMobileAds|AppModule)/.test(name)
      ? withIdleMethods(modules[name])
      : getEnforcing(name),
  );
const { createPhoneAds } = require('../../../src/api/phone/ads');

const nativeCalls = [...Object.values(consent), ...Object.values(sdk)];
afterEach(() => nativeCalls.forEach(call => call.mockReset()));

test('building the adapter asks nothing of Google', () => {
  createPhoneAds(UNIT_ID);
  expect(nativeCalls.flatMap(call => call.mock.calls)).toEqual([]);
});

test('the SDK starts once, and only after the form is answered', async () => {
  const ads = createPhoneAds(UNIT_ID);
  let startsBeforeAnswer;
  consent.loadAndShowConsentFormIfRequired.mockImplementation(async () => {
    startsBeforeAnswer ??= sdk.initialize.mock.calls.length;
    return AGREED;
  });

  expect(await ads.gatherConsent()).toEqual({ canRequestAds: true, hasPrivacyOptions: true });
  await ads.gatherConsent();
  expect([startsBeforeAnswer, sdk.initialize.mock.calls.length]).toEqual([0, 1]);
  expect(sdk.setRequestConfiguration).toHaveBeenCalledWith({ maxAdContentRating: 'PG' });
});

test('an answer that allows no ads starts nothing, until the privacy options change it', async () => {
  const ads = createPhoneAds(UNIT_ID);
  consent.loadAndShowConsentFormIfRequired.mockResolvedValue({ ...AGREED, canRequestAds: false });
  expect((await ads.gatherConsent()).canRequestAds).toBe(false);
  expect(sdk.initialize).not.toHaveBeenCalled();

  consent.showPrivacyOptionsForm.mockResolvedValue(AGREED);
  expect((await ads.showPrivacyOptions()).canRequestAds).toBe(true);
  expect(sdk.initialize).toHaveBeenCalledTimes(1);
});

test.each([true, false])(
  'offline, the earlier answer stands (ads allowed: %s)',
  async canRequestAds => {
    consent.requestInfoUpdate.mockRejectedValue(new Error('No connection'));
    consent.getConsentInfo.mockResolvedValue({
      canRequestAds,
      privacyOptionsRequirementStatus: 'UNKNOWN',
    });

    expect(await createPhoneAds(UNIT_ID).gatherConsent()).toEqual({
      canRequestAds,
      hasPrivacyOptions: false,
    });
    expect(sdk.initialize).toHaveBeenCalledTimes(Number(canRequestAds));
  },
);

test('the banner takes no room until it has an ad, and keeps it through a failed refresh', async () => {
  const { Banner } = createPhoneAds(UNIT_ID);
  const onHeight = jest.fn();
  const send = nativeEvent => fireEvent(screen.root, 'nativeEvent', { nativeEvent });
  const noFill = { type: 'onAdFailedToLoad', code: 'no-fill', message: 'No ad to show' };
  await render(<Banner onHeight={onHeight} />);
  expect(screen.root).toHaveProp('unitId', UNIT_ID);

  await send(noFill);
  expect(screen.root).toHaveStyle({ height: 0 });

  await send({ type: 'onAdLoaded', width: 390, height: 90 });
  await send(noFill);
  expect(screen.root).toHaveStyle({ height: 90 });
  expect(onHeight.mock.calls).toEqual([[0], [90]]);
});

import assert from 'node:assert/strict';
import { isIP } from 'node:net';
import * as z from 'zod';
import { APP, type Checks, type Project } from './project';

const GOOGLE_TEST_PUBLISHER = 'ca-app-pub-3940256099942544';
const RESERVED_HOST = /(^|\.)(example(\.(com|net|org))?|invalid|local|localhost|test)$/;

const origin = (protocol: RegExp) =>
  z
    .url({ protocol, abort: true })
    .refine(
      url => new URL(url).origin === url,
      'Give the origin alone, with no path or final slash',
    );
const adAppId = z.string().regex(/^ca-app-pub-\d{16}~\d{10}$/);
const adUnitId = z.string().regex(/^ca-app-pub-\d{16}\/\d{10}$/);
const bannerUnitIds = z.object({ android: adUnitId, ios: adUnitId });

const settingsSchema = z.object({
  name: z.literal(APP.module),
  displayName: z.literal(APP.name),
  buildNumber: z.int().positive(),
  release: z.object({ serverUrl: origin(/^https$/), bannerUnitIds }),
  debug: z.object({ serverUrl: origin(/^https?$/), bannerUnitIds }),
  // Without its app id the ads SDK crashes the app at launch.
  'react-native-google-mobile-ads': z.object({
    android_app_id: adAppId,
    ios_app_id: adAppId,
    // Nothing may be measured before consent.
    delay_app_measurement_init: z.literal(true),
    sk_ad_network_items: z.string().endsWith('.skadnetwork').array().nonempty(),
  }),
});

function readSettings(project: Project) {
  const result = settingsSchema.safeParse(project.json('app.json'));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

export const settingsChecks: Checks = {
  'app.json: addresses and ad ids are well formed'(project) {
    readSettings(project);
    // The ads library's iOS build script pastes the whole file into a single-quoted Ruby string.
    assert(!project.text('app.json').includes("'"), 'An apostrophe makes iOS lose its ad app id');
  },
};

export const releaseChecks: Checks = {
  'Release: the server address is a real one'(project) {
    const { host, hostname, port } = new URL(readSettings(project).release.serverUrl);
    const isPublicName = hostname.includes('.') && !isIP(hostname) && !RESERVED_HOST.test(hostname);
    // Phones verify invitation links only for a public name on port 443.
    assert(
      isPublicName && !port,
      `Set release.serverUrl in app.json to a public name, not ${host}`,
    );
  },

  'Release: no ad id is a test id'(project) {
    const { release, 'react-native-google-mobile-ads': ads } = readSettings(project);
    const ids = [ads.android_app_id, ads.ios_app_id, ...Object.values(release.bannerUnitIds)];
    const testIds = ids.filter(id => id.startsWith(GOOGLE_TEST_PUBLISHER));
    assert(testIds.length === 0, `Replace Google's test ids in app.json:\n${testIds.join('\n')}`);
  },
};

import { expect, test } from 'vitest';
import { checkBundleSources } from '../../../tools/phone/bundleSources';

const RANDOM = 'node_modules/react-native-get-random-values/index.js';
const PLURALS = 'node_modules/intl-pluralrules/polyfill.js';

function checking(...files) {
  const sections = files.map(file => ({ map: { sources: [`/home/dev/app/${file}`] } }));
  return () => checkBundleSources({ sections }, '/home/dev/app');
}

test("accepts folders named dev or test that are not the project's", () => {
  expect(checking(RANDOM, PLURALS, 'App.tsx', 'node_modules/lib/test/a.js')).not.toThrow();
});

test.each(['dev/app/billing.ts', 'test/support/server.ts', 'src/api/browser/device.ts'])(
  'refuses a bundle that holds %s',
  file => expect(checking(RANDOM, PLURALS, 'App.tsx', file)).toThrow(file),
);

test('refuses a polyfill that loads after the app', () => {
  expect(checking(RANDOM, 'App.tsx', PLURALS)).toThrow('intl-pluralrules');
});

test('refuses a source map that lists nothing', () => {
  expect(checking()).toThrow("none of the app's files");
});

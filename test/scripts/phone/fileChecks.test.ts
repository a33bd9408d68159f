import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { androidChecks } from '../../../tools/phone/androidChecks';
import { iconChecks } from '../../../tools/phone/iconChecks';
import { iosChecks } from '../../../tools/phone/iosChecks';
import { openProject } from '../../../tools/phone/project';
import { releaseChecks, settingsChecks } from '../../../tools/phone/settingsChecks';

const fileChecks = { ...settingsChecks, ...iconChecks, ...androidChecks, ...iosChecks };
const BUILD_OUTPUT = ['build', 'Pods', '.gradle', '.cxx'];
const GRADLE = 'android/app/build.gradle';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RES = 'android/app/src/main/res';
const PLIST = 'ios/SofaJury/Info.plist';
const XCODE = 'ios/SofaJury.xcodeproj/project.pbxproj';

let root;

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'phone-checks-'));
  const filter = path => !BUILD_OUTPUT.includes(basename(path));
  for (const path of [
    'android',
    'ios',
    'assets/fonts',
    'assets/icons',
    'app.json',
    'package.json',
  ]) {
    cpSync(path, join(root, path), { recursive: true, filter });
  }
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
});

afterEach(() => rmSync(root, { recursive: true }));

function edit(file, from, to) {
  writeFileSync(join(root, file), readFileSync(join(root, file), 'utf8').replace(from, to));
}

async function failing(checks) {
  const names = [];
  for (const [name, check] of Object.entries(checks)) {
    try {
      await check(openProject(root));
    } catch {
      names.push(name);
    }
  }
  return names;
}

test('the projects pass as they are', async () => {
  expect(await failing(fileChecks)).toEqual([]);
});

test.each([
  ['app.json', 'app.json', 'https://', 'http://'],
  ['app.json', 'app.json', 'ios_app_id', 'iosAppId'],
  ['Android: a release is never signed', GRADLE, 'findByName("upload")', 'debug'],
  ['Android: the fonts', GRADLE, 'preBuild', '// preBuild'],
  ['Android: billing, and no unused', MANIFEST, ' tools:node="remove"', ''],
  ['Android: plain HTTP', MANIFEST, '${usesCleartextTraffic}', 'true'],
  ['Android: links', MANIFEST, ' android:autoVerify="true"', ''],
  ['Android: every language', `${RES}/xml/locale_config.xml`, '"pl"', '"sv"'],
  ['iOS: the fonts', PLIST, '<string>MaterialDesignIcons.ttf</string>', ''],
  ['iOS: the only permission', PLIST, 'NSPhotoLibraryAdd', 'NSCamera'],
  ['iOS: plain HTTP', PLIST, /(ArbitraryLoads<\/key>\s+)<false/, '$1<true'],
  ['iOS: the privacy manifest', XCODE, /.*xcprivacy in Resources \*\/,/, ''],
  ['iOS: every file', XCODE, 'SofaJury/AppDelegate.swift', 'AppDelegate.swift'],
  ['iOS: every language', 'ios/SofaJury/InfoPlist.xcstrings', '"pl"', '"sv"'],
  ['iOS: links', 'ios/SofaJury/SceneDelegate.swift', 'RCTLinking', '// RCTLinking'],
])('"%s" alone fails when %s loses %s', async (check, file, from, to) => {
  edit(file, from, to);
  expect(await failing(fileChecks)).toEqual([expect.stringContaining(check)]);
});

test('an icon of the wrong size fails', async () => {
  cpSync(`${RES}/mipmap-mdpi/ic_launcher.png`, join(root, RES, 'mipmap-hdpi/ic_launcher.png'));
  expect(await failing(fileChecks)).toEqual(['Icons: every size is there']);
});

test.each([
  ['https://sofajury.app', '1234567890123456', []],
  ['https://sofajury.app', '3940256099942544', ['test id']],
  ['https://sofajury.example', '1234567890123456', ['server address']],
  ['https://api.example.com', '1234567890123456', ['server address']],
  ['https://192.0.2.1', '1234567890123456', ['server address']],
])('a release to %s with publisher %s fails on %j', async (serverUrl, publisher, faults) => {
  edit('app.json', /https:[^"]+/, serverUrl);
  edit('app.json', /\d{16}/g, publisher);
  expect(await failing(releaseChecks)).toEqual(faults.map(fault => expect.stringContaining(fault)));
});

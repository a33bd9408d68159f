import assert from 'node:assert/strict';
import get from 'lodash/get';
import * as z from 'zod';
import { LANGUAGES } from '../../domain/languages';
import { APP, assertSameItems, attributesOf, type Checks, type Project } from './project';
import { readXcodeProject } from './xcodeProject';

const FOLDER = 'ios/SofaJury';
const ICON_FONTS = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const SAVE_PHOTO_TEXT = 'NSPhotoLibraryAddUsageDescription';
const COLLECTED_DATA = ['EmailAddress', 'Name', 'UserID', 'OtherUserContent', 'PurchaseHistory'];
/** Apple's codes for React Native's use of file times, user defaults and the boot time. */
const API_REASONS = ['C617.1', 'CA92.1', '35F9.1'];
const dictionary = z.record(z.string(), z.unknown());

const infoPlist = (project: Project) => dictionary.parse(project.plist(`${FOLDER}/Info.plist`));

function assertBundled(project: Project, file: string) {
  assert(readXcodeProject(project).resources.includes(file), `Xcode does not bundle ${file}`);
}

function assertBuildSetting(project: Project, name: string, value: string) {
  const values = readXcodeProject(project).configurations.map(settings => settings[name]);
  assert.deepEqual(values, [value, value], `${name} must be ${value} in Debug and Release`);
}

export const iosChecks: Checks = {
  'iOS: every file of the Xcode project exists'(project) {
    const { sources, resources } = readXcodeProject(project);
    for (const file of [...sources, ...resources]) assert(project.has(file), `${file} is missing`);
  },

  'iOS: name, id and version'(project) {
    assert.equal(infoPlist(project).CFBundleDisplayName, APP.name);
    assertBuildSetting(project, 'PRODUCT_BUNDLE_IDENTIFIER', APP.id);
    assertBuildSetting(project, 'MARKETING_VERSION', '$(APP_VERSION)');
    assertBuildSetting(project, 'CURRENT_PROJECT_VERSION', '$(APP_BUILD_NUMBER)');
    project.assertCode('ios/Podfile', /^\s+apply_app_settings\(installer\)/m);
    project.assertCode(`${FOLDER}/SceneDelegate.swift`, `withModuleName: "${APP.module}"`);
  },

  'iOS: the launch screen shows only the mark'(project) {
    const storyboard = project.xml(`${FOLDER}/LaunchScreen.storyboard`);
    assertBundled(project, `${FOLDER}/LaunchScreen.storyboard`);
    assert.deepEqual(attributesOf(storyboard, 'imageView', 'image'), ['LaunchMark']);
    assert.deepEqual(attributesOf(storyboard, 'label', 'text'), []);
  },

  'iOS: the fonts and the icon font are registered'(project) {
    const fonts = project.fontsIn('assets/fonts');
    assertSameItems(infoPlist(project).UIAppFonts, [...fonts, ...project.fontsIn(ICON_FONTS)]);
    // The icon font's pod bundles that one.
    for (const font of fonts) assertBundled(project, `assets/fonts/${font}`);
  },

  'iOS: links open the app'(project) {
    assertSameItems(get(infoPlist(project), 'CFBundleURLTypes.0.CFBundleURLSchemes'), [APP.scheme]);
    assertBuildSetting(project, 'CODE_SIGN_ENTITLEMENTS', 'SofaJury/SofaJury.entitlements');
    assert.deepEqual(project.plist(`${FOLDER}/SofaJury.entitlements`), {
      'com.apple.developer.associated-domains': ['applinks:$(APP_LINK_HOST)'],
    });
    const scene = `${FOLDER}/SceneDelegate.swift`;
    project.assertCode(scene, 'connectionOptions: connectionOptions');
    project.assertCode(scene, 'RCTLinkingManager.scene(scene, openURLContexts:');
    project.assertCode(scene, 'RCTLinkingManager.scene(scene, continue:');
  },

  'iOS: StoreKit is linked'(project) {
    const { frameworks } = readXcodeProject(project);
    assert(frameworks.includes('StoreKit.framework'), `Only ${frameworks.join(', ')} is linked`);
  },

  'iOS: the only permission is to save a picture'(project) {
    const asked = Object.keys(infoPlist(project)).filter(key => key.endsWith('UsageDescription'));
    assertSameItems(asked, [SAVE_PHOTO_TEXT]);
  },

  'iOS: every language is declared and has the permission text'(project) {
    assertSameItems(infoPlist(project).CFBundleLocalizations, LANGUAGES);
    assertSameItems(readXcodeProject(project).regions, ['Base', ...LANGUAGES]);
    assertBundled(project, `${FOLDER}/InfoPlist.xcstrings`);
    const catalogue = project.json(`${FOLDER}/InfoPlist.xcstrings`);
    for (const language of LANGUAGES) {
      const path = `strings.${SAVE_PHOTO_TEXT}.localizations.${language}.stringUnit.value`;
      assert(get(catalogue, path), `No permission text in ${language}`);
    }
  },

  'iOS: the privacy manifest names the data and the APIs'(project) {
    assertBundled(project, `${FOLDER}/PrivacyInfo.xcprivacy`);
    const manifest = dictionary.parse(project.plist(`${FOLDER}/PrivacyInfo.xcprivacy`));
    const items = (key: string) => dictionary.array().parse(manifest[key]);
    const data = items('NSPrivacyCollectedDataTypes').map(item => item.NSPrivacyCollectedDataType);
    for (const kind of COLLECTED_DATA) {
      assert(data.includes(`NSPrivacyCollectedDataType${kind}`), `${kind} is not declared`);
    }
    const apis = items('NSPrivacyAccessedAPITypes');
    const reasons = apis.flatMap(api => api.NSPrivacyAccessedAPITypeReasons);
    for (const reason of API_REASONS) assert(reasons.includes(reason), `${reason} is not declared`);
    assert.equal(manifest.NSPrivacyTracking, false);
  },

  'iOS: plain HTTP is for Debug builds only'(project) {
    assert.deepEqual(infoPlist(project).NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
    const runs = readXcodeProject(project).scripts.some(run => run.includes('allow-dev-server.sh'));
    assert(runs, 'No build phase runs allow-dev-server.sh');
    project.assertCode('ios/allow-dev-server.sh', '[ "$CONFIGURATION" = Debug ] || exit 0');
  },
};

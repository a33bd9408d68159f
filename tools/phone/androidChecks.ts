import assert from 'node:assert/strict';
import { LANGUAGES } from '../../domain/languages';
import { APP, assertSameItems, attributesOf, type Checks, type Project } from './project';

const MAIN = 'android/app/src/main';
const GRADLE = 'android/app/build.gradle';
const ACTIVITY = `${MAIN}/java/app/sofajury/MainActivity.kt`;
const PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK', // Google's ads SDK needs it.
  'com.android.vending.BILLING',
];

const manifest = (project: Project) => project.xml(`${MAIN}/AndroidManifest.xml`);

function assertManifest(project: Project, tag: string, attribute: string, value: string) {
  assert.deepEqual(attributesOf(manifest(project), tag, `android:${attribute}`), [value]);
}

/** What the app and its npm libraries ask for together, as Android's manifest merger finds it. */
function mergedPermissions(project: Project) {
  const libraries = project
    .dependencies()
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(project.has)
    .map(project.xml);
  const removed = [...manifest(project).getElementsByTagName('uses-permission')]
    .filter(permission => permission.getAttribute('tools:node') === 'remove')
    .map(permission => permission.getAttribute('android:name'));
  return [manifest(project), ...libraries]
    .flatMap(file => attributesOf(file, 'uses-permission', 'android:name'))
    .filter(name => !removed.includes(name));
}

function linkFilter(project: Project, scheme: string) {
  const filter = [...manifest(project).getElementsByTagName('intent-filter')].find(candidate =>
    attributesOf(candidate, 'data', 'android:scheme').includes(scheme),
  );
  assert(filter, `No intent filter takes ${scheme} links`);
  assertSameItems(attributesOf(filter, 'action', 'android:name'), ['android.intent.action.VIEW']);
  assertSameItems(attributesOf(filter, 'category', 'android:name'), [
    'android.intent.category.BROWSABLE',
    'android.intent.category.DEFAULT',
  ]);
  return filter;
}

export const androidChecks: Checks = {
  'Android: name, id and version'(project) {
    const strings = [
      ...project.xml(`${MAIN}/res/values/strings.xml`).getElementsByTagName('string'),
    ];
    const name = strings.find(string => string.getAttribute('name') === 'app_name');
    assert.equal(name?.textContent, APP.name);
    project.assertCode(GRADLE, `applicationId "${APP.id}"`);
    project.assertCode(GRADLE, 'versionCode appJson.buildNumber');
    project.assertCode(GRADLE, 'versionName packageJson.version');
    project.assertCode(ACTIVITY, `getMainComponentName(): String = "${APP.module}"`);
  },

  'Android: the icon is adaptive and can be themed'(project) {
    for (const name of ['ic_launcher', 'ic_launcher_round']) {
      const icon = project.xml(`${MAIN}/res/mipmap-anydpi-v26/${name}.xml`);
      const layer = (tag: string) => attributesOf(icon, tag, 'android:drawable');
      assert.deepEqual(layer('background'), ['@color/ground']);
      assert.deepEqual(layer('foreground'), ['@mipmap/ic_launcher_foreground']);
      assert.deepEqual(layer('monochrome'), ['@mipmap/ic_launcher_foreground']);
    }
  },

  'Android: the launch screen shows the mark'(project) {
    assertManifest(project, 'application', 'theme', '@style/LaunchTheme');
    const screen = project.xml(`${MAIN}/res/drawable/launch_screen.xml`);
    assert.deepEqual(attributesOf(screen, 'bitmap', 'android:src'), ['@drawable/launch_mark']);
    const drawables = { values: '@drawable/launch_screen', 'values-v31': '@drawable/launch_mark' };
    for (const [folder, drawable] of Object.entries(drawables)) {
      const items = project.xml(`${MAIN}/res/${folder}/styles.xml`).getElementsByTagName('item');
      const values = [...items].map(item => item.textContent);
      assert(values.includes(drawable), `No theme in ${folder} uses ${drawable}`);
    }
    project.assertCode(ACTIVITY, 'setTheme(R.style.AppTheme)');
  },

  'Android: the fonts are packed'(project) {
    project.assertCode(GRADLE, 'from "../../assets/fonts"');
    project.assertCode(GRADLE, 'preBuild.dependsOn(copyFonts)');
    project.assertCode(GRADLE, 'sourceSets.main.assets.srcDirs += fontAssets');
  },

  'Android: links open the app'(project) {
    assertManifest(project, 'activity', 'launchMode', 'singleTask');
    linkFilter(project, APP.scheme);
    const invitation = linkFilter(project, 'https');
    assert.equal(invitation.getAttribute('android:autoVerify'), 'true');
    assert.deepEqual(attributesOf(invitation, 'data', 'android:host'), ['${linkHost}']);
    assert.deepEqual(attributesOf(invitation, 'data', 'android:pathPrefix'), ['/join/']);
    project.assertCode(GRADLE, '["linkHost"] = new URI(appJson.release.serverUrl).host');
  },

  'Android: the activity suits the navigation and keyboard libraries'(project) {
    project.assertCode(ACTIVITY, /RNScreensFragmentFactory\(\)\s+super\.onCreate/);
    assertManifest(project, 'activity', 'windowSoftInputMode', 'adjustResize');
  },

  'Android: billing, and no unused permission'(project) {
    assertSameItems(mergedPermissions(project), PERMISSIONS);
  },

  'Android: every language is declared'(project) {
    assertManifest(project, 'application', 'localeConfig', '@xml/locale_config');
    const locales = project.xml(`${MAIN}/res/xml/locale_config.xml`);
    assertSameItems(attributesOf(locales, 'locale', 'android:name'), LANGUAGES);
  },

  'Android: plain HTTP is for debug builds only'(project) {
    assertManifest(project, 'application', 'usesCleartextTraffic', '${usesCleartextTraffic}');
    const overrides = attributesOf(
      manifest(project),
      'application',
      'android:networkSecurityConfig',
    );
    assert.deepEqual(overrides, []);
  },

  'Android: a release is never signed with the debug key'(project) {
    project.assertCode(
      GRADLE,
      /release \{\s+signingConfig = signingConfigs\.findByName\("upload"\)$/m,
    );
    const uses = project.text(GRADLE).match(/signingConfigs\.debug/g);
    assert.equal(uses?.length, 1, 'Only the debug build may use the debug key');
  },
};

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { noRawText } from './tools/eslint/noRawText.js';

const folders = (names, message) => ({
  regex: `^(\\./|(\\.\\./)+)(src/)?(${names.join('|')})(/|$)`,
  message,
});
const layersAbove = (...names) =>
  folders(names, 'Imports run navigators → screens → context → api → types → domain.');

const standIns = folders(['dev', 'test', 'bench'], 'Nothing that ships imports dev/ or test/.');
const serverCode = folders(['server', 'scripts'], 'The app and the server share only domain/.');
const appCode = { regex: '^(\\.\\./)+(src|web)/', message: serverCode.message };
const adapters = {
  regex: '^\\..*/(phone|browser)/',
  message: 'Only an entry point imports a platform adapter.',
};
const phoneOnly = {
  regex: '^react-native-(keychain|share|iap|google-mobile-ads|youtube-iframe|webview)$',
  message: 'This library has no browser side: use it in src/api/phone.',
};
const impure = { regex: '^(react|node:)', message: 'domain/ has no React and no Node.' };
const inApp = [standIns, serverCode, adapters, phoneOnly];

const forbid = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const missingOnHermes = ['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(
  property => ({ object: 'Intl', property, message: 'Hermes lacks this.' }),
);

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'coverage', 'test-results', 'playwright-report']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '**/*.config.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'web/tsconfig.json', 'server/tsconfig.json'] },
    },
    plugins: { local: { rules: { 'no-raw-text': noRawText } } },
    rules: {
      'local/no-raw-text': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Services are closures with no `this`, so their methods can be passed around.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  // This stand-in renders DOM elements, which may contain text directly.
  { files: ['dev/stores/app/systemSheet.tsx'], rules: { 'local/no-raw-text': 'off' } },
  { files: ['App.tsx', 'src/**', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['test/**', '**/*.cjs'],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      // A Playwright fixture declares a dependency by naming it as a parameter.
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },

  forbid(['index.js', 'web/**'], [standIns, serverCode]),
  forbid(['server/**', 'scripts/**'], [standIns, appCode]),
  forbid(['domain/**'], [standIns, serverCode, appCode, impure]),
  forbid(['App.tsx', 'src/navigators/**'], inApp),
  forbid(['src/screens/**'], [...inApp, layersAbove('navigators', 'api')]),
  forbid(['src/context/**'], [...inApp, layersAbove('navigators', 'screens', 'components')]),
  forbid(['src/components/**'], [...inApp, layersAbove('navigators', 'screens', 'context', 'api')]),
  forbid(['src/api/**'], [...inApp, layersAbove('navigators', 'screens', 'components', 'context')]),
  forbid(
    ['src/api/{phone,browser}/**'],
    [standIns, serverCode, layersAbove('navigators', 'screens', 'components', 'context')],
  ),
  forbid(
    ['src/types/**'],
    [...inApp, layersAbove('navigators', 'screens', 'components', 'context', 'api')],
  ),

  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Text belongs in assets/locales.' },
        { selector: 'Identifier[name="Alert"]', message: 'Alert does nothing in a browser.' },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingOnHermes,
        { object: 'Date', property: 'now', message: 'domain/ is handed the time.' },
        { object: 'Math', property: 'random', message: 'domain/ has no randomness.' },
      ],
    },
  },
);

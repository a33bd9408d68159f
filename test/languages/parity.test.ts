import { describe, expect, test } from 'vitest';
import { loadLocale } from '../../assets/locales';
import { LANGUAGES } from '../../domain/languages';
import { listLocaleDifferences } from './localeDifferences';

test.each(LANGUAGES)(
  '%s has the keys and placeholders of English, and its own plural forms',
  async language => {
    const differences = listLocaleDifferences(
      language,
      await loadLocale(language),
      await loadLocale('en'),
    );
    expect(differences).toEqual([]);
  },
);

describe('listLocaleDifferences', () => {
  test('names a missing key', () => {
    expect(listLocaleDifferences('de', {}, { home: { title: 'Home' } })).toEqual([
      'home.title: missing',
    ]);
  });

  test('names a key that English lacks', () => {
    expect(listLocaleDifferences('de', { title: 'Start' }, {})).toEqual(['title: unexpected']);
  });

  test('names an empty text', () => {
    expect(listLocaleDifferences('de', { title: ' ' }, { title: 'Home' })).toEqual([
      'title: empty',
    ]);
  });

  test('names a changed placeholder', () => {
    expect(listLocaleDifferences('fr', { host: 'Par {{nom}}' }, { host: 'By {{name}}' })).toEqual([
      'host: placeholders are {{nom}}, expected {{name}}',
    ]);
  });

  test('names the plural forms that the language needs and lacks', () => {
    const twoForms = { points_one: '{{count}}', points_other: '{{count}}' };
    expect(listLocaleDifferences('pl', twoForms, twoForms)).toEqual([
      'points_few: missing',
      'points_many: missing',
    ]);
  });

  test("names a text that translates the app's name", () => {
    expect(listLocaleDifferences('de', { name: 'Sofajury' }, { name: 'Sofa Jury' })).toEqual([
      'name: lacks "Sofa Jury"',
    ]);
  });
});

import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { useFormat } from '../../../src/components/useFormat';
import { createBase } from '../../../src/context/base';
import { createLanguage } from '../../../src/context/language';
import { createTestDevice } from '../../support/device';

// Hermes lacks these constructors. index.js installs the same polyfill on the phone.
beforeAll(() => {
  for (const name of ['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames']) {
    delete Intl[name];
  }
  require('intl-pluralrules');
});

/** The app's i18next instance on a device set to `language`. It is not started, so sends nothing. */
async function createI18n(language) {
  const base = await createBase(createTestDevice('', { languages: () => [language] }));
  await createLanguage(base);
  return base.i18n;
}

async function renderFormat(language) {
  const i18n = await createI18n(language);
  const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
  const { result } = await renderHook(useFormat, { wrapper });
  return result.current;
}

test.each([
  ['en', ['0 points', '1 point', '2 points', '5 points', '12 points', '22 points']],
  ['fr', ['0 point', '1 point', '2 points', '5 points', '12 points', '22 points']],
  ['de', ['0 Punkte', '1 Punkt', '2 Punkte', '5 Punkte', '12 Punkte', '22 Punkte']],
  ['es', ['0 puntos', '1 punto', '2 puntos', '5 puntos', '12 puntos', '22 puntos']],
  ['it', ['0 punti', '1 punto', '2 punti', '5 punti', '12 punti', '22 punti']],
  ['pt', ['0 pontos', '1 ponto', '2 pontos', '5 pontos', '12 pontos', '22 pontos']],
  ['pl', ['0 punktów', '1 punkt', '2 punkty', '5 punktów', '12 punktów', '22 punkty']],
  ['nl', ['0 punten', '1 punt', '2 punten', '5 punten', '12 punten', '22 punten']],
])('plurals in %s', async (language, expected) => {
  const { t } = await createI18n(language);
  expect([0, 1, 2, 5, 12, 22].map(count => t('score.points', { count }))).toEqual(expected);
});

test.each([
  ['en', ['1st', '2nd', '3rd', '11th', '21st']],
  ['fr', ['1re', '2e', '3e', '11e', '21e']],
  ['de', ['1.', '2.', '3.', '11.', '21.']],
  ['es', ['1.º', '2.º', '3.º', '11.º', '21.º']],
  ['it', ['1º', '2º', '3º', '11º', '21º']],
  ['pt', ['1.º', '2.º', '3.º', '11.º', '21.º']],
  ['pl', ['1.', '2.', '3.', '11.', '21.']],
  ['nl', ['1e', '2e', '3e', '11e', '21e']],
])('ordinals in %s', async (language, expected) => {
  const format = await renderFormat(language);
  expect([1, 2, 3, 11, 21].map(format.ordinal)).toEqual(expected);
});

test.each([
  ['en', '17 May 2025'],
  ['fr', '17 mai 2025'],
  ['de', '17. Mai 2025'],
  ['es', '17 de mayo de 2025'],
  ['it', '17 maggio 2025'],
  ['pt', '17 de maio de 2025'],
  ['pl', '17 maja 2025'],
  ['nl', '17 mei 2025'],
])('dates in %s', async (language, expected) => {
  const format = await renderFormat(language);
  expect(format.date('2025-05-17')).toBe(expected);
});

test('a mean in en has a decimal point and one decimal', async () => {
  const format = await renderFormat('en');
  expect([8.5, 12].map(format.mean)).toEqual(['8.5', '12.0']);
});

test.each(['fr', 'de', 'es', 'it', 'pt', 'pl', 'nl'])(
  'a mean in %s has a decimal comma and one decimal',
  async language => {
    const format = await renderFormat(language);
    expect([8.5, 12].map(format.mean)).toEqual(['8,5', '12,0']);
  },
);

test.each([
  ['en', 'Anna, Ben and Cleo'],
  ['fr', 'Anna, Ben et Cleo'],
  ['de', 'Anna, Ben und Cleo'],
  ['es', 'Anna, Ben y Cleo'],
  ['it', 'Anna, Ben e Cleo'],
  ['pt', 'Anna, Ben e Cleo'],
  ['pl', 'Anna, Ben i Cleo'],
  ['nl', 'Anna, Ben en Cleo'],
])('lists in %s', async (language, expected) => {
  const format = await renderFormat(language);
  expect(format.list(['Anna', 'Ben', 'Cleo'])).toBe(expected);
});

test('a list of fewer than two items has no conjunction', async () => {
  const format = await renderFormat('en');
  expect([[], ['Anna']].map(format.list)).toEqual(['', 'Anna']);
});

test.each([
  ['Italia', 'Ana e Italia'],
  ['Íñigo', 'Ana e Íñigo'],
  ['Hilda', 'Ana e Hilda'],
  ['Hierro', 'Ana y Hierro'],
])('a Spanish list that ends in %s is "%s"', async (lastItem, expected) => {
  const format = await renderFormat('es');
  expect(format.list(['Ana', lastItem])).toBe(expected);
});

test.each([
  ['en', ['Malta', 'Måneskin', 'Monaco']],
  ['fr', ['Norvège', 'Norvégien', 'Suède', 'Suisse']],
  ['de', ['Norwegen', 'Österreich', 'Polen']],
  ['es', ['Noruega', 'Nuria', 'Ñandú', 'Países Bajos']],
  ['it', ['Danimarca', 'Èlite', 'Estonia']],
  ['pt', ['Austrália', 'Áustria', 'Azerbaijão']],
  ['pl', ['Litwa', 'Luksemburg', 'Łotwa', 'Malta']],
  ['nl', ['Ierland', 'IJsland', 'Israël']],
])('alphabetical order in %s', async (language, expected) => {
  const format = await renderFormat(language);
  expect([...expected].reverse().sort(format.compare)).toEqual(expected);
});

import { expect, test } from 'vitest';
import { pickLanguage } from '../../domain/languages';
import { displayNameSchema, fold, shorten } from '../../domain/text';

const FAMILY = '👩‍👩‍👧‍👦';

test.each([
  ['  Anna \t Lena ', 'Anna Lena'],
  ['An\u200bna\u202e', 'Anna'],
  ['Zoe\u0308', 'Zoë'],
  ['🇸🇪', '🇸🇪'],
  [FAMILY.repeat(24), FAMILY.repeat(24)],
])('the name %j is taken as %j', (typed, name) => {
  expect(displayNameSchema.parse(typed)).toBe(name);
});

test.each(['', '   ', '\u200d', '\u3164', 'a'.repeat(25), FAMILY.repeat(25), 'A\0', 'A\ud800'])(
  'the name %j is refused',
  typed => expect(displayNameSchema.safeParse(typed).success).toBe(false),
);

test.each([
  ['Måneskin', 'maneskin'],
  ['MICHAŁ', 'michal'],
  ['VÆB', 'vaeb'],
  ['İlhan Işık', 'ilhan isik'],
  ['Daði Eyþór', 'dadi eythor'],
])('%s folds to %s', (text, folded) => expect(fold(text)).toBe(folded));

test('shortening never cuts an emoji in half', () => {
  expect(shorten(`ab${FAMILY}cd`, 4)).toBe(`ab${FAMILY}…`);
  expect(shorten(`ab${FAMILY}c`, 4)).toBe(`ab${FAMILY}c`);
});

test('the first supported device language is used, else English', () => {
  expect(pickLanguage(['sv-SE', 'DE-ch', 'fr'])).toBe('de');
  expect(pickLanguage(['sv-SE'])).toBe('en');
});

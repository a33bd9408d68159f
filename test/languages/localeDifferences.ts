import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';
import { getLocaleTag } from '../../domain/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const APP_NAME = 'Sofa Jury';

/** Flattens nested `messages` to `{ 'namespace.section.key': text }`. */
export function flattenMessages(messages, prefix = '') {
  return Object.fromEntries(
    Object.entries(messages).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flattenMessages(value, `${prefix}${key}.`)),
    ),
  );
}

/** The keys that `language` needs for `englishKey`: one per CLDR category if it is a plural. */
function listRequiredKeys(englishKey, language) {
  if (!PLURAL_SUFFIX.test(englishKey)) return [englishKey];
  const baseKey = englishKey.replace(PLURAL_SUFFIX, '');
  const type = baseKey.endsWith('_ordinal') ? 'ordinal' : 'cardinal';
  const rules = new Intl.PluralRules(getLocaleTag(language), { type });
  return rules.resolvedOptions().pluralCategories.map(category => `${baseKey}_${category}`);
}

const formatPlaceholders = text =>
  uniq(text.match(/{{.*?}}/g))
    .sort()
    .join(' ') || 'none';

function findTextDifference(text, englishText) {
  if (!text.trim()) return 'empty';
  const actual = formatPlaceholders(text);
  const expected = formatPlaceholders(englishText);
  if (actual !== expected) return `placeholders are ${actual}, expected ${expected}`;
  if (englishText.includes(APP_NAME) && !text.includes(APP_NAME)) return `lacks "${APP_NAME}"`;
  return null;
}

/** One line for each key of `messages` that is missing, unexpected or unlike `englishMessages`. */
export function listLocaleDifferences(language, messages, englishMessages) {
  const texts = flattenMessages(messages);
  const englishTexts = flattenMessages(englishMessages);
  const requiredKeys = uniq(
    Object.keys(englishTexts).flatMap(key => listRequiredKeys(key, language)),
  );

  const differences = difference(Object.keys(texts), requiredKeys).map(key => `${key}: unexpected`);
  for (const key of requiredKeys) {
    const englishText = englishTexts[key] ?? englishTexts[key.replace(PLURAL_SUFFIX, '_other')];
    const reason = key in texts ? findTextDifference(texts[key], englishText) : 'missing';
    if (reason) differences.push(`${key}: ${reason}`);
  }
  return differences.sort();
}

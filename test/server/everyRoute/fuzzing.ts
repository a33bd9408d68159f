import fc from 'fast-check';
import { expect } from 'vitest';
import { refusalStatus } from '../../../domain/refusals';

const DEEPLY_NESTED_ARRAY = JSON.parse('['.repeat(500) + ']'.repeat(500));

/** Invalid in every field: NUL, lone surrogates, deep nesting and non-coercible objects. */
export const MALFORMED_VALUES = [
  'a\0b',
  'a\ud83c',
  '\udfa4a',
  DEEPLY_NESTED_ARRAY,
  { toString: 1, length: 9 },
  [['x']],
];

const BOUNDARY_NUMBERS = [-1, 0, 7.5, 2 ** 15, 2 ** 31, 2 ** 53, 1e308];
const BOUNDARY_STRINGS = ['', ' ', '1e99', '..', '%', "'", '__proto__', 'x'.repeat(3000)];

/** Returns the values that a field must reject, given one `validValue` of that field. */
export function getInvalidValues(validValue: unknown) {
  const otherTypes = [7, '7', true, [], { a: 1 }].filter(
    value => typeof value !== typeof validValue,
  );
  return [...MALFORMED_VALUES, ...otherTypes];
}

/** Returns boundary values and values generated from `seed`. A field may accept some of them. */
export function generateFuzzValues(seed: number) {
  const arbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.uuid(),
  );
  return [
    null,
    ...BOUNDARY_NUMBERS,
    ...BOUNDARY_STRINGS,
    ...fc.sample(arbitrary, { seed, numRuns: 12 }),
  ];
}

/** Lists the fields of `input` at every depth. `replaceValue` returns a changed copy of `input`. */
export function listFields(input: object | undefined) {
  return Object.entries(input ?? {}).flatMap(([name, validValue]) => {
    const replaceValue = value => ({ ...input, [name]: value });
    const nestedFields = typeof validValue === 'object' ? listFields(validValue) : [];
    return [
      { name, validValue, replaceValue },
      ...nestedFields.map(field => ({
        ...field,
        replaceValue: value => replaceValue(field.replaceValue(value)),
      })),
    ];
  });
}

const CLIENT_ERROR_CODES = Object.keys(refusalStatus).filter(code => refusalStatus[code] < 500);

function formatInput(name: string, value: unknown) {
  return `${name} = ${JSON.stringify(value)}`.slice(0, 80);
}

export function expectClientError(outcome: string, name: string, value: unknown) {
  expect.soft(outcome, formatInput(name, value)).toBeOneOf(CLIENT_ERROR_CODES);
}

export function expectNoServerError(outcome: string, name: string, value: unknown) {
  expect.soft(outcome, formatInput(name, value)).toBeOneOf(['ok', ...CLIENT_ERROR_CODES]);
}

import { expect, test } from 'vitest';
import { serializeCsv } from '../../../domain/results/csv';

const BOM = '\ufeff';

test.each(['=1+1', '+49', '-x', '@SUM(A1)'])('the cell %s is escaped as text', cell => {
  expect(serializeCsv([[cell]], '.')).toBe(`${BOM}"'${cell}"`);
});

test('delimiters and quotes inside a cell are quoted', () => {
  expect(serializeCsv([['a,b', 'say "hi"']], '.')).toBe(`${BOM}"a,b","say ""hi"""`);
});

test('null is an empty cell', () => {
  expect(serializeCsv([[1, null, 8.5]], '.')).toBe(`${BOM}1,,8.5`);
});

test('a decimal comma switches the delimiter to a semicolon', () => {
  expect(serializeCsv([['Dr. X', 8.5]], ',')).toBe(`${BOM}Dr. X;8,5`);
});

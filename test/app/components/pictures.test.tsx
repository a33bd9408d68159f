import { readFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import * as flags from '../../../assets/flags';
import { nationColours } from '../../../assets/flags/colours';
import { Flag } from '../../../src/components/Flag';
import { initials } from '../../../src/components/initials';

test('every nation has a flag and colours', () => {
  const codes = readFileSync('data/catalogue/nations.csv', 'utf8')
    .match(/^[A-Z]{2}(?=,)/gm)
    .sort();
  expect(Object.keys(flags).sort()).toEqual(codes);
  expect(Object.keys(nationColours).sort()).toEqual(codes);
});

test('a nation with no bundled flag shows its code', async () => {
  await render(<Flag code="CA" label="Canada" />);
  expect(screen.getByRole('img', { name: 'Canada' })).toHaveTextContent('CA');
});

test.each([
  ['Anna', 'A'],
  ['  anna maria berg ', 'AB'],
  ['Ell & Nikki', 'EN'],
  ['Édith (host)', 'ÉH'],
  ['👩‍🎤🎉', '👩‍🎤'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(initials(name)).toBe(expected);
});

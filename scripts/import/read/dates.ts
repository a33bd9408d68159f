import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import { LANGUAGES } from '../../../domain/languages';
import { fold } from '../../../domain/text';

const ORDERS = ['ymd', 'dmy', 'mdy'] as const;
type Order = (typeof ORDERS)[number];

const TIME_OF_DAY = /[t ]\d{1,2}:\d{2}.*$/;

/** A show's date as typed, and the year that it must fall in. */
export interface TypedDate {
  text: string;
  year: number;
}

let monthsByName: Map<string, number> | undefined;

/** Month names, whole and short, in the app's languages. */
function listMonths(): Map<string, number> {
  const months = new Map<string, number>();
  for (const language of LANGUAGES) {
    for (const month of ['long', 'short'] as const) {
      const format = new Intl.DateTimeFormat(language, { day: 'numeric', month, timeZone: 'UTC' });
      for (const index of range(12)) {
        const name = format
          .formatToParts(Date.UTC(2000, index))
          .find(({ type }) => type === 'month');
        if (name) months.set(fold(name.value).replace('.', ''), index + 1);
      }
    }
  }
  return months;
}

const isNumber = (part: string) => /^\d/.test(part);
const monthNamed = (word: string) => (monthsByName ??= listMonths()).get(word);

/** The numbers and month names in a date, without its weekday, time and words such as "of". */
function partsOf(text: string): string[] {
  const date = fold(text)
    .replace(TIME_OF_DAY, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return (date.match(/\d+|[a-z]+/g) ?? []).filter(part => isNumber(part) || monthNamed(part));
}

function readInOrder(parts: string[], order: Order, year: number): string | undefined {
  const part = (letter: string) => parts[order.indexOf(letter)] ?? '';
  if (parts.length !== 3 || ![String(year), String(year).slice(2)].includes(part('y'))) return;
  const month = isNumber(part('m')) ? Number(part('m')) : (monthNamed(part('m')) ?? NaN);
  const day = Number(part('d'));
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

function readings({ text, year }: TypedDate) {
  const parts = partsOf(text);
  return ORDERS.flatMap(order => {
    const date = readInOrder(parts, order, year);
    return date ? [{ order, date }] : [];
  });
}

/** What two dates share when one column format wrote both: `12/05/2026` and `3/3/1957`. */
const shapeOf = (text: string) => text.replace(/\d{4}/g, 'Y').replace(/\d+/g, 'N');

/**
 * Gives a function that lists the days a date may mean, as `YYYY-MM-DD`. `12/05/2026` means two,
 * unless the dates written like it in the same column, such as `16/05/2026`, settle the order.
 */
export function dateReader(column: TypedDate[]): (date: TypedDate) => string[] {
  const provenOrders = new Map<string, Set<Order>>();
  for (const date of column) {
    const [only, ...others] = readings(date);
    if (!only || others.length > 0) continue;
    const shape = shapeOf(date.text);
    provenOrders.set(shape, (provenOrders.get(shape) ?? new Set<Order>()).add(only.order));
  }

  return date => {
    const possible = readings(date);
    const proven = provenOrders.get(shapeOf(date.text));
    const settled = possible.find(({ order }) => proven?.size === 1 && proven.has(order));
    return settled ? [settled.date] : uniq(possible.map(reading => reading.date));
  };
}

import { fold } from '../text';

/** Holds folded text as `| rock me || riva |`, so that `includes` can find where words and names end. */
export interface Searchable<Item> {
  item: Item;
  /** The words of its own name, which count for more. */
  name: string;
  /** Every word that finds it, the name's included. */
  words: string;
}

export interface Matches<Item> {
  items: Item[];
  /** How well the first item matches; 0 if there is none. */
  score: number;
}

export type Query = ReturnType<typeof parseQuery>;

const PUNCTUATION = /[!-/:-@[-`{-\u00bf\u02b9-\u02bc\u2010-\u205e]+/g;
const SHORTEST_INSIDE_A_WORD = 3;
const POINTS = { match: 1, wordStart: 2, wholeWord: 2, inName: 1, nameStart: 2, wholeName: 4 };

/**
 * The words of each text. One with punctuation is also listed without it, so that "amour" and
 * "lamour" both find "L'amour". Texts are folded in one go, since on Android each call goes to Java.
 */
export function wordsOfEach(texts: readonly string[]): string[] {
  return fold(texts.join('\0'))
    .replace(PUNCTUATION, '.')
    .split('\0')
    .map(text =>
      text.includes('.')
        ? `| ${apart(text).join(' ')} | ${joined(text).join(' ')} |`
        : `| ${text} |`,
    );
}

const apart = (text: string) => text.split(/[\s.]+/).filter(Boolean);
const joined = (text: string) => apart(text.split('.').join(''));

function reading(words: string[]) {
  const phrase = `| ${words.join(' ')}`;
  return {
    phrase,
    wholeName: `${phrase} |`,
    terms: words.map(word => ({
      needle: word.length < SHORTEST_INSIDE_A_WORD ? ` ${word}` : word,
      start: ` ${word}`,
      whole: ` ${word} `,
    })),
  };
}

/** Punctuation may join or part words, so "t.A.T.u." and "abba,waterloo" are read both ways. */
export function parseQuery(typed: string) {
  const text = fold(typed).replace(PUNCTUATION, '.');
  const [fewest, most] = [joined(text), apart(text)];
  const readings = fewest.length === most.length ? [most] : [fewest, most];
  return readings.filter(words => words.length > 0).map(reading);
}

/** Scores a row that is known to contain the `needle` of every term of `query`. */
function computeRelevance({ name, words }: Searchable<unknown>, query: Query[number]): number {
  let score = POINTS.match;
  let hasTermInName = false;
  for (const term of query.terms) {
    if (term.needle !== term.start && !words.includes(term.start)) continue;
    score += POINTS.wordStart;
    if (words.includes(term.whole)) score += POINTS.wholeWord;
    if (name.includes(term.start)) {
      score += POINTS.inName;
      hasTermInName = true;
    }
  }
  if (!hasTermInName || !name.includes(query.phrase)) return score;
  return score + (name.includes(query.wholeName) ? POINTS.wholeName : POINTS.nameStart);
}

function rankRows<Item>(rows: readonly Searchable<Item>[], query: Query[number]): Matches<Item> {
  let matches = rows;
  for (const { needle } of query.terms) matches = matches.filter(row => row.words.includes(needle));

  // Scores are small integers, so a bucket sort is faster than a comparison sort, and it is stable.
  const buckets: Item[][] = [];
  for (const row of matches) (buckets[computeRelevance(row, query)] ??= []).push(row.item);
  const items = buckets.reduce((lowerScored, bucket) => bucket.concat(lowerScored), []);
  return { score: Math.max(buckets.length - 1, 0), items };
}

/** The rows that hold every word of the query, in any order, best match first. */
export function findMatches<Item>(rows: readonly Searchable<Item>[], query: Query): Matches<Item> {
  const [first = { items: [], score: 0 }, second] = query.map(each => rankRows(rows, each));
  if (!second) return first;
  return {
    items: [...new Set([...first.items, ...second.items])],
    score: Math.max(first.score, second.score),
  };
}

/**
 * Returns every item with the maximum value. `getValue` must return one integer divided by another:
 * only then do equal fractions compare equal as floating-point numbers.
 */
export function findMaxima<T>(items: readonly T[], getValue: (item: T) => number): T[] {
  const maxValue = Math.max(...items.map(getValue));
  return items.filter(item => getValue(item) === maxValue);
}

/** Like `findMaxima`, but returns no items when all of them have the same value. */
export function findWinners<T>(items: readonly T[], getValue: (item: T) => number): T[] {
  const maxima = findMaxima(items, getValue);
  return maxima.length < items.length ? maxima : [];
}

/** Returns each unordered pair of `items` once. */
export function listPairs<T>(items: readonly T[]): [T, T][] {
  return items.flatMap((first, index) =>
    items.slice(index + 1).map((second): [T, T] => [first, second]),
  );
}

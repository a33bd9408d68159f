import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { indexCatalogue } from '../../../domain/catalogue/catalogue';
import { showId } from '../../../domain/catalogue/ids';
import { noteSchema } from '../../../domain/scorecards/schemas';
import { changeScore, entryToScoreNext } from '../../../domain/scorecards/scorecard';
import { showToScore } from '../../../domain/scorecards/showToScore';
import { nextVersion } from '../../../domain/scorecards/versions';
import { DAY_MS } from '../../../domain/time';
import { readShippedTables } from '../../support/catalogue';

describe('a score', () => {
  it('keeps its note when cleared, and goes once both are', () => {
    const cleared = changeScore({ a: { value: 7, note: 'Wow' } }, 'a', { value: null });
    expect(cleared).toEqual({ a: { value: null, note: 'Wow' } });
    expect(changeScore(cleared, 'a', { note: '' })).toEqual({});
  });

  it.each([
    [{}, 'a'],
    [{ b: { value: 3 } }, 'c'],
    [{ a: { value: 3 }, b: { value: null, note: 'Hm' } }, 'b'],
    [{ c: { value: 3 } }, 'a'],
  ])('is next wanted, after %j, for %s', (scores, id) => {
    expect(entryToScoreNext([{ id: 'a' }, { id: 'b' }, { id: 'c' }], { scores }).id).toBe(id);
  });
});

it('a note that the app accepts can be stored, and reads back the same', () => {
  const unit = fc.constantFrom('a', ' ', '\n', '\r', '\t', '\0', '\ud83c', '\udfa4', '🇸🇪');
  const property = fc.property(fc.string({ unit, maxLength: 40 }), text => {
    const note = noteSchema.parse(text);
    expect(note.isWellFormed() && !note.includes('\0')).toBe(true);
    expect(noteSchema.parse(note)).toBe(note);
  });
  fc.assert(property, { seed: 1974 });
});

describe('the version of an edit', () => {
  const now = 1_000 * DAY_MS;
  const honest = { updatedAt: now - 50, claimedAt: now - 50 };
  const fromNextYear = nextVersion(undefined, now + 365 * DAY_MS, now);

  it('wins only if it is newer', () => {
    expect(nextVersion(honest, now - 51, now)).toBeNull();
    expect(nextVersion(honest, now - 50, now)).toBeNull();
    expect(nextVersion(honest, now - 49, now).updatedAt).toBe(now - 49);
  });

  it('follows a capped one within the same millisecond', () => {
    expect(fromNextYear.updatedAt).toBe(now + 10_000);
    expect(nextVersion(fromNextYear, now + 10_001, now).updatedAt).toBe(now + 10_001);
  });

  it("keeps a fast clock's edits in order, however they arrive", () => {
    const { claimedAt } = fromNextYear;
    expect(nextVersion(fromNextYear, claimedAt - 1, now + 5000)).toBeNull();
    expect(nextVersion(fromNextYear, claimedAt + 1, now)).not.toBeNull();
  });

  it('is not held back by another clock that is faster still', () => {
    expect(nextVersion(fromNextYear, now + DAY_MS, now)).not.toBeNull();
  });
});

describe('the show to score', () => {
  let tables;
  beforeAll(async () => void (tables = await readShippedTables()));

  it.each([
    ['2025-01-01T12:00Z', undefined, 2025, 'semi1'],
    ['2025-05-13T23:30Z', undefined, 2025, 'semi1'],
    ['2025-05-15T19:00Z', undefined, 2025, 'semi2'],
    ['2025-05-16T12:00Z', undefined, 2025, 'final'],
    ['2025-12-01T12:00Z', undefined, 2025, 'final'],
    ['2025-01-01T12:00Z', 2008, 2008, 'final'],
    ['2025-12-01T12:00Z', 1900, 2025, 'final'],
  ])('at %s, asked for %s, is %d %s', (time, wanted, year, kind) => {
    const show = showToScore(indexCatalogue(tables), Date.parse(time), wanted);
    expect(show.id).toBe(showId(year, kind));
  });

  it('is not one with no line-up while another has one', () => {
    const entries = tables.entries.filter(entry => entry.showId !== showId(2025, 'final'));
    const show = showToScore(indexCatalogue({ ...tables, entries }), Date.parse('2025-05-17'));
    expect(show.id).toBe(showId(2025, 'semi2'));
  });
});

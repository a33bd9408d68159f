import groupBy from 'lodash/groupBy.js';
import { contestId, entryId, showId } from '../../../domain/catalogue/ids';
import { SHOW_KINDS, type EntryRow, type ShowKind } from '../../../domain/catalogue/schemas';
import type { Problems } from '../problems';
import type { Pack, PackRow } from '../read/format';
import { songKey, type Song } from '../songs';
import type { Draft } from './draft';
import { entryIdOf } from './record';

const kept = <Row extends PackRow>(rows: Row[]) => rows.filter(row => !row.remove);
const removed = <Row extends PackRow>(rows: Row[]) => rows.filter(row => row.remove);

/** A song's entry in the given show or, with none, in the last show that it reached. */
export function findEntry(draft: Draft, song: Song, show: ShowKind | null = null) {
  return (show ? [show] : SHOW_KINDS)
    .map(kind => draft.entries.get(entryId(song.year, kind, song.nationCode, song.songNumber)))
    .findLast(Boolean);
}

/** Checks that all that the pack's rows name is in the pack or the catalogue. */
export function checkReferences(draft: Draft, pack: Pack, problems: Problems): void {
  function checkNation(row: PackRow, column: string, code: string | undefined) {
    if (!code || draft.nations.has(code)) return;
    const cure = code === 'UK' ? 'The United Kingdom is GB' : 'Correct it, or add it to nations';
    problems.add(row, column, `"${code}" is not a known nation. ${cure}`);
  }

  for (const row of kept(pack.contests)) checkNation(row, 'host_country', row.values.host_country);
  for (const row of kept(pack['fan-clubs'])) checkNation(row, 'nation', row.key.nation);
  for (const row of kept(pack.shows)) {
    if (draft.contests.has(contestId(row.key.year))) continue;
    problems.add(row, 'year', `there is no contest in ${row.key.year}. Add it to contests`);
  }
  for (const row of kept(pack.entries)) {
    const { year, show, nation } = row.key;
    checkNation(row, 'nation', nation);
    if (draft.shows.has(showId(year, show))) continue;
    problems.add(row, 'show', `there is no ${show} in ${year}. Add it to shows`);
  }
  for (const row of kept(pack.videos)) {
    const { year, nation, song_number, show } = row.key;
    const song = { year, nationCode: nation, songNumber: song_number };
    if (!findEntry(draft, song)) problems.add(row, 'nation', `${songKey(song)} has no entry`);
    else if (!findEntry(draft, song, show)) {
      problems.add(row, 'show', `${songKey(song)} has no entry in ${show}`);
    }
  }
}

/** Removal is explicit: a nation, contest or show goes only with all that belongs to it. */
export function checkRemovals(draft: Draft, pack: Pack, problems: Problems): void {
  function refuseIf<Row>(
    row: PackRow,
    name: string,
    table: Map<string, Row>,
    belongs: (other: Row) => boolean,
  ) {
    if (![...table.values()].some(belongs)) return;
    problems.add(row, 'remove', `it still has ${name}. Remove those too`);
  }

  for (const row of removed(pack.nations)) {
    const { code } = row.key;
    refuseIf(row, 'entries', draft.entries, entry => entry.nationCode === code);
    refuseIf(row, 'contests', draft.contests, contest => contest.hostCountryCode === code);
    refuseIf(row, 'fan clubs', draft.fanClubs, club => club.nationCode === code);
  }
  for (const row of removed(pack.contests)) {
    refuseIf(row, 'shows', draft.shows, show => show.year === row.key.year);
  }
  for (const row of removed(pack.shows)) {
    const id = showId(row.key.year, row.key.show);
    refuseIf(row, 'entries', draft.entries, entry => entry.showId === id);
  }
}

/** Places can be shared, but a slot in the running order cannot. A withdrawn entry frees its slot. */
export function checkRunningOrders(draft: Draft, pack: Pack, problems: Problems): void {
  const hasSlot = (entry: EntryRow) => entry.runningOrder !== null && entry.status !== 'withdrawn';
  const slotOf = (entry: EntryRow) => `${entry.showId} ${entry.runningOrder}`;
  const bySlot = groupBy([...draft.entries.values()].filter(hasSlot), slotOf);

  for (const row of pack.entries) {
    const entry = draft.entries.get(entryIdOf(row));
    const rival = entry && hasSlot(entry) && bySlot[slotOf(entry)]?.find(other => other !== entry);
    if (!rival) continue;
    const reason = `${rival.nationCode} also has slot ${rival.runningOrder} in this show`;
    problems.add(row, 'running_order', reason);
  }
}

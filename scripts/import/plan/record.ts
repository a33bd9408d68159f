import groupBy from 'lodash/groupBy.js';
import pickBy from 'lodash/pickBy.js';
import { contestId, entryId, showId } from '../../../domain/catalogue/ids';
import type { Problems } from '../problems';
import { dateReader } from '../read/dates';
import type { Pack, PackRow } from '../read/format';
import { applyRow, cellOr, idFrom, type Draft } from './draft';

export const entryIdOf = ({ key }: PackRow<'entries'>) =>
  entryId(key.year, key.show, key.nation, key.song_number);

export function applyNations(draft: Draft, pack: Pack, problems: Problems): void {
  for (const row of pack.nations) {
    applyRow(draft.nations, row.key.code, row, problems, stored => ({
      code: row.key.code,
      names: pickBy({ ...stored?.names, ...row.values }, name => typeof name === 'string'),
    }));
  }
}

export function applyContests(draft: Draft, pack: Pack, problems: Problems): void {
  for (const row of pack.contests) {
    const { key, values } = row;
    const id = contestId(key.year);
    applyRow(draft.contests, id, row, problems, stored => ({
      id,
      year: key.year,
      hostCity: values.host_city ?? stored?.hostCity ?? '',
      hostCountryCode: values.host_country ?? stored?.hostCountryCode ?? '',
      venue: values.venue ?? stored?.venue ?? '',
      cancelled: values.cancelled ?? stored?.cancelled ?? false,
      photo: stored?.photo ?? null,
    }));
  }
}

function applyShowsOfFile(draft: Draft, rows: PackRow<'shows'>[], problems: Problems) {
  const typedDate = ({ key, values }: PackRow<'shows'>) => ({
    text: values.date ?? '',
    year: key.year,
  });
  const possibleDays = dateReader(rows.map(typedDate));

  for (const row of rows) {
    const { text, year } = typedDate(row);
    const days = possibleDays({ text, year });
    if (text && days.length !== 1) {
      const cause = days.length > 1 ? `could be ${days.join(' or ')}` : `is not a date in ${year}`;
      problems.add(row, 'date', `"${text}" ${cause}. Write it as YYYY-MM-DD`);
    }
    const id = showId(year, row.key.show);
    applyRow(draft.shows, id, row, problems, stored => ({
      id,
      year,
      kind: row.key.show,
      date: days[0] ?? stored?.date ?? '',
    }));
  }
}

export function applyShows(draft: Draft, pack: Pack, problems: Problems): void {
  for (const rows of Object.values(groupBy(pack.shows, 'file'))) {
    applyShowsOfFile(draft, rows, problems);
  }
}

/** Leaves a new entry with no artist id: `assignArtists` needs every billing in place first. */
export function applyEntries(draft: Draft, pack: Pack, problems: Problems): void {
  for (const row of pack.entries) {
    const { key, values } = row;
    const id = entryIdOf(row);
    applyRow(draft.entries, id, row, problems, stored => ({
      id,
      showId: showId(key.year, key.show),
      year: key.year,
      nationCode: key.nation,
      songNumber: key.song_number,
      artistId: stored?.artistId ?? '',
      artistName: values.artist ?? stored?.artistName ?? '',
      song: values.song ?? stored?.song ?? '',
      runningOrder: cellOr(values.running_order, stored?.runningOrder),
      place: cellOr(values.place, stored?.place),
      points: cellOr(values.points, stored?.points),
      status: values.status ?? stored?.status ?? 'competing',
    }));
  }
}

export function applyVideos(draft: Draft, pack: Pack, problems: Problems): void {
  for (const row of pack.videos) {
    const { key, values } = row;
    if (key.show && key.kind !== 'performance') {
      problems.add(row, 'show', 'must be blank, because only a performance belongs to a show');
    }
    const id = idFrom('video', key.year, key.nation, key.song_number, key.kind, key.show);
    applyRow(draft.videos, id, row, problems, stored => ({
      id,
      year: key.year,
      nationCode: key.nation,
      songNumber: key.song_number,
      kind: key.kind,
      show: key.show,
      providerVideoId: values.youtube_id ?? stored?.providerVideoId ?? '',
      title: cellOr(values.title, stored?.title),
    }));
  }
}

export function applyFanClubs(draft: Draft, pack: Pack, problems: Problems): void {
  for (const row of pack['fan-clubs']) {
    const { nation, name } = row.key;
    const id = idFrom('fan club', nation, name);
    applyRow(draft.fanClubs, id, row, problems, stored => ({
      id,
      nationCode: nation,
      name,
      url: cellOr(row.values.url, stored?.url),
    }));
  }
}

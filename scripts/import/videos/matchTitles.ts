import uniqBy from 'lodash/uniqBy.js';
import type { Catalogue } from '../../../domain/catalogue/catalogue';
import type { Entry, VideoKind } from '../../../domain/catalogue/schemas';
import { plainWords, songKey, withoutBrackets } from '../songs';

const KIND_WORDS: [VideoKind, RegExp][] = [
  ['preselection', /\bnational (final|selection)\b/],
  ['music', /\b(music|official|preview) video\b/],
];

/** Uploads that name a song without being its own video. */
const OTHER_MATERIAL =
  /\b(junior|jesc\d*|behind the scenes|making of|reacts?|reaction|recap|teaser|interview|karaoke|acoustic|remix|cover|sign language|shorts)\b/;

/** With a space at each end, so that only whole words match. */
const phrase = (text: string) => ` ${plainWords(text)} `;

function describeSong(entry: Entry, catalogue: Catalogue) {
  return {
    entry,
    song: phrase(withoutBrackets(entry.song)),
    artist: phrase(entry.artistName),
    nation: phrase(catalogue.nationName(entry.nationCode, 'en')),
    year: String(entry.year),
  };
}

/** A title must name the song, and either its artist or its nation and year. */
function namesSong(title: string, { song, artist, nation, year }: ReturnType<typeof describeSong>) {
  if (!title.includes(song)) return false;
  // Each is looked for in what the others leave: "1944" is a song, and "Love" is in many.
  const withoutArtist = title.replace(artist, ' ');
  if (!withoutArtist.includes(song)) return false;
  const rest = withoutArtist.replace(song, ' ');
  const years: string[] = rest.match(/(19|20)\d\d\b/g) ?? [];
  if (OTHER_MATERIAL.test(rest) || (years.length > 0 && !years.includes(year))) return false;
  return withoutArtist !== title || (rest.includes(nation) && years.includes(year));
}

/** Gives a function that tells which song an upload's title means, if it means exactly one. */
export function titleMatcher(catalogue: Catalogue) {
  const songs = uniqBy(catalogue.entries, songKey).map(entry => describeSong(entry, catalogue));

  return (uploadTitle: string) => {
    const title = phrase(uploadTitle);
    const kind = KIND_WORDS.find(([, words]) => words.test(title))?.[0];
    if (!kind) return undefined;
    const [match, ...others] = songs.filter(song => namesSong(title, song));
    return match && others.length === 0 ? { kind, song: match.entry } : undefined;
  };
}

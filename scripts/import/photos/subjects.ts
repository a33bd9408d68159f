import uniq from 'lodash/uniq.js';
import type { Catalogue } from '../../../domain/catalogue/catalogue';
import type { StoredArtist } from '../../../server/catalogue/tables';
import type { PackRow } from '../read/format';
import { plainWords, withoutBrackets } from '../songs';
import type { Article } from './wikipedia';

const PERFORMER =
  /\b(singer|vocalist|musician|rapper|songwriter|entertainer|performer|artist|actor|actress|band|group|duo|trio|quartet|ensemble)s?\b/i;
const VENUE =
  /\b(venue|arena|stadium|hall|auditorium|theat(re|er)|opera house|studio|cent(re|er)|complex|building|palace)s?\b/i;

/** An artist or a venue that has no photo. */
export interface Subject {
  name: string;
  /** Its row in a pack's photos. */
  key: PackRow<'photos'>['key'];
  /** The titles that its article may have. */
  titles: string[];
  /** What an article's short description says of such a subject. */
  description: RegExp;
  /** A venue is often renamed, but an artist's name may redirect to a partner or a band. */
  mayBeRenamed: boolean;
}

/** Why a subject gets no photo. */
export interface Skip {
  skipped: string;
}

export function listSubjects(catalogue: Catalogue, artists: StoredArtist[]): Subject[] {
  const venues = catalogue.contests
    .filter(contest => !contest.photo)
    .map(({ year, venue, hostCity }) => ({
      name: venue,
      key: { year, nation: null, song_number: 1 },
      titles: [venue, `${venue} (${hostCity})`, `${venue}, ${hostCity}`],
      description: VENUE,
      mayBeRenamed: true,
    }));

  const performers = artists.flatMap(({ id, name, key, photo }) => {
    const [entry] = catalogue.entriesOfArtist(id);
    if (photo || !entry) return [];
    return {
      name,
      key: { year: entry.year, nation: entry.nationCode, song_number: entry.songNumber },
      titles: key ? [key] : [name, `${name} (singer)`, `${name} (band)`],
      description: PERFORMER,
      mayBeRenamed: key !== null,
    };
  });
  return [...venues, ...performers];
}

function isAbout(article: Article, subject: Subject): boolean {
  const hasItsName = plainWords(withoutBrackets(article.title)) === plainWords(subject.name);
  return (
    (hasItsName || subject.mayBeRenamed) &&
    article.links.length > 0 &&
    subject.description.test(article.pageprops['wikibase-shortdesc'] ?? '')
  );
}

/** The lead picture of the one article that is surely about the subject. */
export function choosePicture(
  subject: Subject,
  articles: Map<string, Article>,
): { file: string } | Skip {
  const found = uniq(subject.titles.flatMap(title => articles.get(title) ?? []));
  const listsMeanings = (article: Article) => 'disambiguation' in article.pageprops;
  const [match, ...others] = found.filter(
    article => !listsMeanings(article) && isAbout(article, subject),
  );

  if (others.length > 0 || (!match && found.some(listsMeanings))) {
    return { skipped: 'the title is ambiguous' };
  }
  if (!match) return { skipped: 'no article is surely the right one' };
  if (!match.pageimage) return { skipped: 'the article has no free picture' };
  return { file: `File:${match.pageimage}` };
}

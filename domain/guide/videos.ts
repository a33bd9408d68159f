import type { Catalogue } from '../catalogue/catalogue';
import { VIDEO_KINDS, type Entry, type Video, type VideoKind } from '../catalogue/schemas';

// Search terms, not labels: the contest's videos are titled in English.
const SEARCH_TERMS: Record<VideoKind, (year: number) => string> = {
  performance: year => `Eurovision ${year} live`,
  music: () => 'official music video',
  preselection: year => `national final ${year}`,
};

/** A video belongs to the song, so another show's will do where the entry's own has none. */
export function videoOf(catalogue: Catalogue, entry: Entry, kind: VideoKind): Video | undefined {
  const videos = catalogue.videosOfSong(entry).filter(video => video.kind === kind);
  const ownShow = catalogue.show(entry.showId)?.kind;
  return videos.find(video => video.show === ownShow) ?? videos[0];
}

/** The performance, or for a song that was never staged the next best thing. */
export function anyVideoOf(catalogue: Catalogue, entry: Entry): Video | undefined {
  return VIDEO_KINDS.map(kind => videoOf(catalogue, entry, kind)).find(Boolean);
}

export function watchUrl(videoId: string): string {
  return `https://www.youtube.com/watch?v=${encodeURIComponent(videoId)}`;
}

export function videoSearchUrl(entry: Entry, kind: VideoKind): string {
  const terms = `${entry.artistName} ${entry.song} ${SEARCH_TERMS[kind](entry.year)}`;
  return `https://www.youtube.com/results?search_query=${encodeURIComponent(terms)}`;
}

import chunk from 'lodash/chunk.js';
import * as z from 'zod';
import { SetupError } from '../../../server/environment';
import { createWebClient, readJson, type Progress } from '../webClient';

const OFFICIAL_CHANNEL = '@EurovisionSongContest';
/** The most that the API gives at once. A call costs one unit of quota, whatever its size. */
const PAGE_SIZE = 50;
const PAUSE_MS = 50;
const UPLOADS_PER_PROGRESS_LINE = 500;

export interface Upload {
  id: string;
  title: string;
}

export interface YouTubeOptions {
  apiUrl: string;
  apiKey: string;
  progress: Progress;
}

const errorSchema = z.object({ error: z.object({ message: z.string() }) });
const channelSchema = z.object({
  contentDetails: z.object({ relatedPlaylists: z.object({ uploads: z.string() }) }),
});
const playlistItemSchema = z.object({
  snippet: z.object({ title: z.string(), resourceId: z.object({ videoId: z.string() }) }),
});
const videoSchema = z.object({
  id: z.string(),
  status: z.object({ embeddable: z.boolean(), madeForKids: z.boolean().optional() }),
});

/** The calls that the import makes to the YouTube Data API. */
export function connectToYouTube({ apiUrl, apiKey, progress }: YouTubeOptions) {
  const get = createWebClient({ service: 'YouTube', pauseMs: PAUSE_MS, progress });

  async function list<Item>(
    resource: string,
    query: Record<string, string>,
    item: z.ZodType<Item>,
  ) {
    const parameters = new URLSearchParams({ ...query, key: apiKey });
    const answer = await get(`${apiUrl}/${resource}?${parameters.toString()}`);
    const page = readJson(
      answer,
      z.object({ items: z.array(item).default([]), nextPageToken: z.string().optional() }),
    );
    if (answer.status === 200 && page) return page;
    const reason = readJson(answer, errorSchema)?.error.message ?? `status ${answer.status}`;
    throw new SetupError(`YouTube refused: ${reason}\nCheck YOUTUBE_API_KEY and its daily quota.`);
  }

  return {
    /** Newest first. */
    async officialUploads(): Promise<Upload[]> {
      const byHandle = { part: 'contentDetails', forHandle: OFFICIAL_CHANNEL };
      const [channel] = (await list('channels', byHandle, channelSchema)).items;
      if (!channel) throw new SetupError(`YouTube has no channel ${OFFICIAL_CHANNEL}.`);

      const playlistId = channel.contentDetails.relatedPlaylists.uploads;
      const query = { part: 'snippet', playlistId, maxResults: String(PAGE_SIZE) };
      const uploads: Upload[] = [];
      let pageToken: string | undefined;
      do {
        const pageQuery: Record<string, string> = pageToken ? { ...query, pageToken } : query;
        const page = await list('playlistItems', pageQuery, playlistItemSchema);
        for (const { snippet } of page.items) {
          const count = uploads.push({ id: snippet.resourceId.videoId, title: snippet.title });
          if (count % UPLOADS_PER_PROGRESS_LINE === 0) progress(`Read ${count} uploads.`);
        }
        pageToken = page.nextPageToken;
      } while (pageToken);
      return uploads;
    },

    /** Those that the app may embed. YouTube sets special terms for videos made for children. */
    async playable(ids: string[]): Promise<Set<string>> {
      const playable = new Set<string>();
      for (const batch of chunk(ids, PAGE_SIZE)) {
        const page = await list('videos', { part: 'status', id: batch.join() }, videoSchema);
        for (const { id, status } of page.items) {
          if (status.embeddable && !status.madeForKids) playable.add(id);
        }
      }
      return playable;
    },
  };
}

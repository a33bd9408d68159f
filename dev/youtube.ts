import { fastify } from 'fastify';

const API_KEY = 'local-youtube-key';
const UPLOADS_PLAYLIST = 'UULocalUploads';
const MAX_RESULTS = 50;

export interface LocalUpload {
  id: string;
  title: string;
  embeddable?: boolean;
  madeForKids?: boolean;
}

type Call = { Querystring: Record<string, string | undefined> };

const refusal = (code: number, reason: string, message: string) => ({
  error: { code, message, errors: [{ reason, message }] },
});

/** The three YouTube Data API calls that `import:videos` makes, on loopback. */
export async function startLocalYouTube(uploads: LocalUpload[], { quota = 10_000 } = {}) {
  const app = fastify({ forceCloseConnections: true });
  let unitsLeft = quota;

  app.addHook<Call>('onRequest', async ({ query }, reply) => {
    if (query.key !== API_KEY)
      return reply.code(400).send(refusal(400, 'badRequest', 'API key not valid.'));
    if (unitsLeft-- > 0) return;
    return reply.code(403).send(refusal(403, 'quotaExceeded', 'You have exceeded your quota.'));
  });

  app.get<Call>('/channels', ({ query }) => {
    const channel = { contentDetails: { relatedPlaylists: { uploads: UPLOADS_PLAYLIST } } };
    return query.forHandle === '@EurovisionSongContest' ? { items: [channel] } : {};
  });

  app.get<Call>('/playlistItems', ({ query }) => {
    const playlist = query.playlistId === UPLOADS_PLAYLIST ? uploads : [];
    const start = Number(query.pageToken ?? 0);
    const end = start + Math.min(Number(query.maxResults ?? 5), MAX_RESULTS);
    return {
      nextPageToken: end < playlist.length ? String(end) : undefined,
      items: playlist
        .slice(start, end)
        .map(({ id, title }) => ({ snippet: { title, resourceId: { videoId: id } } })),
    };
  });

  app.get<Call>('/videos', async ({ query }, reply) => {
    const ids = query.id?.split(',') ?? [];
    if (ids.length > MAX_RESULTS) {
      return reply.code(400).send(refusal(400, 'invalidFilters', 'Too many ids.'));
    }
    return {
      items: uploads
        .filter(upload => ids.includes(upload.id))
        .map(({ id, embeddable = true, madeForKids = false }) => ({
          id,
          status: { embeddable, madeForKids },
        })),
    };
  });

  const apiUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  return { apiUrl, apiKey: API_KEY, close: () => app.close() };
}

import * as z from 'zod';
import type { App } from '../http/app';
import type { CatalogueMemory } from './memory';

const sinceSchema = z.object({
  since: z.union(
    [
      z
        .string()
        .regex(/^\d{1,15}$/)
        .transform(Number),
      z.iso.datetime({ offset: true }).transform(time => Date.parse(time)),
    ],
    'must be a time in milliseconds or in ISO 8601',
  ),
});

function pickEncoding(acceptEncoding: string) {
  const accepted = acceptEncoding
    .toLowerCase()
    .split(',')
    .filter(item => !/;\s*q=0(\.0*)?\s*$/.test(item))
    .map(item => item.split(';')[0]?.trim());
  return (['br', 'gzip'] as const).find(encoding => accepted.includes(encoding));
}

export function addCatalogueRoutes(app: App, catalogue: CatalogueMemory): void {
  app.get('/catalogue', { compress: false }, async ({ headers }, reply) => {
    const { changedAt, snapshot } = await catalogue.latestVersion();
    const tag = `"${changedAt}"`;
    // The tag is weak because every encoding shares it.
    reply.headers({ etag: `W/${tag}`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(tag)) return reply.code(304).send();

    const encoding = pickEncoding(String(headers['accept-encoding']));
    const body = await snapshot[encoding ?? 'identity']();
    if (encoding) reply.header('content-encoding', encoding);
    return reply.type('application/json; charset=utf-8').send(body);
  });

  app.get('/catalogue/changes', { schema: { querystring: sinceSchema } }, async ({ query }) => {
    return (await catalogue.latestVersion()).changesSince(query.since);
  });
}

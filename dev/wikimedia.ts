import { fastify } from 'fastify';
import upperFirst from 'lodash/upperFirst.js';
import sharp from 'sharp';

const MAX_TITLES = 50;
const STANDARD_WIDTHS = ['250', '330', '500', '960', '1280', '1920'];

export interface LocalWiki {
  articles: Record<
    string,
    { description?: string; links?: string[]; image?: string; disambiguation?: boolean }
  >;
  redirects: Record<string, string>;
  /** By title, as `File:Name with spaces.jpg`. The author is HTML. */
  files: Record<string, { author: string; licence: string; local?: boolean; broken?: boolean }>;
}

/** How to answer a request instead of serving it. */
type Trouble = 'lag' | 'tooMany' | 'down';
type Query = Record<string, string | undefined>;

function articlePage(wiki: LocalWiki, title: string, query: Query) {
  const article = wiki.articles[title];
  if (!article) return { title, missing: true };
  const links = query.pltitles?.split('|').filter(link => article.links?.includes(link)) ?? [];
  return {
    title,
    pageimage: article.image?.replaceAll(' ', '_'),
    pageprops: {
      'wikibase-shortdesc': article.description,
      disambiguation: article.disambiguation ? '' : undefined,
    },
    links: links.length > 0 ? links.map(link => ({ ns: 0, title: link })) : undefined,
  };
}

function filePage(wiki: LocalWiki, title: string, query: Query, origin: string) {
  const file = wiki.files[title];
  if (!file) return { title, missing: true, imagerepository: '' };
  const info = {
    thumburl: `${origin}/thumb/${query.iiurlwidth}/${encodeURIComponent(title)}`,
    descriptionurl: `https://commons.wikimedia.org/wiki/${title.replaceAll(' ', '_')}`,
    mime: title.endsWith('.svg') ? 'image/svg+xml' : 'image/jpeg',
    extmetadata: { Artist: { value: file.author }, LicenseShortName: { value: file.licence } },
  };
  // Wikipedia calls a file of Commons missing, and describes it all the same.
  const imagerepository = file.local ? 'local' : 'shared';
  return { title, missing: !file.local, imagerepository, imageinfo: [info] };
}

function answerQuery(wiki: LocalWiki, query: Query, origin: string) {
  const asked = query.titles?.split('|') ?? [];
  if (asked.length > MAX_TITLES) {
    return { error: { code: 'toomanyvalues', info: `The limit is ${MAX_TITLES} titles.` } };
  }
  const normalized = asked.map(from => ({ from, to: upperFirst(from.replaceAll('_', ' ')) }));
  const redirects = normalized.map(({ to }) => ({ from: to, to: wiki.redirects[to] ?? to }));
  const pageOf = query.prop === 'imageinfo' ? filePage : articlePage;
  const titles = new Set(redirects.map(({ to }) => to));
  return {
    batchcomplete: true,
    query: {
      normalized: normalized.filter(({ from, to }) => from !== to),
      redirects: redirects.filter(({ from, to }) => from !== to),
      pages: [...titles].map(title => pageOf(wiki, title, query, origin)),
    },
  };
}

/** As much of Wikipedia's API and its thumbnail server as `import:photos` uses, on loopback. */
export async function startLocalWikimedia(
  wiki: LocalWiki,
  troubleFor: (url: string) => Trouble | undefined = () => undefined,
) {
  const app = fastify({ forceCloseConnections: true });
  const requests: { url: string; at: number }[] = [];
  const canvas = { width: 1280, height: 1700, channels: 3, background: 'teal' } as const;
  const picture = await sharp({ create: canvas }).jpeg().toBuffer();

  app.addHook('onRequest', async ({ url, headers }, reply) => {
    requests.push({ url, at: Date.now() });
    if (!headers['user-agent']?.includes('@')) return reply.code(403).send('Give a contact.');
    const trouble = troubleFor(url);
    if (trouble === 'down') return reply.code(503).send();
    if (trouble) reply.header('retry-after', '1');
    if (trouble === 'tooMany') return reply.code(429).send();
    if (trouble === 'lag') return reply.send({ error: { code: 'maxlag', info: 'Lagged.' } });
  });

  app.get<{ Querystring: Query }>('/w/api.php', ({ query }) =>
    answerQuery(wiki, query, app.listeningOrigin),
  );

  app.get<{ Params: { width: string; title: string } }>(
    '/thumb/:width/:title',
    ({ params }, reply) => {
      if (!STANDARD_WIDTHS.includes(params.width)) return reply.code(400).send();
      const isBroken = wiki.files[params.title]?.broken;
      return reply.type('image/jpeg').send(isBroken ? picture.subarray(0, 1000) : picture);
    },
  );

  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  return { apiUrl: `${origin}/w/api.php`, requests, close: () => app.close() };
}

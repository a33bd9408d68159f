import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';
import * as z from 'zod';
import { SECOND_MS } from '../../../domain/time';
import { SetupError } from '../../../server/environment';
import { createWebClient, readJson, type Progress } from '../webClient';

// The limits are those of https://www.mediawiki.org/wiki/API:Etiquette: one request at a time,
// titles in batches, `maxlag`, and a User-Agent with a contact.
const TITLES_PER_REQUEST = 50;
const MAX_LAG_SECONDS = '5';
/** Wikimedia serves thumbnails in a few standard widths only, and this is one. */
const THUMBNAIL_WIDTH = '1280';
const NOT_IN_A_TITLE = /[|#<>[\]{}]/;

export interface WikipediaOptions {
  apiUrl: string;
  contactEmail: string;
  progress: Progress;
  pauseMs?: number;
}

const articleSchema = z.object({
  title: z.string(),
  pageimage: z.string().optional(),
  /** Has `disambiguation` on a page that lists meanings, and `wikibase-shortdesc` on most. */
  pageprops: z.record(z.string(), z.string()).default({}),
  /** Those of the links asked about that the article has. */
  links: z.array(z.unknown()).default([]),
});

const html = z.object({ value: z.string() }).optional();
const fileSchema = z.object({
  title: z.string(),
  /** `shared` for a file of Wikimedia Commons. */
  imagerepository: z.string().optional(),
  imageinfo: z
    .array(
      z.object({
        thumburl: z.string().optional(),
        descriptionurl: z.string().optional(),
        mime: z.string().optional(),
        extmetadata: z
          .object({ Artist: html, Attribution: html, LicenseShortName: html })
          .catch({}),
      }),
    )
    .default([]),
});

const renamings = z.array(z.object({ from: z.string(), to: z.string() })).default([]);
const errorSchema = z.object({ error: z.object({ info: z.string() }) });

export type Article = z.infer<typeof articleSchema>;
export type WikiFile = z.infer<typeof fileSchema>;
export type Wikipedia = ReturnType<typeof connectToWikipedia>;

export function connectToWikipedia(options: WikipediaOptions) {
  const { apiUrl, contactEmail, progress, pauseMs = SECOND_MS } = options;
  const headers = { 'user-agent': `SofaJuryPhotoBot/1.0 (${contactEmail})` };
  const get = createWebClient({ service: 'Wikimedia', pauseMs, progress, headers });

  /** Pages by the title that was asked for, which may have been respelled or redirected. */
  async function query<Page extends { title: string }>(
    titles: string[],
    properties: Record<string, string>,
    pageSchema: z.ZodType<Page>,
  ) {
    const answerSchema = z.object({
      query: z.object({
        normalized: renamings,
        redirects: renamings,
        pages: z.array(pageSchema).default([]),
      }),
    });
    const found = new Map<string, Page>();
    const validTitles = uniq(titles).filter(title => !NOT_IN_A_TITLE.test(title));

    for (const batch of chunk(validTitles, TITLES_PER_REQUEST)) {
      const parameters = new URLSearchParams({
        action: 'query',
        format: 'json',
        formatversion: '2',
        maxlag: MAX_LAG_SECONDS,
        redirects: '1',
        titles: batch.join('|'),
        ...properties,
      });
      const answer = await get(`${apiUrl}?${parameters.toString()}`);
      const result = readJson(answer, answerSchema)?.query;
      if (!result) {
        const reason = readJson(answer, errorSchema)?.error.info ?? `status ${answer.status}`;
        throw new SetupError(`Wikipedia refused: ${reason}`);
      }
      for (const asked of batch) {
        const title = [...result.normalized, ...result.redirects].reduce(
          (current, { from, to }) => (from === current ? to : current),
          asked,
        );
        const page = result.pages.find(each => each.title === title);
        if (page) found.set(asked, page);
      }
    }
    return found;
  }

  return {
    /** Articles, with their free lead picture and their links to that year's contest. */
    articles: (titles: string[], year: number) =>
      query(
        titles,
        {
          prop: 'pageimages|pageprops|links',
          piprop: 'name',
          pilicense: 'free',
          pilimit: 'max',
          ppprop: 'disambiguation|wikibase-shortdesc',
          pltitles: `Eurovision Song Contest ${year}|${year} Eurovision Song Contest`,
          pllimit: 'max',
        },
        articleSchema,
      ),

    files: (titles: string[]) =>
      query(
        titles,
        {
          prop: 'imageinfo',
          iiprop: 'url|mime|extmetadata',
          iiurlwidth: THUMBNAIL_WIDTH,
          iiextmetadatafilter: 'Artist|Attribution|LicenseShortName',
        },
        fileSchema,
      ),

    download: get,
  };
}

import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { pickLanguage, type Language } from '../../domain/languages';
import { html, type Html } from './html';

const querySchema = z.object({ lang: z.string() });

/** The language in `?lang=`, or else the first of the browser's that we have. */
export function pageLanguage({
  query,
  headers,
}: Pick<FastifyRequest, 'query' | 'headers'>): Language {
  const chosen = querySchema.safeParse(query).data?.lang;
  const accepted = (headers['accept-language'] ?? '').split(',');
  return pickLanguage(chosen ? [chosen, ...accepted] : accepted);
}

interface Page {
  language: Language;
  title: string;
  /** Extra tags for the head, such as a link preview's. */
  head?: Html;
  body: Html;
}

const LAMPS = Array.from({ length: 12 }, () => html`<i></i>`);

/** Sends a whole page in the app's look. */
export function sendPage(reply: FastifyReply, { language, title, head, body }: Page): FastifyReply {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="/pages/icon.svg" />
        <link rel="stylesheet" href="/pages/page.css" />
        ${head}
      </head>
      <body>
        <header>
          <a href="/">Sofa Jury</a>
          <span class="lamps" aria-hidden="true">${LAMPS}</span>
        </header>
        <main>${body}</main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(page.markup);
}

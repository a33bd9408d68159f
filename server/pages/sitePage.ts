import type { FastifyReply } from 'fastify';
import type { Translate, Translator } from '../translator';
import { html, type Html } from './html';
import { pageLanguage, sendPage } from './page';

export const PAGE_PATHS = {
  terms: '/terms',
  privacy: '/privacy',
  contact: '/contact',
  deleteAccount: '/delete-account',
};

/** Sends one of the pages about the service, with its title and links to the others. */
export function sendSitePage(
  reply: FastifyReply,
  translator: Translator,
  name: keyof typeof PAGE_PATHS,
  content: (t: Translate) => Html,
): FastifyReply {
  const language = pageLanguage(reply.request);
  const t = translator(language);
  const title = t(`pages:${name}.title`);
  const links = Object.entries(PAGE_PATHS).map(
    ([page, path]) => html`<a href="${path}?lang=${language}">${t(`pages:${page}.title`)}</a>`,
  );
  return sendPage(reply, {
    language,
    title: `${title} · Sofa Jury`,
    body: html`<h1>${title}</h1>
      ${content(t)}
      <nav>${links}</nav>`,
  });
}

import type { ServerContext } from '../context';
import type { App } from '../http/app';
import type { Settings } from '../settings';
import type { Translate } from '../translator';
import { html } from './html';
import { PAGE_PATHS, sendSitePage } from './sitePage';

const SECTIONS = {
  terms: ['service', 'account', 'conduct', 'groups', 'purchases', 'videos', 'liability', 'changes'],
  privacy: [
    'device',
    'account',
    'scorecards',
    'groups',
    'reports',
    'purchases',
    'network',
    'videos',
    'ads',
    'grounds',
    'deletion',
    'rights',
  ],
  contact: ['help', 'abuse', 'ads', 'corrections'],
};

type DocumentName = keyof typeof SECTIONS;

/** Other companies' terms, which they require us to link. */
const OUTSIDE_LINKS: Record<string, string> = {
  'terms.videos': 'https://www.youtube.com/t/terms',
  'privacy.videos': 'https://policies.google.com/privacy',
  'privacy.ads': 'https://policies.google.com/technologies/partner-sites',
};

function section(t: Translate, key: string) {
  const link = OUTSIDE_LINKS[key];
  return html`<h2>${t(`pages:${key}.heading`)}</h2>
    <p>${t(`pages:${key}.text`)}</p>
    ${link && html`<p><a href="${link}">${t(`pages:${key}.link`)}</a></p>`}`;
}

function operatorCard(t: Translate, { name, address, email }: Settings['operator']) {
  return html`<address class="panel">
    <div class="quiet">${t('pages:runBy')}</div>
    <strong>${name}</strong>
    <div>${address}</div>
    <a href="mailto:${email}">${email}</a>
  </address>`;
}

export function addDocuments(app: App, { settings, translator }: ServerContext): void {
  for (const name of Object.keys(SECTIONS) as DocumentName[]) {
    app.get(PAGE_PATHS[name], (_request, reply) =>
      sendSitePage(reply, translator, name, t => {
        const sections = SECTIONS[name].map(key => section(t, `${name}.${key}`));
        return html`${operatorCard(t, settings.operator)}${sections}`;
      }),
    );
  }
}

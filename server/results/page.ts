import { html } from '../pages/html';
import type { Translate } from '../translator';
import { getFlagDataUri } from './flags';
import { PREVIEW_HEIGHT, PREVIEW_WIDTH } from './previewImage';
import type { PublicResult } from './publicResult';

const PREVIEW_ROW_COUNT = 3;

function renderRow({
  place,
  nationCode,
  nation,
  song,
  artist,
  mean,
}: PublicResult['rows'][number]) {
  const flagUri = getFlagDataUri(nationCode);
  return html`<li>
    <span class="figure place">${place}</span>
    ${flagUri && html`<img src="${flagUri}" alt="" />`}
    <span class="entry"><strong>${nation}</strong> <small>${song} · ${artist}</small></span>
    <span class="figure mean">${mean}</span>
  </li>`;
}

function formatDescription(t: Translate, { rows }: PublicResult): string {
  if (rows.length === 0) return t('results:emptyMessage');
  return rows
    .slice(0, PREVIEW_ROW_COUNT)
    .map(({ place, nation, mean }) => t('results:page.leader', { place, nation, mean }))
    .join(' · ');
}

/** `url` is the page's absolute address, which Open Graph tags require. */
export function buildResultPage(t: Translate, result: PublicResult, url: string) {
  const { groupTitle, showName, voterCount, rows } = result;
  const title = groupTitle ? `${groupTitle} · ${showName}` : showName;
  const voters = t('results:voters', { count: voterCount });
  const description = formatDescription(t, result);

  return {
    title: `${title} · ${t('navigation:appName')}`,
    head: html`<link rel="stylesheet" href="/pages/result.css" />
      <meta name="description" content="${description}" />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="${t('navigation:appName')}" />
      <meta property="og:url" content="${url}" />
      <meta property="og:title" content="${title}" />
      <meta property="og:description" content="${description}" />
      <meta property="og:image" content="${url}/preview.png" />
      <meta property="og:image:width" content="${PREVIEW_WIDTH}" />
      <meta property="og:image:height" content="${PREVIEW_HEIGHT}" />
      <meta property="og:image:alt" content="${t('results:page.podium')}" />
      <meta name="twitter:card" content="summary_large_image" />`,
    body: html`<h1>${groupTitle ?? showName}</h1>
      <p class="quiet">${groupTitle ? `${showName} · ${voters}` : voters}</p>
      ${
        rows.length === 0
          ? html`<p class="panel">${description}</p>`
          : html`<ol class="ranking">
              ${rows.map(renderRow)}
            </ol>`
      }
      <a class="app-link" href="/">${t('results:page.invitation')}</a>
      <p class="quiet disclaimer">${t('results:card.unofficial')}</p>`,
  };
}

export function buildNotFoundPage(t: Translate) {
  return {
    title: `${t('results:page.goneTitle')} · ${t('navigation:appName')}`,
    body: html`<h1>${t('results:page.goneTitle')}</h1>
      <p>${t('results:page.goneMessage')}</p>
      <p><a href="/">${t('results:page.invitation')}</a></p>`,
  };
}

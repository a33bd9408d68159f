import type { Translate } from '../translator';
import { html } from './html';

function problemLine(t: Translate, problem: string | undefined) {
  return (
    problem &&
    html`<p class="problem" role="alert">${t(`pages:deleteAccount.problems.${problem}`)}</p>`
  );
}

export function emailForm(t: Translate, email = '', problem?: string) {
  return html`<p>${t('pages:privacy.deletion.text')}</p>
    <form method="post" class="panel">
      <p>${t('pages:deleteAccount.intro')}</p>
      <label for="email">${t('pages:deleteAccount.email')}</label>
      <input id="email" name="email" type="email" autocomplete="email" required value="${email}" />
      ${problemLine(t, problem)}
      <button>${t('pages:deleteAccount.sendCode')}</button>
    </form>`;
}

export function codeForm(t: Translate, email: string, problem?: string) {
  return html`<form method="post" class="panel">
    <p>${t('pages:deleteAccount.codeSent', { email })}</p>
    <input name="email" type="hidden" value="${email}" />
    <label for="code">${t('pages:deleteAccount.code')}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
    ${problemLine(t, problem)}
    <button class="danger">${t('pages:deleteAccount.confirm')}</button>
  </form>`;
}

export function outcomeNotice(t: Translate, email: string, outcome: 'deleted' | 'noAccount') {
  return html`<p class="panel" role="status">${t(`pages:deleteAccount.${outcome}`, { email })}</p>`;
}

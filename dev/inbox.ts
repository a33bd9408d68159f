import type { App } from '../server/http/app';
import { html } from '../server/pages/html';
import { sendPage } from '../server/pages/page';
import type { Mailbox, ReceivedMail } from './mailbox';

export const INBOX_PATH = '/dev-inbox';
const MESSAGES_SHOWN = 50;

// Replaces the list only when it changed, so that a selected code stays selected.
const REFRESH_SCRIPT = `setInterval(async () => {
  const response = await fetch(location.href);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const [shown, fresh] = [document, page].map(root => root.querySelector('main'));
  if (fresh && !shown.isEqualNode(fresh)) shown.replaceWith(fresh);
}, 1000);`;

function messageCard({ to, subject, code, receivedAt }: ReceivedMail) {
  return html`<article class="panel" style="margin-bottom: 12px">
    <div>${to}</div>
    <div class="figure" style="font-size: 32px; color: var(--mine); user-select: all">${code}</div>
    <div class="quiet">${subject} · ${receivedAt.toLocaleTimeString()}</div>
  </article>`;
}

export function addInboxPage(app: App, mailbox: Mailbox): void {
  app.get(INBOX_PATH, (_request, reply) => {
    const cards = mailbox.messages.slice(0, MESSAGES_SHOWN).map(messageCard);
    return sendPage(reply, {
      language: 'en',
      title: 'Inbox',
      head: html`<script defer src="${INBOX_PATH}/refresh.js"></script>`,
      body: html`<h1>Inbox</h1>
        <p class="quiet">Sign in to the app with any address. Its code appears here.</p>
        ${cards}`,
    });
  });
  app.get(`${INBOX_PATH}/refresh.js`, (_request, reply) =>
    reply.type('text/javascript').send(REFRESH_SCRIPT),
  );
  app.get<{ Querystring: { to?: string } }>(`${INBOX_PATH}/messages`, ({ query: { to } }) =>
    mailbox.messages.filter(message => !to || message.to === to),
  );
}

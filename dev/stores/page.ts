import formbody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { html } from '../../server/pages/html';
import { sendPage } from '../../server/pages/page';
import type { Market } from './market';
import type { Order } from './orders';
import {
  phoneCookie,
  phoneSettingsSchema,
  readPhoneSettings,
  STORE_LABELS,
  STORES_PATH,
  type PhoneSettings,
} from './phoneSettings';

const STEPS = {
  approve: 'Approve',
  abandon: 'Abandon',
  refund: 'Refund',
  reverseRefund: 'Reverse the refund',
};

const FAULTS = [
  ['outage', "The stores' servers are down"],
  ['lostNotifications', 'Notifications get lost'],
] as const;

const STYLE = html`<style>
  .panel {
    margin-bottom: 12px;
  }
  .row {
    display: flex;
    justify-content: space-between;
    gap: 8px;
  }
  button {
    margin-top: 12px;
  }
  .settings button {
    background: var(--key);
    color: var(--text);
  }
  fieldset {
    margin: 0 0 8px;
    padding: 0;
    border: 0;
  }
  legend {
    padding: 0;
    font-weight: 600;
  }
  .choice {
    display: inline-flex;
    align-items: center;
    gap: 8px;
    margin-right: 16px;
    font-weight: 400;
  }
  .choice input {
    width: 20px;
    min-height: 44px;
    margin: 0;
    accent-color: var(--mine);
  }
</style>`;

interface Form {
  Body: Record<string, string | undefined>;
}

function stepsFor({ state, store }: Order): (keyof typeof STEPS)[] {
  if (state === 'pending') return ['approve', 'abandon'];
  if (state === 'paid') return ['refund'];
  return state === 'refunded' && store === 'apple' ? ['reverseRefund'] : [];
}

function orderCard(order: Order) {
  const delivery = order.finished ? 'finished by the app' : 'not finished by the app';
  return html`<form class="panel" method="post" action="${STORES_PATH}/order">
    <input type="hidden" name="id" value="${order.id}" />
    <div class="row">
      <strong>${STORE_LABELS[order.store]} · ${order.shopper}</strong>
      <span class="figure">${order.state}</span>
    </div>
    <div class="quiet">${new Date(order.placedAt).toLocaleString()} · ${delivery}</div>
    <div class="row">
      ${stepsFor(order).map(step => html`<button name="step" value="${step}">${STEPS[step]}</button>`)}
    </div>
  </form>`;
}

function choice(type: string, name: string, value: string, label: string, checked: boolean) {
  return html`<label class="choice">
    <input type="${type}" name="${name}" value="${value}" ${checked && 'checked'} />${label}
  </label>`;
}

function phoneForm(phone: PhoneSettings) {
  function choices(name: keyof PhoneSettings, legend: string, labels: Record<string, string>) {
    const radios = Object.entries(labels).map(([value, label]) =>
      choice('radio', name, value, label, phone[name] === value),
    );
    return html`<fieldset>
      <legend>${legend}</legend>
      ${radios}
    </fieldset>`;
  }

  return html`<form class="panel settings" method="post" action="${STORES_PATH}/phone">
    ${choices('store', 'Store', STORE_LABELS)}
    <label>Store account <input name="shopper" value="${phone.shopper}" required /></label>
    <p class="quiet">Give two browsers the same account to try Restore.</p>
    ${choices('consent', 'Ad consent', { given: 'Given', refused: 'Refused', ask: 'Ask at launch' })}
    ${choices('ads', 'Ad slot', { filled: 'Has an ad', empty: 'Empty' })}
    <button>Save this browser</button>
  </form>`;
}

/** The stores' back office. */
export function addPage(app: FastifyInstance, market: Market): void {
  const { orders, faults } = market;
  app.register(formbody);

  app.get('/', ({ headers }, reply) => {
    const cards = orders.all.toReversed().map(orderCard);
    return sendPage(reply, {
      language: 'en',
      title: 'Local stores',
      head: STYLE,
      body: html`<h1>Local stores</h1>
        <p class="quiet">What you buy in the app appears here. No money moves.</p>
        ${cards}
        <h2>This browser's phone</h2>
        ${phoneForm(readPhoneSettings(headers.cookie))}
        <h2>Faults</h2>
        <form class="panel settings" method="post" action="${STORES_PATH}/faults">
          ${FAULTS.map(([name, label]) => choice('checkbox', name, 'on', label, faults[name]))}
          <button>Save faults</button>
        </form>`,
    });
  });

  app.post<Form>('/order', async ({ body }, reply) => {
    const order = orders.find(body.id ?? '');
    const step = order && stepsFor(order).find(each => each === body.step);
    if (step) await market[step](order);
    return reply.redirect(STORES_PATH, 303);
  });

  app.post('/phone', ({ body }, reply) =>
    reply
      .header('set-cookie', phoneCookie(phoneSettingsSchema.parse(body)))
      .redirect(STORES_PATH, 303),
  );

  app.post<Form>('/faults', ({ body }, reply) => {
    for (const [name] of FAULTS) faults[name] = body[name] === 'on';
    return reply.redirect(STORES_PATH, 303);
  });
}

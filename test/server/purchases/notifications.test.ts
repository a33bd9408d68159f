import { describe, expect, test } from 'vitest';
import { createChain } from '../../../dev/stores/apple/chain';
import { hintOf, isUnlocked, STORES, useStores } from './support';

const world = useStores();

const post = async (store, body, headers) =>
  (await world.server.anonymous.request('POST', `/purchases/notifications/${store}`, body, headers))
    .status;
const postSigned = async (notification, chain = world.market.appStore.chain) =>
  post('apple', { signedPayload: await chain.sign(notification) });
const voiding = order => ({ voidedPurchaseNotification: { purchaseToken: order.token } });

describe('duplicate, stale, test or unknown notification: 200, no change', () => {
  test('apple: a purchase or a refund that arrives after what followed it', async () => {
    const { appStore } = world.market;
    const { user, order } = await world.owner('apple');
    const charge = await appStore.notificationOf('ONE_TIME_CHARGE', order);
    await world.market.refund(order);
    const refund = await appStore.notificationOf('REFUND', order);

    expect(await postSigned(charge)).toBe(200);
    expect(await isUnlocked(user)).toBe(false);

    await world.market.reverseRefund(order);
    expect([await postSigned(refund), await postSigned(refund)]).toEqual([200, 200]);
    expect(await isUnlocked(user)).toBe(true);
  });

  test.each(['TEST', 'REFUND_DECLINED', 'CONSUMPTION_REQUEST', 'NOT_INVENTED_YET'])(
    'apple: %s',
    async type => {
      const { order } = await world.owner('apple');
      const before = await world.rowsOf(order);
      expect(await world.market.appStore.notify(type, order)).toBe(200);
      expect(await world.rowsOf(order)).toEqual(before);
    },
  );

  test('google: a purchase that arrives after its refund', async () => {
    const { user, order } = await world.owner('google');
    await world.market.refund(order);
    const bought = {
      oneTimeProductNotification: { purchaseToken: order.token, notificationType: 1 },
    };

    expect(await world.market.play.push(bought)).toBe(200);
    expect(await isUnlocked(user)).toBe(false);
  });

  test.each([
    ['a test', () => ({ testNotification: { version: '1.0' } })],
    ['a subscription', order => ({ subscriptionNotification: { purchaseToken: order.token } })],
    ['an unknown token', () => ({ oneTimeProductNotification: { purchaseToken: 'unknown' } })],
    ["another app's refund", order => ({ ...voiding(order), packageName: 'app.other' })],
  ])('google: %s', async (_name, eventFor) => {
    const { order } = await world.owner('google');
    const before = await world.rowsOf(order);
    expect(await world.market.play.push(eventFor(order))).toBe(200);
    expect(await world.rowsOf(order)).toEqual(before);
  });

  test.each(STORES)('%s: a purchase of another product', async store => {
    const anna = await world.server.signIn();
    const { order } = await world.pay(store, {
      productId: 'other',
      accountHint: await hintOf(anna),
    });
    expect(await world.market.approve(order)).toBe(200);
    expect(await isUnlocked(anna)).toBe(false);
  });
});

describe('notification fails authentication: 4xx, no change', () => {
  const withData = data => refund => postSigned({ ...refund, data: { ...refund.data, ...data } });

  test.each([
    ['signed by another root', async refund => postSigned(refund, await createChain())],
    ['junk inside a good signature', withData({ signedTransactionInfo: 'junk' })],
    ['for another bundle', withData({ bundleId: 'app.other' })],
    ['for another app id', withData({ appAppleId: 1 })],
    ['not a signature at all', () => post('apple', { signedPayload: 'junk' })],
  ])('apple: %s', async (_name, send) => {
    const { user, order } = await world.owner('apple');
    expect(await send(await world.market.appStore.notificationOf('REFUND', order))).toBe(401);
    expect(await isUnlocked(user)).toBe(true);
  });

  test.each([
    ['another audience', { aud: 'elsewhere' }],
    ['no audience', { aud: undefined }],
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another sender', { email: 'stranger@example.com' }],
    ['an unverified sender', { email_verified: false }],
  ])('google: %s', async (_name, claims) => {
    const { user, order } = await world.owner('google');
    expect(await world.market.play.push(voiding(order), claims)).toBe(401);
    expect(await isUnlocked(user)).toBe(true);
  });

  test.each([{}, { authorization: 'Bearer a.b.c' }])('google: the headers %o', async headers => {
    const { user, order } = await world.owner('google');
    const data = btoa(JSON.stringify({ packageName: 'app.sofajury', ...voiding(order) }));
    expect(await post('google', { message: { data } }, headers)).toBe(401);
    expect(await isUnlocked(user)).toBe(true);
  });

  test('a body of the wrong shape', async () => {
    expect(await post('apple', { signed: true })).toBe(400);
  });

  test("but 503 if Google's keys were merely unreachable", async () => {
    const { order } = await world.owner('google');
    world.market.faults.outage = true;
    expect(await world.market.refund(order)).toBe(503);
  });
});

test.each(STORES)(
  'database down during a notification: 5xx, and the repeat counts (%s)',
  async store => {
    const { user, order } = await world.owner(store);

    await world.server.database.goDown();
    const status = await world.market.refund(order);
    await world.server.database.comeBack();
    expect(status).toBe(503);

    await expect.poll(() => world.market.refund(order)).toBe(200);
    expect(await isUnlocked(user)).toBe(false);
  },
);

test('an abandoned pending purchase is not a refund of the one before it', async () => {
  const { user } = await world.owner('google');
  const { order } = await world.pay('google', {
    state: 'pending',
    accountHint: await hintOf(user),
  });
  expect(await world.market.abandon(order)).toBe(200);
  expect(await isUnlocked(user)).toBe(true);
});

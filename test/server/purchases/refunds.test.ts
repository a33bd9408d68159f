import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { showId } from '../../../domain/catalogue/ids';
import { MINUTE_MS } from '../../../domain/time';
import { hintOf, isUnlocked, refusal, STORES, useStores, verify } from './support';

const world = useStores();

const createGroup = user =>
  user.post('/groups', {
    id: randomUUID(),
    showId: showId(2025, 'final'),
    displayName: 'Anna',
    title: null,
    hiddenBoard: false,
  });

describe.each(STORES)('%s', store => {
  test('refund or chargeback: open groups run on, and the limit applies to new ones', async () => {
    const { user, order } = await world.owner(store);
    const groups = [(await createGroup(user)).body.group, (await createGroup(user)).body.group];

    expect(await world.market.refund(order)).toBe(200);

    expect(await isUnlocked(user)).toBe(false);
    for (const { id } of groups)
      expect((await user.get(`/groups/${id}`)).body.group.state).toBe('open');
    expect(await createGroup(user)).toMatchObject(refusal(402, 'free_limit'));
  });

  test('an account with two purchases stays unlocked until both are refunded', async () => {
    const { user, order } = await world.owner(store);
    const other = await world.pay(STORES.find(each => each !== store));
    await verify(user, other.proof);

    await world.market.refund(order);
    expect(await isUnlocked(user)).toBe(true);
    await world.market.refund(other.order);
    expect(await isUnlocked(user)).toBe(false);
  });

  test('a refund racing a new purchase leaves the account unlocked', async () => {
    const { user, order } = await world.owner(store);
    const { proof } = await world.pay(store);
    await Promise.all([world.market.refund(order), verify(user, proof)]);
    expect(await isUnlocked(user)).toBe(true);
  });

  test('refund notice for an unseen purchase: stored as revoked', async () => {
    const { order } = await world.pay(store);
    expect(await world.market.refund(order)).toBe(200);
    expect(await world.rowsOf(order)).toMatchObject([{ revoked_at: expect.any(Date) }]);
  });

  test('old proof replayed after a refund: it stays revoked, for any account', async () => {
    const { order, proof } = await world.pay(store);
    await world.market.refund(order);

    for (const user of [await world.server.signIn(), await world.server.signIn()]) {
      expect((await verify(user, { ...proof, move: true })).body.state).toBe('revoked');
      expect(await isUnlocked(user)).toBe(false);
    }
    expect(order.acknowledged).toBe(false);
  });

  test('bought again: granted, and a late copy of the refund changes nothing', async () => {
    const { user, order } = await world.owner(store);
    await world.market.refund(order);

    await verify(user, (await world.pay(store)).proof);
    await world.market.refund(order);
    expect(await isUnlocked(user)).toBe(true);
  });
});

test('family access ended: the relative loses the unlock', async () => {
  const { user, order } = await world.owner('apple', { kind: 'family' });
  expect(await isUnlocked(user)).toBe(true);
  await world.market.refund(order);
  expect(await isUnlocked(user)).toBe(false);
});

test('a transaction saved before a refund unlocks nothing, even if the notification was lost', async () => {
  const anna = await world.server.signIn();
  const { order, proof } = await world.pay('apple');
  world.market.faults.lostNotifications = true;
  await world.market.refund(order);

  expect((await verify(anna, proof)).body.state).toBe('revoked');
  expect(await isUnlocked(anna)).toBe(false);
});

test('refund reversed: granted again', async () => {
  const { user, order } = await world.owner('apple');
  await world.market.refund(order);
  expect(await world.market.reverseRefund(order)).toBe(200);
  expect(await isUnlocked(user)).toBe(true);
});

describe('bought again under the same original id', () => {
  /** Refunds `order`, then notifies the server of a purchase by `buyer` that reuses its id. */
  async function refundAndRepurchase(order, buyer) {
    const { appStore } = world.market;
    await world.market.refund(order);
    world.server.clock.advance(MINUTE_MS);

    const { order: newOrder } = await world.pay('apple', { accountHint: await hintOf(buyer) });
    const notification = await appStore.notificationOf('ONE_TIME_CHARGE', newOrder);
    const transaction = { ...appStore.transactionOf(newOrder), originalTransactionId: order.id };
    notification.data.signedTransactionInfo = await appStore.chain.sign(transaction);
    const signedPayload = await appStore.chain.sign(notification);
    await world.server.anonymous.post('/purchases/notifications/apple', { signedPayload });
    return newOrder;
  }

  test('a repeat of the first refund does not revoke the new purchase', async () => {
    const { user, order } = await world.owner('apple');
    const newOrder = await refundAndRepurchase(order, user);
    expect(await world.market.appStore.notify('REFUND', order)).toBe(200);

    expect(await isUnlocked(user)).toBe(true);
    expect(await world.rowsOf(order)).toMatchObject([{ transaction_id: newOrder.id }]);
  });

  test('the account that paid is unlocked, and the refunded account is not', async () => {
    const { user: refundedUser, order } = await world.owner('apple');
    const buyer = await world.server.signIn();
    await refundAndRepurchase(order, buyer);

    expect(await isUnlocked(buyer)).toBe(true);
    expect(await isUnlocked(refundedUser)).toBe(false);
  });
});

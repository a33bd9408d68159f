import { describe, expect, test } from 'vitest';
import { hintOf, isUnlocked, refusal, STORES, useStores, verify } from './support';

const world = useStores();

describe.each(STORES)('%s', store => {
  test('purchase succeeds: the account is unlocked, and no other', async () => {
    const [anna, ben] = [await world.server.signIn(), await world.server.signIn()];
    const { order, proof } = await world.pay(store);

    expect((await verify(anna, proof)).body).toEqual({ state: 'active', owner: 'you' });

    expect([await isUnlocked(anna), await isUnlocked(ben)]).toEqual([true, false]);
    expect(await world.rowsOf(order)).toMatchObject([
      { user_id: anna.userId, is_test: false, revoked_at: null, acknowledge_at: null },
    ]);
    expect(order.acknowledged).toBe(store === 'google');
  });

  test('repeated proof, notification racing the app: one row and the same answer', async () => {
    const anna = await world.server.signIn();
    const { order, proof } = await world.pay(store, { accountHint: await hintOf(anna) });

    const [answers, statuses] = await Promise.all([
      Promise.all(Array.from({ length: 8 }, () => verify(anna, proof))),
      Promise.all(Array.from({ length: 3 }, () => world.market.approve(order))),
    ]);

    expect(answers.map(({ body }) => body)).toEqual(
      Array(8).fill({ state: 'active', owner: 'you' }),
    );
    expect(statuses).toEqual([200, 200, 200]);
    expect(await world.rowsOf(order)).toHaveLength(1);
  });

  test('Apple sandbox or Play tester in production: granted, and marked as a test', async () => {
    const { user, order } = await world.owner(store, { kind: 'test' });
    expect(await isUnlocked(user)).toBe(true);

    expect(await world.market.refund(order)).toBe(200);
    expect(await isUnlocked(user)).toBe(false);
    expect(await world.rowsOf(order)).toMatchObject([{ is_test: true }]);
  });

  test('bought signed out: verified with no session, and linked by the first account to show it', async () => {
    const { proof } = await world.pay(store);
    const { body } = await verify(world.server.anonymous, proof);
    expect(body).toEqual({ state: 'active', owner: 'nobody' });

    const anna = await world.server.signIn();
    expect((await verify(anna, proof)).body.owner).toBe('you');
    expect(await isUnlocked(anna)).toBe(true);
  });

  test('proof already linked to another account: it moves only when asked to', async () => {
    const { user: anna, proof } = await world.owner(store);
    const ben = await world.server.signIn();

    expect((await verify(ben, proof)).body).toEqual({ state: 'active', owner: 'another' });
    await verify(world.server.anonymous, { ...proof, move: true });
    expect([await isUnlocked(anna), await isUnlocked(ben)]).toEqual([true, false]);

    expect((await verify(ben, { ...proof, move: true })).body.owner).toBe('you');
    expect([await isUnlocked(anna), await isUnlocked(ben)]).toEqual([false, true]);
  });

  test.each([false, true])(
    'one proof from five accounts at once unlocks one (move: %s)',
    async move => {
      const users = await Promise.all(Array.from({ length: 5 }, () => world.server.signIn()));
      const { proof } = await world.pay(store);

      const answers = await Promise.all(users.map(user => verify(user, { ...proof, move })));

      expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(200));
      expect((await Promise.all(users.map(isUnlocked))).filter(Boolean)).toHaveLength(1);
    },
  );

  test('a notification unlocks the hinted account, and a repeat does not undo a move', async () => {
    const [anna, ben] = [await world.server.signIn(), await world.server.signIn()];
    const accountHint = await hintOf(anna);
    expect(accountHint).not.toBe(anna.userId);
    const { order, proof } = await world.pay(store, { accountHint });

    await world.market.approve(order);
    expect(await isUnlocked(anna)).toBe(true);

    await verify(ben, { ...proof, move: true });
    await world.market.approve(order);
    expect([await isUnlocked(anna), await isUnlocked(ben)]).toEqual([false, true]);
  });

  test('a hint that names no account is passed over', async () => {
    const { user } = await world.owner(store, { accountHint: 'not-a-uuid' });
    expect(await isUnlocked(user)).toBe(true);
  });

  test('account deleted: the row stays with nothing personal, and can be restored', async () => {
    const anna = await world.server.signIn();
    const accountHint = await hintOf(anna);
    const { order, proof } = await world.pay(store, { accountHint });
    await verify(anna, proof);

    expect((await anna.delete('/account')).status).toBe(204);
    const rows = await world.rowsOf(order);
    expect(rows).toMatchObject([{ user_id: null, revoked_at: null }]);
    expect(JSON.stringify(rows)).not.toContain(accountHint);

    const again = await world.server.signIn();
    await verify(again, proof);
    expect(await isUnlocked(again)).toBe(true);
  });

  test('a purchase outlives an account that is deleted while it is being moved', async () => {
    const { user: anna, proof } = await world.owner(store);
    const ben = await world.server.signIn();

    const answers = await Promise.all([
      anna.delete('/account'),
      verify(ben, { ...proof, move: true }),
    ]);

    expect(answers.map(({ status }) => status)).toEqual([204, 200]);
    expect(await isUnlocked(ben)).toBe(true);
  });
});

test('promo code: granted with no order id and no account hint', async () => {
  const first = await world.owner('google', { kind: 'promo' });
  const second = await world.owner('google', { kind: 'promo' });

  expect([await isUnlocked(first.user), await isUnlocked(second.user)]).toEqual([true, true]);
  expect(await world.rowsOf(first.order)).toMatchObject([{ transaction_id: null }]);
});

test('pending: no grant, no row and no acknowledgement', async () => {
  const anna = await world.server.signIn();
  const { order, proof } = await world.pay('google', { state: 'pending' });

  expect((await verify(anna, proof)).body.state).toBe('pending');
  expect(await world.market.play.notify(order)).toBe(200);

  expect(await isUnlocked(anna)).toBe(false);
  expect(await world.rowsOf(order)).toEqual([]);
  expect(order.acknowledged).toBe(false);
});

test('one network can show 120 proofs a minute', async () => {
  const anna = await world.server.signIn();
  const junk = { store: 'google', token: '..' };
  await Promise.all(Array.from({ length: 119 }, () => verify(anna, junk)));

  expect(await verify(anna, junk)).toMatchObject(refusal(422, 'purchase_invalid'));
  expect(await verify(anna, junk)).toMatchObject(refusal(429, 'rate_limited'));
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createChain } from '../../../dev/stores/apple/chain';
import { createAppleVerifier } from '../../../server/purchases/apple';
import { createGoogleVerifier } from '../../../server/purchases/google';
import { isUnlocked, refusal, STORES, useStores, verify } from './support';

const world = useStores();
const INVALID = refusal(422, 'purchase_invalid');
const UNAVAILABLE = refusal(503, 'purchases_unavailable');
const ERROR_LEVEL = 50;

const encode = part => Buffer.from(JSON.stringify(part)).toString('base64url');

function replaceVerifier(store, verifier) {
  const { stores } = world.server.context;
  const original = stores[store];
  stores[store] = verifier;
  onTestFinished(() => void (stores[store] = original));
}

/** Has Play give this answer to every look-up of a purchase. */
function playAnswers(body, status = 200) {
  const { play, transport } = world.market;
  const answering = (url, options) =>
    String(url).includes('/productsv2/')
      ? Response.json(body, { status })
      : transport(url, options);
  replaceVerifier('google', createGoogleVerifier(play.settings, answering, world.server.clock));
}

describe('bad signature, other app or product, Xcode or LocalTesting proof: refused', () => {
  const signed = change => claims => world.market.appStore.chain.sign({ ...claims, ...change });
  const unsigned = environment => claims =>
    `${encode({ alg: 'none' })}.${encode({ ...claims, environment })}.`;

  async function edited(claims) {
    const [header, , signature] = (await signed({ productId: 'cheap' })(claims)).split('.');
    return [header, encode(claims), signature].join('.');
  }

  test.each([
    ['another root with the same names', async claims => (await createChain()).sign(claims)],
    ['an edited payload', edited],
    ['another app', signed({ bundleId: 'app.other' })],
    ['another product', signed({ productId: 'app.sofajury.other' })],
    ['a consumable', signed({ type: 'Consumable' })],
    ['Xcode, signed', signed({ environment: 'Xcode' })],
    ['Xcode, unsigned', unsigned('Xcode')],
    ['LocalTesting, unsigned', unsigned('LocalTesting')],
    ['Production, unsigned', unsigned('Production')],
    ['a bare transaction id', claims => claims.transactionId],
  ])('apple: %s', async (_name, forge) => {
    const anna = await world.server.signIn();
    const { order } = await world.pay('apple');
    const token = await forge(world.market.appStore.transactionOf(order));

    expect(await verify(anna, { store: 'apple', token })).toMatchObject(INVALID);
    expect(await isUnlocked(anna)).toBe(false);
    expect(await world.rowsOf(order)).toEqual([]);
  });

  test.each(['never-issued', '..', 'a/../../voidedpurchases', 'a?b'])(
    'google: the token %s',
    async token => {
      expect(await verify(world.server.anonymous, { store: 'google', token })).toMatchObject(
        INVALID,
      );
    },
  );

  test('google: another product', async () => {
    const { user, order, proof } = await world.owner('google', { productId: 'app.sofajury.other' });
    expect(await verify(user, proof)).toMatchObject(INVALID);
    expect([await isUnlocked(user), order.acknowledged]).toEqual([false, false]);
  });

  test.each([
    ['no token', { store: 'apple' }],
    ['an unknown store', { store: 'amazon', token: 'a' }],
    ['an outsize token', { store: 'apple', token: 'a'.repeat(40_000) }],
  ])('%s is a bad request', async (_name, proof) => {
    expect(await verify(world.server.anonymous, proof)).toMatchObject(
      refusal(400, 'invalid_request'),
    );
  });
});

describe('store API down, OCSP down, or our credentials bad: 503 and an alert', () => {
  const cases = STORES.flatMap(store => [
    [store, 'outage'],
    [store, 'badCredentials'],
  ]);

  test.each(cases)('%s, %s: an unlock stays, and a new one follows later', async (store, fault) => {
    const owner = await world.owner(store);
    const buyer = await world.server.signIn();
    const { proof } = await world.pay(store);

    world.market.faults[fault] = true;
    const answers = await Promise.all([verify(owner.user, owner.proof), verify(buyer, proof)]);

    expect(answers).toMatchObject([UNAVAILABLE, UNAVAILABLE]);
    expect([await isUnlocked(owner.user), await isUnlocked(buyer)]).toEqual([true, false]);
    expect(world.logLines.map(line => JSON.parse(line))).toContainEqual(
      expect.objectContaining({
        level: ERROR_LEVEL,
        store,
        msg: 'a store cannot verify purchases',
      }),
    );
    expect(world.logLines.join()).not.toContain(proof.token);

    world.market.faults[fault] = false;
    await verify(buyer, proof);
    expect(await isUnlocked(buyer)).toBe(true);
  });

  test("the token exchange's 400 is not taken for a bad proof", async () => {
    const { play, transport, faults } = world.market;
    const { proof } = await world.pay('google');
    replaceVerifier('google', createGoogleVerifier(play.settings, transport, world.server.clock));
    faults.badCredentials = true;

    expect(await verify(world.server.anonymous, proof)).toMatchObject(UNAVAILABLE);
    expect(world.logLines.join()).toContain('Google answered 400');
  });

  test("Play's not knowing our package is not taken for a bad proof", async () => {
    const { proof } = await world.pay('google');
    playAnswers({ error: { code: 404, errors: [{ reason: 'applicationNotFound' }] } }, 404);
    expect(await verify(world.server.anonymous, proof)).toMatchObject(UNAVAILABLE);
  });

  test.each([
    ['is down', 503, ''],
    ['says "try later"', 200, '30030a0103'],
  ])('the OCSP responder %s', async (_name, status, answer) => {
    const responder = createServer((_request, response) =>
      response.writeHead(status, { connection: 'close' }).end(Buffer.from(answer, 'hex')),
    );
    await once(responder.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void responder.close());
    const { appStore, transport } = world.market;
    const { rootCertificate, sign } = await createChain(
      `http://127.0.0.1:${responder.address().port}`,
    );
    const connection = { rootCertificates: [rootCertificate], onlineChecks: true, transport };
    replaceVerifier('apple', createAppleVerifier(appStore.settings, connection));

    const { order } = await world.pay('apple');
    const token = await sign(appStore.transactionOf(order));
    const signedPayload = await sign(await appStore.notificationOf('REFUND', order));
    const { anonymous } = world.server;

    expect(await verify(anonymous, { store: 'apple', token })).toMatchObject(UNAVAILABLE);
    expect(await anonymous.post('/purchases/notifications/apple', { signedPayload })).toMatchObject(
      UNAVAILABLE,
    );
  });
});

test('unknown Google state: no grant, and an answer that means "try again"', async () => {
  const anna = await world.server.signIn();
  const { order, proof } = await world.pay('google');
  playAnswers({
    productLineItem: [{ productId: order.productId }],
    purchaseStateContext: { purchaseState: 'PURCHASE_STATE_UNSPECIFIED' },
  });

  expect(await verify(anna, proof)).toMatchObject(UNAVAILABLE);
  expect(world.logLines.join()).toContain('PURCHASE_STATE_UNSPECIFIED');
  expect([await isUnlocked(anna), order.acknowledged]).toEqual([false, false]);
});

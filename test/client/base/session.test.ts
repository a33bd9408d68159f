import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../support/server';
import { createApiClient } from '../../support/serverClient';
import { startSoloPhone } from '../../support/soloPhone';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function signedInPhone() {
  const phone = await startSoloPhone(server);
  await phone.signIn();
  await phone.score(randomUUID(), 'SE', 12);
  await phone.sync();
  const { token, profile } = phone.session();
  const tokenStatus = async () => (await createApiClient(server.url, token).get('/account')).status;
  const keysOfAccount = () =>
    [...phone.device.storage.values.keys()].filter(key => key.includes(profile.userId));
  return { phone, token, tokenStatus, keysOfAccount };
}

describe('the session', () => {
  it('outlives a restart with no connection, and its token is only in secure storage', async () => {
    const { phone, token } = await signedInPhone();
    phone.setOnline(false);
    await phone.restart();

    expect(phone.session().token).toBe(token);
    expect(JSON.stringify([...phone.device.storage.values])).not.toContain(token);
  });

  it('starts signed out when the keychain cannot be read', async () => {
    const { phone } = await signedInPhone();
    phone.device.secret.read = () => Promise.reject(new Error('Key invalidated'));
    await phone.restart();

    expect(phone.session()).toMatchObject({ token: null, profile: null });
    expect(phone.cards()).toEqual({});
  });

  it('keeps a new name that a fetch of the profile overlapped', async () => {
    const { phone } = await signedInPhone();
    const { session } = phone.services;
    const db = await server.pool.connect();
    await db.query('BEGIN');
    await db.query('SELECT FROM profiles FOR NO KEY UPDATE');

    const changed = session.changeProfile({ displayName: 'Anna' });
    await session.refreshProfile();
    await db.query('COMMIT');
    db.release();
    await changed;

    expect(phone.session().profile.displayName).toBe('Anna');
  });
});

describe('signing out', () => {
  it('revokes the token and leaves nothing of the account', async () => {
    const { phone, tokenStatus, keysOfAccount } = await signedInPhone();
    await phone.services.session.signOut();

    expect(await tokenStatus()).toBe(401);
    expect(await phone.device.secret.read()).toBeNull();
    expect(keysOfAccount()).toEqual([]);
  });

  it('works offline, and revokes the token on reconnecting', async () => {
    const { phone, tokenStatus } = await signedInPhone();
    phone.setOnline(false);
    await phone.services.session.signOut();
    await phone.restart();
    expect(phone.session().profile).toBeNull();
    expect(await tokenStatus()).toBe(200);

    phone.setOnline(true);
    await expect.poll(tokenStatus).toBe(401);
    await expect.poll(phone.device.secret.read).toBeNull();
  });

  it('is not undone by a slow keychain write from before it', async () => {
    const { phone } = await signedInPhone();
    const { secret } = phone.device;
    const { write } = secret;
    let finishWrite;
    secret.write = text => {
      secret.write = write;
      return new Promise(resolve => (finishWrite = resolve)).then(() => write(text));
    };
    const refreshed = phone.services.session.refreshProfile();
    await expect.poll(() => finishWrite).toBeDefined();

    const signedOut = phone.services.session.signOut();
    await expect.poll(() => phone.session().profile).toBeNull();
    finishWrite();
    await Promise.all([refreshed, signedOut]);

    expect(await secret.read()).toBeNull();
  });
});

describe('deleting the account', () => {
  it('clears the device, unsent edits included', async () => {
    const { phone, tokenStatus, keysOfAccount } = await signedInPhone();
    phone.services.outbox.stop();
    await phone.score(randomUUID(), 'NO', 3);

    expect((await phone.services.session.deleteAccount()).ok).toBe(true);
    expect(await tokenStatus()).toBe(401);
    expect(await phone.device.secret.read()).toBeNull();
    expect([phone.cards(), keysOfAccount()]).toEqual([{}, []]);
  });

  it('fails offline, and changes nothing', async () => {
    const { phone, token } = await signedInPhone();
    phone.setOnline(false);

    expect((await phone.services.session.deleteAccount()).failure.code).toBe('offline');
    expect(phone.session().token).toBe(token);
    expect(Object.keys(phone.cards())).toHaveLength(1);
  });

  it('is finished by a second try after a lost reply', async () => {
    const { phone, keysOfAccount } = await signedInPhone();
    phone.wifi.set('lostReplies');
    expect((await phone.services.session.deleteAccount()).ok).toBe(false);

    phone.wifi.set('good');
    expect((await phone.services.session.deleteAccount()).ok).toBe(true);
    expect([phone.session().profile, keysOfAccount()]).toEqual([null, []]);
  });

  it('is not claimed when the session has merely ended', async () => {
    const { phone, token } = await signedInPhone();
    await createApiClient(server.url, token).delete('/auth/session');

    expect((await phone.services.session.deleteAccount()).failure.code).toBe('unauthorized');
    expect(Object.keys(phone.cards())).toHaveLength(1);
  });
});

import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { profileSchema, type Profile, type ProfileChange } from '../../domain/account/schemas';
import type { Language } from '../../domain/languages';
import { accountApi } from '../api/account';
import { createAccountStorage } from '../api/accountStorage';
import { createBackend } from '../api/backend';
import type { Clock } from '../api/clock';
import { createEmitter } from '../api/emitter';
import { decode, type Storage } from '../api/storage';
import type { Device } from '../types/device';
import type { Failure, Result } from '../types/failure';

const storedSessionSchema = z.object({ token: z.string().nullable(), profile: profileSchema });

export interface SessionState {
  /** A profile with no token is an account that must sign in again. Its data and queue are kept. */
  token: string | null;
  profile: Profile | null;
  /** Why the server turned the last token down. */
  refusal: Failure | null;
}

const SIGNED_OUT: SessionState = { token: null, profile: null, refusal: null };

interface Parts {
  device: Device;
  storage: Storage;
  clock: Clock;
  onWriteFailure: () => void;
}

/** Who is signed in, with the two things that follow the account: its calls and its stored data. */
export async function createSession({ device, storage, clock, onWriteFailure }: Parts) {
  // A keychain that cannot be read, as after a restore to a new phone, means signing in again.
  const secret = await device.secret.read().catch(() => null);
  const stored = decode(secret, storedSessionSchema);
  const store = createStore<SessionState>(() => ({ ...SIGNED_OUT, ...stored }));
  const accountStorage = createAccountStorage(storage, stored?.profile.userId ?? null);
  const accountChanged = createEmitter();

  async function keep(state: Partial<SessionState>) {
    store.setState(state);
    const { token, profile } = store.getState();
    const written = profile
      ? device.secret.write(JSON.stringify({ token, profile }))
      : device.secret.clear();
    await written.catch(onWriteFailure);
  }

  async function changeAccount(next: SessionState, erase: ('cache' | 'outbox')[] = ['cache']) {
    if (next.profile?.userId !== userId()) accountChanged.emit();
    // Both take effect at once, so no write is ever sent with another account's token.
    await Promise.all([accountStorage.switchTo(next.profile?.userId ?? null, erase), keep(next)]);
  }

  function refused(refusal: Failure) {
    if (store.getState().token) void keep({ token: null, refusal });
  }

  const token = () => store.getState().token;
  const userId = () => store.getState().profile?.userId;
  const request = createBackend(device.serverUrl, { token, userId, refused }, clock);
  const api = accountApi(request);

  let profileCalls = 0;
  async function keepProfile(call: Promise<Result<Profile>>) {
    const thisCall = (profileCalls += 1);
    const result = await call;
    // A slow answer must not undo a later one.
    if (result.ok && thisCall === profileCalls) await keep({ profile: result.value });
    return result;
  }

  const session = {
    store,
    refused,
    onAccountChange: accountChanged.subscribe,
    requestCode: api.requestCode,
    refreshProfile: () => keepProfile(api.profile()),
    changeProfile: (change: ProfileChange) => keepProfile(api.changeProfile(change)),

    async verifyCode(email: string, code: string, language: Language) {
      const result = await api.verifyCode(email, code, language);
      if (result.ok) await changeAccount({ ...result.value, refusal: null });
      return result;
    },

    /** Works offline too. Unsent edits stay, unseen, until this account signs in again. */
    async signOut() {
      if (token()) await api.signOut();
      await changeAccount(SIGNED_OUT);
    },

    async deleteAccount() {
      const result = await api.deleteAccount();
      if (result.ok) await changeAccount(SIGNED_OUT, ['cache', 'outbox']);
      return result;
    },
  };

  return { session, request, accountStorage };
}

export type Session = Awaited<ReturnType<typeof createSession>>['session'];

import noop from 'lodash/noop';
import pick from 'lodash/pick';
import without from 'lodash/without';
import { createStore } from 'zustand/vanilla';
import type { Profile, ProfileChange } from '../../domain/account/schemas';
import type { Language } from '../../domain/languages';
import { accountApi } from '../api/account';
import { createAccountStorage } from '../api/accountStorage';
import { createBackend, needsSignIn } from '../api/backend';
import type { Clock } from '../api/clock';
import { createEmitter } from '../api/emitter';
import { openSessionSecret } from '../api/sessionSecret';
import type { Storage } from '../api/storage';
import type { Device } from '../types/device';
import type { Failure, Result } from '../types/failure';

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
  const secret = await openSessionSecret(device.secret, onWriteFailure);
  const store = createStore<SessionState>(() => ({
    ...pick(secret.get(), 'token', 'profile'),
    refusal: null,
  }));
  const token = () => store.getState().token;
  const userId = () => store.getState().profile?.userId;
  const accountStorage = createAccountStorage(storage, userId() ?? null);
  const accountChanged = createEmitter();
  const request = createBackend(device.serverUrl, { token, userId, refused }, clock);
  const api = accountApi(request);

  function updateState(state: Partial<SessionState>) {
    store.setState(state);
    return secret.update(pick(store.getState(), 'token', 'profile'));
  }

  async function changeAccount(next: SessionState, erase: ('cache' | 'outbox')[] = ['cache']) {
    if (next.profile?.userId !== userId()) accountChanged.emit();
    // Both take effect at once, so no write is ever sent with another account's token.
    const switching = accountStorage.switchTo(next.profile?.userId ?? null, erase);
    store.setState(next);
    await Promise.all([switching, secret.set(pick(next, 'token', 'profile'))]);
  }

  /** Adopts the account data and the session that another browser tab has stored. */
  async function reloadStoredState() {
    // The maps come first, or `changeAccount` would move stale signed-out values into the account.
    // If they cannot be read, the values in memory stay valid.
    await accountStorage.reloadMaps().catch(noop);
    const stored = await secret.reload();
    if (stored) await changeAccount({ ...pick(stored, 'token', 'profile'), refusal: null });
  }

  function refused(refusal: Failure) {
    if (token()) void updateState({ token: null, refusal });
  }

  async function revokeOldTokens() {
    for (const old of secret.get().unrevoked) {
      const result = await api.revoke(old);
      if (!result.ok && !needsSignIn(result.failure)) return;
      await secret.update({ unrevoked: without(secret.get().unrevoked, old) });
    }
  }

  let fetchesStarted = 0;
  let newestFetchKept = 0;
  let changesKept = 0;

  /** A slow answer must undo neither a later one nor a change made while it was on its way. */
  async function refreshProfile(): Promise<Result<Profile>> {
    const thisFetch = ++fetchesStarted;
    const changesBefore = changesKept;
    const result = await api.profile();
    if (!result.ok || thisFetch < newestFetchKept) return result;
    if (changesKept !== changesBefore) return refreshProfile();
    newestFetchKept = thisFetch;
    await updateState({ profile: result.value });
    return result;
  }

  async function changeProfile(change: ProfileChange) {
    const result = await api.changeProfile(change);
    const { profile } = store.getState();
    if (result.ok && profile) {
      changesKept++;
      await updateState({ profile: { ...profile, ...pick(result.value, Object.keys(change)) } });
    }
    return result;
  }

  async function verifyCode(email: string, code: string, language: Language) {
    const result = await api.verifyCode(email, code, language);
    if (!result.ok) return result;
    // Stored first: killed in between, the app would open signed out with its scorecards moved away.
    await secret.set(result.value);
    await changeAccount({ ...result.value, refusal: null });
    return result;
  }

  /** Works offline too. Unsent edits stay, unseen, until this account signs in again. */
  async function signOut() {
    const ending = token();
    if (ending) void secret.set({ unrevoked: [...secret.get().unrevoked, ending] });
    await changeAccount(SIGNED_OUT);
    await revokeOldTokens();
  }

  let perhapsDeletedId: string | undefined;

  async function deleteAccount(): Promise<Result> {
    const deletingId = userId();
    const result = await api.deleteAccount();
    if (!result.ok) {
      const { code } = result.failure;
      if (code === 'offline') perhapsDeletedId = deletingId;
      // After a lost reply, the next try finds the session gone with the account.
      if (code !== 'unauthorized' || !deletingId || perhapsDeletedId !== userId()) return result;
    }
    await changeAccount(SIGNED_OUT, ['cache', 'outbox']);
    return { ok: true, value: undefined };
  }

  const session = {
    store,
    refused,
    onAccountChange: accountChanged.subscribe,
    requestCode: api.requestCode,
    verifyCode,
    refreshProfile,
    changeProfile,
    signOut,
    revokeOldTokens,
    reloadStoredState,
    deleteAccount,
  };

  return { session, request, accountStorage };
}

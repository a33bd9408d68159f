import type { RefusalCode, RefusalDetails } from '../../domain/refusals';

/** Why something could not be done. `errors:<code>` is its message. */
export interface Failure extends RefusalDetails {
  /** `offline`: the server gave no answer. `storage`: the device could not save. */
  code: RefusalCode | 'offline' | 'storage';
}

export type Result<T = void> = { ok: true; value: T } | { ok: false; failure: Failure };

import { findOrCreateProfile } from '../server/account/profiles';
import { startSession } from '../server/auth/sessions';
import type { Queryable } from '../server/db/pool';

/** Creates a real account and session without the e-mail code, for tests and benchmarks. */
export async function signInDirectly(db: Queryable, email: string, now = new Date()) {
  const { userId } = await findOrCreateProfile(db, email, 'en', now);
  return { userId, token: await startSession(db, userId, now) };
}

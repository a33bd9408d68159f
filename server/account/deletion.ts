import type { Pool } from 'pg';
import { publish } from '../cluster/events';
import { transaction, type Queryable } from '../db/pool';
import type { Log } from '../log';

type AfterCommit = () => unknown;

/**
 * A feature's part in deleting an account. It runs in the transaction, while the profile is locked
 * and still there, and may return a function to run after the commit.
 */
type DeletionStep = (db: Queryable, userId: string) => Promise<AfterCommit | void>;

export interface AccountDeletion {
  addStep(step: DeletionStep): void;
  run(userId: string): Promise<void>;
}

export function createAccountDeletion(pool: Pool, log: Log): AccountDeletion {
  const steps: DeletionStep[] = [];

  async function deleteAccount(db: Queryable, userId: string): Promise<AfterCommit[]> {
    const profile = await db.query('SELECT FROM profiles WHERE user_id = $1 FOR UPDATE', [userId]);
    if (profile.rowCount === 0) return [];

    const followUps: AfterCommit[] = [];
    for (const step of steps) {
      const followUp = await step(db, userId);
      if (followUp) followUps.push(followUp);
    }
    await db.query('DELETE FROM profiles WHERE user_id = $1', [userId]);
    await publish(db, 'sessionsEnded', { userId });
    return followUps;
  }

  return {
    addStep(step) {
      steps.push(step);
    },
    async run(userId) {
      const followUps = await transaction(pool, db => deleteAccount(db, userId));
      for (const followUp of followUps) {
        try {
          await followUp();
        } catch (error) {
          // The account is gone, so the user must not be told that deleting it failed.
          log.error({ err: error }, 'a step after deleting an account failed');
        }
      }
    },
  };
}

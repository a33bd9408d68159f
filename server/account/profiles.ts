import type { Profile, ProfileChange } from '../../domain/account/schemas';
import type { Language } from '../../domain/languages';
import { Refusal } from '../../domain/refusals';
import type { Queryable } from '../db/pool';

interface ProfileRow extends Omit<Profile, 'createdAt'> {
  createdAt: Date;
  isBanned: boolean;
}

const COLUMNS = `user_id AS "userId", email, display_name AS "displayName", language, unlocked,
  created_at AS "createdAt", banned_at IS NOT NULL AS "isBanned"`;

function toProfile(row: ProfileRow | undefined): Profile {
  // Another device can delete the account after this request's session was checked.
  if (!row) throw new Refusal('unauthorized');
  const { isBanned, createdAt, ...profile } = row;
  if (isBanned) throw new Refusal('banned');
  return { ...profile, createdAt: createdAt.toISOString() };
}

export async function readProfile(db: Queryable, userId: string): Promise<Profile> {
  const { rows } = await db.query<ProfileRow>(
    `SELECT ${COLUMNS} FROM profiles WHERE user_id = $1`,
    [userId],
  );
  return toProfile(rows[0]);
}

export async function findProfile(db: Queryable, email: string): Promise<Profile | undefined> {
  const { rows } = await db.query<ProfileRow>(`SELECT ${COLUMNS} FROM profiles WHERE email = $1`, [
    email,
  ]);
  return rows[0] && toProfile(rows[0]);
}

/** An existing account keeps its language. */
export async function findOrCreateProfile(
  db: Queryable,
  email: string,
  language: Language,
  now: Date,
): Promise<Profile> {
  const { rows } = await db.query<ProfileRow>(
    `INSERT INTO profiles (email, language, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET language = profiles.language
     RETURNING ${COLUMNS}`,
    [email, language, now],
  );
  return toProfile(rows[0]);
}

export async function updateProfile(
  db: Queryable,
  userId: string,
  changes: ProfileChange,
): Promise<Profile> {
  const { rows } = await db.query<ProfileRow>(
    `UPDATE profiles
     SET display_name = coalesce($2, display_name), language = coalesce($3, language)
     WHERE user_id = $1 RETURNING ${COLUMNS}`,
    [userId, changes.displayName, changes.language],
  );
  return toProfile(rows[0]);
}

import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '../../domain/groups/code';
import { Refusal } from '../../domain/refusals';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/pool';
import { WRONG_CODES_PER_ACCOUNT, WRONG_CODES_PER_NETWORK } from './limits';
import { isObscene } from './wordFilter';

const randomCharacter = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));

/** A code that no group has. It is reserved until the transaction ends. */
export async function unusedCode(db: Queryable): Promise<string> {
  const code = Array.from({ length: CODE_LENGTH }, randomCharacter).join('');
  await db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [code]);
  const { rowCount } = await db.query('SELECT FROM groups WHERE code = $1', [code]);
  return rowCount === 0 && !isObscene(code) ? code : unusedCode(db);
}

/** The id of a code's group. Only wrong codes count towards the limits. */
export async function groupIdOfCode(
  { pool, limiter }: Pick<ServerContext, 'pool' | 'limiter'>,
  code: string,
  asker: { userId: string; network: string },
): Promise<string> {
  const limits = [
    [WRONG_CODES_PER_ACCOUNT, asker.userId],
    [WRONG_CODES_PER_NETWORK, asker.network],
  ] as const;
  let isWrong = false;
  try {
    await Promise.all(limits.map(([limit, key]) => limiter.take(limit, key)));
    const { rows } = await pool.query<{ id: string }>('SELECT id FROM groups WHERE code = $1', [
      code,
    ]);
    if (rows[0]) return rows[0].id;
    isWrong = true;
    throw new Refusal('group_unknown');
  } finally {
    if (!isWrong) await Promise.all(limits.map(([limit, key]) => limiter.giveBack(limit, key)));
  }
}

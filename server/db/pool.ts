import { Pool, TypeOverrides, types, type PoolClient } from 'pg';
import { SECOND_MS } from '../../domain/time';

/** A pool, or the client of a running transaction. */
export type Queryable = Pick<PoolClient, 'query'>;

export const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
export const QUERY_TIMEOUT_MS = 15 * SECOND_MS;

const columnTypes = new TypeOverrides();
// A date has no time zone, and pg would turn it into local midnight.
columnTypes.setTypeParser(types.builtins.DATE, String);
columnTypes.setTypeParser(types.builtins.INT8, Number);

export function createPool(databaseUrl: string, size = 2): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: size,
    types: columnTypes,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // A lost connection fails its query and leaves the pool. Unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

/** Commits what `work` did, or rolls it back if `work` throws. Inside, use `db`, never the pool. */
export async function transaction<Result>(
  pool: Pool,
  work: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** The row of a query that always gives one, such as an aggregate or `INSERT ... RETURNING`. */
export function onlyRow<Row>({ rows: [row] }: { rows: Row[] }): Row {
  if (row === undefined) throw new Error('The query returned no row');
  return row;
}

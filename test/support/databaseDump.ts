import type { Pool } from 'pg';

/** Every row of every table as text, to show that something is stored nowhere or that nothing changed. */
export async function dumpDatabase(pool: Pool, except: string[] = []) {
  const tables = await pool.query(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> ALL($1) ORDER BY tablename`,
    [except],
  );
  const lines = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(`SELECT t::text AS line FROM "${tablename}" t ORDER BY 1`);
    lines.push(...rows.map(row => `${tablename} ${row.line}`));
  }
  return lines.join('\n');
}

import type { Pool } from 'pg';

export async function importPack(
  _pool: Pool,
  _folder: string,
  _options: { mediaDir: string },
): Promise<void> {}

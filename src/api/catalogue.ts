import {
  applyChanges,
  changesSchema,
  snapshotSchema,
  type Snapshot,
} from '../../domain/catalogue/sync';
import { SECOND_MS } from '../../domain/time';
import type { Result } from '../types/failure';
import type { Backend } from './backend';

/** Long enough for the whole catalogue over a crowded Wi-Fi. */
const DOWNLOAD_TIMEOUT_MS = 30 * SECOND_MS;

const DOWNLOAD = { method: 'GET', anonymous: true, timeoutMs: DOWNLOAD_TIMEOUT_MS } as const;

async function fetchSnapshot(request: Backend): Promise<Result<Snapshot>> {
  const result = await request({ ...DOWNLOAD, path: '/catalogue', answer: snapshotSchema });
  const awaitsFirstImport = result.ok && result.value.tables.contests.length === 0;
  return awaitsFirstImport ? { ok: false, failure: { code: 'unavailable' } } : result;
}

/** The server's catalogue. If nothing has changed, that is the very object passed in. */
export async function fetchCatalogue(
  request: Backend,
  held: Snapshot | null,
): Promise<Result<Snapshot>> {
  if (!held) return fetchSnapshot(request);

  const result = await request({
    ...DOWNLOAD,
    path: '/catalogue/changes',
    query: { since: held.changedAt },
    answer: changesSchema,
  });
  if (!result.ok) return result;

  const changes = result.value;
  // The server never had the version held here: its database is another one, or was restored.
  if (changes.from !== held.changedAt) return fetchSnapshot(request);
  const isUnchanged = changes.changedAt === held.changedAt;
  return { ok: true, value: isUnchanged ? held : applyChanges(held, changes) };
}

import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openGroup } from '../server/groups/support';
import { createTestDatabase, runFolder } from '../support/database';
import { cardBody } from '../support/scorecards';
import { startTestServer } from '../support/server';
import { createApiClient } from '../support/serverClient';
import { findPhotoUrl, writePhotoPack } from './photos';

/** Runs the shell block of docs/deployment.md that starts with `command`. */
function runDocumentedScript(command: string, environment: object) {
  const blockPrefix = 'sh\n';
  const blocks = readFileSync('docs/deployment.md', 'utf8').split('```');
  const script = blocks
    .find(block => block.startsWith(blockPrefix + command))
    .slice(blockPrefix.length);
  return promisify(execFile)('sh', ['-ec', script], {
    cwd: runFolder(),
    env: { ...process.env, ...environment },
  });
}

describe('a server restored from the backup of a running server', () => {
  let sourceServer;
  let restoredServer;
  let group;

  beforeAll(async () => {
    sourceServer = await startTestServer();
    await sourceServer.importPack(await writePhotoPack());
    group = await openGroup(sourceServer);
    await group.score(group.host, 'SE', 12);
    await runDocumentedScript('pg_dump', {
      DATABASE_URL: sourceServer.database.url,
      MEDIA_DIR: sourceServer.mediaDir,
    });

    const database = await createTestDatabase('nothing');
    const environment = {
      DATABASE_URL: database.url,
      MEDIA_DIR: join(runFolder(), 'restored-media'),
    };
    await runDocumentedScript('pg_restore', environment);
    restoredServer = await startTestServer({ database, environment });
  });

  afterAll(async () => {
    await restoredServer?.close();
    await sourceServer?.close();
  });

  const createHostClient = () => createApiClient(restoredServer.url, group.host.token);

  test("returns a group's scores to an existing session", async () => {
    const { ballots } = await group.seenBy(createHostClient());
    expect(ballots).toMatchObject({ 1: { SE: 12 } });
  });

  test('accepts a new score', async () => {
    expect((await group.score(createHostClient(), 'NO', 7)).status).toBe(200);
  });

  test('syncs a new scorecard to a device whose cursor is newer than the backup', async () => {
    await group.host.put(`/scorecards/${randomUUID()}`, cardBody());
    const { revision } = (await group.host.get('/scorecards')).body;
    expect(revision).toBeGreaterThan(0);
    const host = createHostClient();
    const scorecardId = randomUUID();

    await host.put(`/scorecards/${scorecardId}`, cardBody());

    const { scorecards } = (await host.get(`/scorecards?since=${revision}`)).body;
    expect(scorecards).toMatchObject([{ id: scorecardId }]);
  });

  test('serves the photos', async () => {
    const response = await fetch(await findPhotoUrl(restoredServer.url));
    expect(response.headers.get('content-type')).toBe('image/webp');
  });
});

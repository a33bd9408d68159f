import { randomUUID } from 'node:crypto';
import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { signIn } from '../../dev/login';
import { startStack, type StackOptions } from '../../dev/stack';
import { importPack } from '../../scripts/import/importPack';
import { createTestDatabase, runFolder, type Contents, type TestDatabase } from './database';
import { createApiClient } from './serverClient';
import { createTestClock } from './serverClock';

export interface TestServerOptions extends Pick<
  StackOptions,
  'environment' | 'stores' | 'webDir' | 'logStream'
> {
  contents?: Contents;
  /** Another server's database, to act as a second process. It is not dropped on closing. */
  database?: TestDatabase;
}

export const uniqueEmail = () => `fan-${randomUUID()}@example.com`;

/** The dev stack on a free port and a throwaway database, with a clock that a test can move. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = options.database ?? (await createTestDatabase(options.contents));
  const mediaDir = await mkdtemp(join(runFolder(), 'media-'));
  const clock = createTestClock();
  const stack = await startStack({
    ...options,
    databaseUrl: database.url,
    mediaDir,
    clock,
    environment: { DATABASE_POOL_SIZE: '4', LOG_LEVEL: 'error', ...options.environment },
  });
  const closeStack = stack.close;

  // Assigned rather than spread, so that the stack's getters follow a restart.
  return Object.assign(stack, {
    database,
    mediaDir,
    clock,
    /** A caller who is not signed in. */
    anonymous: createApiClient(stack.url),
    /** A new account or, with a known address, another device of that account. */
    async signIn(email = uniqueEmail()) {
      const { token, profile } = await signIn(stack.url, email);
      return {
        ...createApiClient(stack.url, token),
        token,
        profile,
        email,
        userId: profile.userId,
      };
    },
    importPack: (folder: string) => importPack(stack.pool, folder, { mediaDir }),
    async close() {
      await closeStack();
      if (!options.database) await database.drop();
    },
  });
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

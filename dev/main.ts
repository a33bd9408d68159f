import { existsSync, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import * as z from 'zod';
import { readEnvironment, runCommand } from '../server/environment';
import { stopOnSignal } from '../server/lifecycle';
import { commaSeparated, portSchema, storageSchema } from '../server/settings';
import { startAppServer } from './appServer';
import { createDatabaseIfMissing, fillDatabase } from './database';
import { INBOX_PATH } from './inbox';
import { startStack } from './stack';
import { STORES_PATH } from './stores/phoneSettings';

const DEFAULT_PACKS = ['../shared/packs/media'].filter(existsSync);

const packsSchema = commaSeparated
  .transform(paths => paths.filter(path => path !== 'none'))
  .pipe(
    z.array(
      z.string().refine(existsSync, { error: issue => `no directory ${String(issue.input)}` }),
    ),
  );

const devSchema = storageSchema.extend({
  HOST: z.enum(['127.0.0.1', '0.0.0.0']).default('127.0.0.1'),
  PORT: portSchema.default(3000),
  LOG_LEVEL: z.string().default('warn'),
  DEV_APP_PORT: portSchema.default(5173),
  DEV_PACKS: packsSchema.default(DEFAULT_PACKS),
});

await runCommand(async () => {
  const { DATABASE_URL, MEDIA_DIR, HOST, PORT, LOG_LEVEL, DEV_APP_PORT, DEV_PACKS } =
    readEnvironment(devSchema, process.env);
  const appUrl = `http://localhost:${DEV_APP_PORT}`;

  await createDatabaseIfMissing(DATABASE_URL);
  await fillDatabase(DATABASE_URL, MEDIA_DIR, DEV_PACKS);

  const stateDir = resolve('.dev');
  mkdirSync(stateDir, { recursive: true });
  const stack = await startStack({
    databaseUrl: DATABASE_URL,
    mediaDir: MEDIA_DIR,
    port: PORT,
    stateDir,
    environment: { HOST, LOG_LEVEL, PUBLIC_URL: appUrl },
  });
  const appServer = await startAppServer(DEV_APP_PORT, stack);
  stopOnSignal(() => Promise.all([appServer.close(), stack.close()]));

  console.log(`
Sofa Jury is running. Ctrl-C stops it.

  App      ${appUrl}
  Inbox    ${appUrl}${INBOX_PATH}    sign-in codes arrive here
  Stores   ${appUrl}${STORES_PATH}   approve or refund a test purchase
  Server   ${stack.url}
  SMTP     ${stack.mailbox.smtpUrl}

Sign in with any e-mail address. For a second player, open the app in a private window.
`);
});

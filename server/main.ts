import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { systemClock } from './clock';
import { migrate } from './db/migrate';
import { runCommand } from './environment';
import { openServer, stopOnSignal } from './lifecycle';
import { storesFromEnvironment } from './purchases/stores';
import { settingsFromEnvironment } from './settings';

const BUILD_DIR = fileURLToPath(new URL('../dist/web', import.meta.url));

await runCommand(async () => {
  const settings = settingsFromEnvironment(process.env);
  const stores = storesFromEnvironment(process.env);
  const webDir = existsSync(join(BUILD_DIR, 'index.html')) ? BUILD_DIR : undefined;

  const migrations = await migrate(settings.databaseUrl);
  const server = await openServer({ settings, stores, clock: systemClock, webDir });
  if (migrations.length > 0) server.app.log.info({ migrations }, 'migrated');
  if (!webDir) server.app.log.warn('the browser app is missing: run "npm run build" and restart');
  await server.listen();
  stopOnSignal(server.stop);
});

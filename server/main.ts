import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { systemClock } from './clock';
import { migrate } from './db/migrate';
import { runCommand, SetupError } from './environment';
import { openServer, stopOnSignal } from './lifecycle';
import { storesFromEnvironment } from './purchases/stores';
import { settingsFromEnvironment } from './settings';

const webDir = fileURLToPath(new URL('../dist/web', import.meta.url));

await runCommand(async () => {
  const settings = settingsFromEnvironment(process.env);
  const stores = storesFromEnvironment(process.env);
  if (!existsSync(join(webDir, 'index.html'))) {
    throw new SetupError('The browser app is not built. Run "npm run build" first.');
  }

  const migrations = await migrate(settings.databaseUrl);
  const server = await openServer({ settings, stores, clock: systemClock, webDir });
  if (migrations.length > 0) server.app.log.info({ migrations }, 'migrated');
  await server.listen();
  stopOnSignal(server.stop);
});

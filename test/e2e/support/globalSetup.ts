import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';
import { beginTestRun, runFolder } from '../../support/database';

export default async function buildDevEntry() {
  const endTestRun = await beginTestRun();
  try {
    await build({
      configFile: fileURLToPath(new URL('../../../dev/app/vite.config.ts', import.meta.url)),
      logLevel: 'error',
      build: { outDir: join(runFolder(), 'web'), reportCompressedSize: false },
    });
  } catch (error) {
    await endTestRun();
    throw error;
  }
  return endTestRun;
}

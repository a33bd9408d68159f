import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { delimiter, join, relative } from 'node:path';
import { promisify } from 'node:util';
import omit from 'lodash/omit';
import type { Environment } from '../../server/environment';
import { runFolder } from '../support/database';

const DEVELOPMENT_PATHS = ['dev', 'test', 'bench', 'android', 'ios'];
const UNTRACKED_PATHS = [
  '.git',
  '.env',
  '.dev',
  'node_modules',
  'dist',
  'media',
  'packs',
  'test-results',
];
const EXCLUDED_PATHS = [...DEVELOPMENT_PATHS, ...UNTRACKED_PATHS];

/** Returns `process.env` without the variables that refer to the checkout or the test run. */
function getIsolatedEnvironment() {
  const searchPath = process.env.PATH.split(delimiter).filter(
    directory => !directory.includes('node_modules'),
  );
  return {
    ...omit(process.env, 'DATABASE_URL', 'NODE_ENV', 'NODE_PATH'),
    PATH: searchPath.join(delimiter),
  };
}

/** Installs a copy of the project outside the checkout, by the steps in docs/deployment.md. */
export async function installRelease() {
  const directory = join(runFolder(), 'release');
  await cp('.', directory, {
    recursive: true,
    filter: path => !EXCLUDED_PATHS.includes(relative('.', path)),
  });

  /** Resolves to `{ stdout, stderr }`, and rejects if npm's exit code is not 0. */
  function runNpm(args: string[], environment: Environment = {}) {
    const env = { ...getIsolatedEnvironment(), ...environment };
    return promisify(execFile)('npm', args, { cwd: directory, env });
  }

  await runNpm(['ci', '--prefer-offline', '--no-audit']);
  await runNpm(['run', 'build']);
  await runNpm(['prune', '--omit=dev', '--no-audit']);
  return { directory, runNpm };
}

import { execFileSync, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { freePort } from '../../dev/freePort';
import type { Environment } from '../../server/environment';
import { runFolder } from './database';

/** Spawns `command` and resolves once its output contains `readyText`. The caller stops it. */
async function startProcess(
  command: string,
  args: string[],
  readyText: string,
  options: SpawnOptions = {},
) {
  let child: ChildProcess;
  let closed: Promise<unknown>;
  let output = '';

  function start() {
    output = '';
    child = spawn(command, args, options);
    closed = once(child, 'close');
    return new Promise<void>((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', chunk => {
          output += chunk;
          if (output.includes(readyText)) resolve();
        });
      }
      closed.then(
        () => reject(new Error(`${command} exited before printing "${readyText}":\n${output}`)),
        reject,
      );
    });
  }

  await start();
  return {
    /** Spawns the stopped process again with the same arguments. */
    start,
    /** Resolves to the exit code, or to null if `signal` terminated the process. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Stdout and stderr since the last start. */
    getOutput: () => output,
  };
}

/** Runs the production entry point as a child process. */
export function startServerProcess(environment: Environment, cwd?: string) {
  return startProcess(process.execPath, ['--import', 'tsx', 'server/main.ts'], 'Server listening', {
    cwd,
    // "Server listening" is logged at level info.
    env: { PATH: process.env.PATH, ...environment, LOG_LEVEL: 'info' },
  });
}

/** Starts a Redis server without persistence on a free port. */
export async function startRedis() {
  const port = await freePort();
  const args = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  const redis = await startProcess('redis-server', args, 'Ready to accept', { cwd: runFolder() });
  return { ...redis, url: `redis://127.0.0.1:${port}` };
}

/** Debian installs `initdb` and `postgres` outside PATH. */
function getPostgresSearchPath() {
  const installDirectory = '/usr/lib/postgresql';
  const versions = existsSync(installDirectory) ? readdirSync(installDirectory) : [];
  const binDirectories = versions.map(version => join(installDirectory, version, 'bin'));
  return [process.env.PATH, ...binDirectories].join(delimiter);
}

/** PostgreSQL does not run as root, so root runs it as `nobody`. */
function getPostgresUser() {
  if (process.getuid() !== 0) return undefined;
  const readId = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** Creates and starts a PostgreSQL cluster on a free port, for tests that stop the database. */
export async function startPostgres() {
  const dataDirectory = await mkdtemp(join(runFolder(), 'postgres-'));
  const user = getPostgresUser();
  if (user) await chown(dataDirectory, user.uid, user.gid);
  const options = {
    ...user,
    cwd: dataDirectory,
    env: { PATH: getPostgresSearchPath(), PGDATA: dataDirectory, LC_ALL: 'C' },
  };
  execFileSync('initdb', ['-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'], options);

  const port = await freePort();
  const args = ['-h', '127.0.0.1', '-p', String(port), '-c', 'unix_socket_directories='];
  const postgres = await startProcess('postgres', args, 'ready to accept connections', options);
  return { ...postgres, url: `postgres://postgres@127.0.0.1:${port}/postgres` };
}

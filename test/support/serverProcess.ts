import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { freePort } from '../../dev/freePort';
import type { Environment } from '../../server/environment';
import { runFolder } from './database';

/** Starts a program and waits until it prints that it is ready. */
export async function startProcess(
  command: string,
  args: string[],
  ready: string,
  options: SpawnOptions = {},
) {
  const child = spawn(command, args, options);
  const closed = once(child, 'close');
  let output = '';

  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk;
        if (output.includes(ready)) resolve();
      });
    }
    closed.then(() => reject(new Error(`${command} ended early:\n${output}`)), reject);
  });

  return {
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [code] = await closed;
      return code;
    },
  };
}

/** The production entry as a process of its own. */
export function startServerProcess(environment: Environment, cwd?: string) {
  return startProcess(process.execPath, ['--import', 'tsx', 'server/main.ts'], 'Server listening', {
    cwd,
    env: { PATH: process.env.PATH, ...environment },
  });
}

/** A Redis that keeps nothing, and can be stopped and started again at the same address. */
export async function startRedis() {
  const port = await freePort();
  const args = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  const launch = () => startProcess('redis-server', args, 'Ready to accept', { cwd: runFolder() });
  let redis = await launch();
  return {
    url: `redis://127.0.0.1:${port}`,
    stop: () => redis.stop('SIGKILL'),
    async startAgain() {
      redis = await launch();
    },
  };
}

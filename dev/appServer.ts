import type { IncomingMessage } from 'node:http';
import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';
import { SetupError } from '../server/environment';
import type { Stack } from './stack';

/** Serves the dev entry with hot reloading, and passes on whatever the server has a route for. */
export async function startAppServer(port: number, stack: Stack) {
  function keepUnlessRouted({ method = 'GET', url = '/' }: IncomingMessage) {
    return stack.app.findRoute({ method, url }) ? undefined : url;
  }

  const vite = await createServer({
    configFile: fileURLToPath(new URL('app/vite.config.ts', import.meta.url)),
    clearScreen: false,
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: {
        '/socket.io': { target: stack.url, ws: true },
        '/api/': { target: stack.url },
        '/': { target: stack.url, bypass: keepUnlessRouted },
      },
    },
  });
  return vite.listen().catch((error: Error) => {
    throw new SetupError(
      `The app cannot start (${error.message}).\nStop what is using that port, or set DEV_APP_PORT.`,
    );
  });
}

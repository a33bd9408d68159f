import type { Feature, ServerContext } from '../context';

export function healthFeature({ pool }: ServerContext): Feature {
  return {
    root(app) {
      app.addHook('onRequest', async (_request, reply) => {
        reply.header('cache-control', 'no-store');
      });

      // Liveness. The app also asks here to learn whether it is online.
      app.get('/health', () => ({ status: 'ok' }));

      // Readiness. Redis is left out, because a process serves on without it.
      app.get('/health/ready', async () => {
        await pool.query('SELECT 1');
        return { status: 'ok' };
      });
    },
  };
}

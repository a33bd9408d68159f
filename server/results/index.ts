import * as z from 'zod';
import { buildResultUrl } from '../../domain/results/link';
import { MINUTE_MS } from '../../domain/time';
import { Refusal } from '../../domain/refusals';
import type { Feature, ServerContext } from '../context';
import { pageLanguage, sendPage } from '../pages/page';
import { buildNotFoundPage, buildResultPage } from './page';
import { renderPreviewImage } from './previewImage';
import { loadPublicResult } from './publicResult';

const schema = { params: z.object({ token: z.string() }) };

/** Per network address. Rendering a PNG costs far more CPU than other requests. */
const IMAGE_RATE_LIMIT = { max: 120, timeWindow: MINUTE_MS };

/** Serves a closed group's ranking to anyone who has its result token. */
export function resultsFeature(context: ServerContext): Feature {
  return {
    root(app) {
      app.addHook('onRequest', async (_request, reply) => {
        // No caching, so that revoking a token takes effect immediately.
        reply.headers({ 'x-robots-tag': 'noindex', 'cache-control': 'no-store' });
      });

      app.get('/results/:token', { schema }, async (request, reply) => {
        const { token } = request.params;
        const language = pageLanguage(request);
        const t = context.translator(language);
        const result = await loadPublicResult(context, token, language);
        if (!result) return sendPage(reply.code(404), { language, ...buildNotFoundPage(t) });

        const url = buildResultUrl(context.settings.publicUrl, token);
        return sendPage(reply, { language, ...buildResultPage(t, result, url) });
      });

      app.get(
        '/results/:token/preview.png',
        { schema, config: { rateLimit: IMAGE_RATE_LIMIT } },
        async (request, reply) => {
          const result = await loadPublicResult(context, request.params.token, 'en');
          if (!result) throw new Refusal('not_found');
          const image = await renderPreviewImage(result.rows.map(row => row.nationCode));
          return reply.type('image/png').send(image);
        },
      );
    },
  };
}

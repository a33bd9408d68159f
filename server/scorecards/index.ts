import * as z from 'zod';
import {
  scorecardContentSchema,
  scorecardIdSchema,
  scorecardSchema,
} from '../../domain/scorecards/schemas';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import type { Limit } from '../cluster/limiter';
import type { Feature, ServerContext } from '../context';
import { readChanges } from './read';
import { deleteScorecard, saveScorecard } from './write';

/** Room for a sign-in that brings a thousand scorecards along. */
const SAVES: Limit = { name: 'scorecard-saves', max: 1200, windowMs: MINUTE_MS };
/** Each deletion leaves a row behind. */
const DELETIONS: Limit = { name: 'scorecard-deletions', max: 5000, windowMs: DAY_MS };
/** Room for a full note of the longest emoji on every song of the longest show. */
const LARGEST_CARD_BYTES = 384 * 1024;

const params = z.object({ id: scorecardIdSchema });
const querystring = z.object({ since: z.coerce.number().int().min(0).default(0) });

export function scorecardsFeature({ pool, clock, sessions, limiter }: ServerContext): Feature {
  return {
    api(app) {
      // No response schema: the query selects each field, and revalidating every score is slow.
      app.get('/scorecards', { schema: { querystring } }, async request => {
        const { userId } = await sessions.require(request);
        return readChanges(pool, userId, request.query.since);
      });

      app.put(
        '/scorecards/:id',
        {
          bodyLimit: LARGEST_CARD_BYTES,
          schema: { params, body: scorecardContentSchema, response: { 200: scorecardSchema } },
        },
        async request => {
          const { userId } = await sessions.require(request);
          await limiter.take(SAVES, userId);
          return saveScorecard(pool, userId, { ...request.body, ...request.params }, clock.now());
        },
      );

      app.delete('/scorecards/:id', { schema: { params } }, async (request, reply) => {
        const { userId } = await sessions.require(request);
        await limiter.take(DELETIONS, userId);
        await deleteScorecard(pool, userId, request.params.id);
        return reply.status(204).send();
      });
    },
  };
}

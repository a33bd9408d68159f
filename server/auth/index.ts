import {
  codeRequestSchema,
  codeSentSchema,
  signedInSchema,
  verifyRequestSchema,
} from '../../domain/account/schemas';
import { HOUR_MS, SECOND_MS } from '../../domain/time';
import { findOrCreateProfile } from '../account/profiles';
import type { Feature, ServerContext } from '../context';
import { networkOf } from '../http/network';
import { deleteOldCodes } from './codes';
import { RESEND_AFTER_MS } from './mailboxLimits';
import { checkCode, sendCode } from './mailboxProof';
import { deleteExpiredSessions, endSession, startSession } from './sessions';

export function authFeature(context: ServerContext): Feature {
  const { pool, clock, sessions, jobs } = context;

  jobs.every('delete-expired-sign-ins', HOUR_MS, async () => {
    await deleteOldCodes(pool, clock.now());
    await deleteExpiredSessions(pool, clock.now());
  });

  return {
    api(app) {
      app.post(
        '/auth/code',
        { schema: { body: codeRequestSchema, response: { 200: codeSentSchema } } },
        async request => {
          await sendCode(context, networkOf(request), { ...request.body, purpose: 'signIn' });
          return { resendAfterSeconds: RESEND_AFTER_MS / SECOND_MS };
        },
      );

      app.post(
        '/auth/verify',
        { schema: { body: verifyRequestSchema, response: { 200: signedInSchema } } },
        request => {
          const { email, code, language } = request.body;
          const attempt = { email, code, purpose: 'signIn' } as const;
          return checkCode(context, networkOf(request), attempt, async db => {
            const profile = await findOrCreateProfile(db, email, language, clock.now());
            return { token: await startSession(db, profile.userId, clock.now()), profile };
          });
        },
      );

      app.delete('/auth/session', async (request, reply) => {
        await endSession(pool, await sessions.require(request));
        return reply.status(204).send();
      });
    },
  };
}

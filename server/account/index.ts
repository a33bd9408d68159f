import { profileChangeSchema, profileSchema } from '../../domain/account/schemas';
import type { Feature, ServerContext } from '../context';
import { readProfile, updateProfile } from './profiles';

export function accountFeature({ pool, sessions, accountDeletion }: ServerContext): Feature {
  return {
    api(app) {
      app.get('/account', { schema: { response: { 200: profileSchema } } }, async request => {
        const { userId } = await sessions.require(request);
        return readProfile(pool, userId);
      });

      app.patch(
        '/account',
        { schema: { body: profileChangeSchema, response: { 200: profileSchema } } },
        async request => {
          const { userId } = await sessions.require(request);
          return updateProfile(pool, userId, request.body);
        },
      );

      app.delete('/account', async (request, reply) => {
        const { userId } = await sessions.require(request);
        await accountDeletion.run(userId);
        return reply.status(204).send();
      });
    },
  };
}

import { MINUTE_MS } from '../../domain/time';
import type { Feature, ServerContext } from '../context';
import { closeIdleGroups } from './closing';
import { sendRefreshes } from './live/refresh';
import { withdrawAccount } from './members';
import { addEntranceRoutes } from './routes/entrance';
import { addHostRoutes } from './routes/host';
import { addMemberRoutes } from './routes/member';
import { createRouteParts } from './routes/shared';
import { createGroupService } from './service';
import { addSocketEvents } from './socketEvents';

export function groupsFeature(context: ServerContext): Feature {
  const { pool, clock, jobs, accountDeletion } = context;
  const groups = createGroupService(context);
  addSocketEvents(context, groups);
  sendRefreshes(context, groups.hub);

  jobs.every('close-idle-groups', MINUTE_MS, () =>
    closeIdleGroups(pool, groups.changes, clock.now()),
  );

  accountDeletion.addStep(async (db, userId) => {
    const states = await withdrawAccount(db, userId, clock.now());
    return () => states.forEach(groups.changes.announceState);
  });

  return {
    api(app) {
      const parts = createRouteParts(context, groups);
      addEntranceRoutes(app, parts);
      addMemberRoutes(app, parts);
      addHostRoutes(app, parts);
    },
    root: app => groups.hub.attach(app.server),
    close: groups.close,
  };
}

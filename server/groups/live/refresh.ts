import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import type { ServerContext } from '../../context';
import type { Hub } from './hub';

/** Tells clients to fetch again after changes that no group's revision covers. */
export function sendRefreshes(
  { pool, events, catalogue }: ServerContext,
  { rooms, socketsOf }: Hub,
) {
  function refreshAccounts(userIds: string[]) {
    for (const socket of userIds.flatMap(socketsOf)) socket.emit('stale');
  }

  events.on('blocksChanged', ({ userIds }) => refreshAccounts(userIds));
  events.on('countedLate', ({ groupId }) => rooms.get(groupId)?.everyone.emit('stale'));

  // Only those who can have missed something: a database that is just back needs no stampede.
  events.on('eventsMissed', async () => {
    const closed = rooms.all().filter(room => room.state().group.state === 'closed');
    for (const room of closed) room.everyone.emit('stale');

    const sockets = rooms.all().flatMap(room => [...room.seats.keys()]);
    const { rows } = await pool.query<{ userId: string }>(
      'SELECT DISTINCT user_id AS "userId" FROM blocks WHERE user_id = ANY($1)',
      [sockets.map(socket => socket.data.userId)],
    );
    refreshAccounts(rows.map(row => row.userId));
  });

  catalogue.onChange((now, before) => {
    const hasChanged = memoize(
      (showId: string) => !isEqual(now.entriesOfShow(showId), before.entriesOfShow(showId)),
    );
    for (const room of rooms.all()) {
      if (hasChanged(room.state().group.showId)) room.everyone.emit('catalogue');
    }
  });
}

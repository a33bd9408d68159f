import isEqual from 'lodash/isEqual';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import {
  groupListSchema,
  type GroupSummary,
  type NewGroup,
  type RoomSnapshot,
} from '../../../domain/groups/schemas';
import { isPassing } from '../../api/backend';
import { groupsApi } from '../../api/groups';
import type { Failure, Result } from '../../types/failure';
import type { Base } from '../base';
import type { Room } from '../room/room';
import type { Rooms } from '../room/rooms';

type GroupDetails = Omit<NewGroup, 'id'>;

export function isHostOf({ members, seat }: Pick<RoomSnapshot, 'members' | 'seat'>): boolean {
  return members.some(member => member.isHost && member.seat === seat);
}

/** Whether a room could not be opened because it is not this user's, rather than not for now. */
export const hasNoSeat = (failure: Failure) => !isPassing(failure);

function summarise(room: Pick<RoomSnapshot, 'group' | 'members' | 'seat'>): GroupSummary {
  const { id, showId, title, state, createdAt, closedAt } = room.group;
  const memberCount = room.members.length;
  return { id, showId, title, state, createdAt, closedAt, isHost: isHostOf(room), memberCount };
}

/** The signed-in user's list of groups, and the two ways into a new one. */
export async function createGroups(base: Base, rooms: Rooms) {
  const { session } = base;
  const api = groupsApi(base.request);
  const cache = await base.accountStorage.openMap('cache', 'groups', groupListSchema);
  const status = createStore<{ failure: Failure | null }>(() => ({ failure: null }));
  let changeCount = 0;
  let pendingCreation: { id: string; details: GroupDetails } | undefined;

  function keep(groups: GroupSummary[]) {
    if (isEqual(groups, cache.store.getState().list?.groups)) return;
    changeCount += 1;
    void cache.put({ list: { groups } });
  }

  /** Puts a room's own news in the list at once. Null takes the group out. */
  function amend(groupId: string, summary: GroupSummary | null) {
    const groups = cache.store.getState().list?.groups ?? [];
    if (isEqual(summary, groups.find(group => group.id === groupId) ?? null)) return;
    const others = groups.filter(group => group.id !== groupId);
    keep(summary ? [summary, ...others] : others);
  }

  async function refresh(): Promise<void> {
    if (!session.store.getState().token) return;
    const askedAt = changeCount;
    status.setState({ failure: null });
    const result = await api.list();
    if (!result.ok) return status.setState({ failure: result.failure });
    // A slow answer must not undo what happened meanwhile.
    if (askedAt !== changeCount) return refresh();
    keep(result.value.groups);
  }

  function takeSeat(result: Result<RoomSnapshot>) {
    if (!result.ok) return result;
    const { id } = result.value.group;
    rooms.get(id).accept(result.value);
    amend(id, summarise(result.value));
    // The server keeps the first name that someone chooses, to be offered in their next group.
    if (!session.store.getState().profile?.displayName) void session.refreshProfile();
    return result;
  }

  /** A retry with equal `details` reuses the id, so a lost response creates no second group. */
  async function createGroup(details: GroupDetails): Promise<Result<RoomSnapshot>> {
    const reusedId = isEqual(pendingCreation?.details, details) ? pendingCreation?.id : undefined;
    const id = reusedId ?? uuid();
    pendingCreation = { id, details };
    const result = await api.create({ ...details, id });
    if (!result.ok) return result;

    pendingCreation = undefined;
    // The earlier attempt's group has been closed since, so this call is for a new one.
    if (reusedId && result.value.group.state === 'closed') return createGroup(details);
    return takeSeat(result);
  }

  base.onWake(() => void refresh());
  session.onAccountChange(() => (pendingCreation = undefined));

  return {
    cache: cache.store,
    status,
    refresh,
    invitation: api.invitation,
    create: createGroup,
    join: async (code: string, displayName: string) => takeSeat(await api.join(code, displayName)),

    /** Keeps the list in step with a room until the returned function is called. */
    follow: (room: Room) =>
      room.store.subscribe(({ group, members, seat, failure }, before) => {
        if (failure && hasNoSeat(failure)) amend(room.id, null);
        else if (group && (group !== before.group || members !== before.members)) {
          amend(room.id, summarise({ group, members, seat }));
        }
      }),
  };
}

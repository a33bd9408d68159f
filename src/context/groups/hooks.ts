import { useFocusEffect } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { combinedRanking } from '../../../domain/board';
import type { Group } from '../../../domain/groups/schemas';
import type { LabelledEntry } from '../../types/entry';
import { useLabels } from '../catalogue/hooks';
import { useServices } from '../hooks';
import { useRoom, useRoomState } from '../room/hooks';
import type { Room } from '../room/room';
import { isHostOf } from './groups';

/** The user's groups, newest first. They are fetched again whenever the screen comes into view. */
export function useGroupList() {
  const { groups } = useServices();
  const list = useStore(groups.cache, cache => cache.list);
  const failure = useStore(groups.status, status => status.failure);
  useFocusEffect(useCallback(() => void groups.refresh(), [groups]));

  return useMemo(() => {
    const newestFirst = orderBy(list?.groups, group => group.closedAt ?? group.createdAt, 'desc');
    const [open, past] = partition(newestFirst, group => group.state === 'open');
    return { open, past, isKnown: list !== undefined, failure };
  }, [list, failure]);
}

/** A live room whose closing or leaving shows in the list at once, with no need to fetch it. */
export function useListedRoom(groupId: string): Room {
  const { groups } = useServices();
  const room = useRoom(groupId);
  useEffect(() => groups.follow(room), [groups, room]);
  return room;
}

/** What a group is called: its title, or else its show. */
export function useGroupTitle({ title, showId }: Pick<Group, 'title' | 'showId'>): string {
  const labels = useLabels();
  return title ?? labels.showOfYear(showId);
}

/** The name to show for a seat. A blocked member and one who has gone are both left unnamed. */
export function useSeatName(room: Room): (seat: number) => string {
  const { t } = useTranslation('groups');
  const members = useRoomState(room, state => state.members);
  const blocked = useRoomState(room, state => state.blocked);

  return useCallback(
    seat => {
      const member = members.find(each => each.seat === seat);
      if (!member) return t('formerMember');
      return blocked.includes(seat) ? t('blockedMember') : member.displayName;
    },
    [members, blocked, t],
  );
}

export function useIsHost(room: Room): boolean {
  return useRoomState(room, isHostOf);
}

/** The live board. Whatever calls this re-renders with every score in the room. */
export function useRanking(room: Room, entries: readonly LabelledEntry[]) {
  const ballots = useRoomState(room, state => state.ballots);
  return useMemo(() => combinedRanking(entries, ballots), [entries, ballots]);
}

import { randomUUID } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import { SECOND_MS } from '../../../domain/time';
import type { Peers } from './peers';
import type { Rooms } from './rooms';

/** A room that fills at once gets one list rather than fifty. */
const GATHER_MS = 250;
const REPORT_EVERY_MS = 3 * SECOND_MS;
/** A process that has not reported for this long has died, and its sockets with it. */
const PEER_LIFE_MS = 8 * SECOND_MS;

/** The seats that have a room open on one process. */
export interface PresenceReport {
  processId: string;
  /** Whether it lists all of that process's rooms, or only those that changed. */
  isComplete: boolean;
  rooms: [groupId: string, seats: number[]][];
}

interface Peer {
  seatsByGroup: Map<string, number[]>;
  expiry: NodeJS.Timeout;
}

/** Who has each room open, on any process. */
export function createPresence(rooms: Rooms, link: Peers | undefined) {
  const processId = randomUUID();
  const peers = new Map<string, Peer>();
  const changedHere = new Set<string>();
  const changedAnywhere = new Set<string>();

  const localSeats = (groupId: string) => [...(rooms.get(groupId)?.seats.values() ?? [])];

  function seatsIn(groupId: string): number[] {
    const elsewhere = [...peers.values()].flatMap(peer => peer.seatsByGroup.get(groupId) ?? []);
    return [...new Set([...localSeats(groupId), ...elsewhere])].sort((a, b) => a - b);
  }

  function report(groupIds: string[], isComplete: boolean) {
    link?.report({ processId, isComplete, rooms: groupIds.map(id => [id, localSeats(id)]) });
  }

  function sendChanges() {
    if (changedHere.size > 0) report([...changedHere], false);
    const groupIds = [...changedAnywhere];
    changedHere.clear();
    changedAnywhere.clear();
    for (const id of groupIds) rooms.get(id)?.everyone.emit('presence', seatsIn(id));
  }

  function showSoon(groupId: string) {
    if (changedAnywhere.size === 0) setTimeout(sendChanges, GATHER_MS).unref();
    changedAnywhere.add(groupId);
  }

  function forget(peerId: string) {
    peers.get(peerId)?.seatsByGroup.forEach((_seats, groupId) => showSoon(groupId));
    peers.delete(peerId);
  }

  function heardFrom(peerId: string): Peer {
    const peer = peers.get(peerId) ?? {
      seatsByGroup: new Map<string, number[]>(),
      expiry: setTimeout(() => forget(peerId), PEER_LIFE_MS).unref(),
    };
    peer.expiry.refresh();
    peers.set(peerId, peer);
    return peer;
  }

  const reportAll = () =>
    report(
      rooms.all().map(room => room.groupId),
      true,
    );
  const timer = link && setInterval(reportAll, REPORT_EVERY_MS);

  return {
    seatsIn,

    seatsChanged(groupId: string) {
      changedHere.add(groupId);
      showSoon(groupId);
    },

    hear({ processId: peerId, isComplete, rooms: listed }: PresenceReport) {
      const { seatsByGroup } = heardFrom(peerId);
      const reported = new Map(listed);
      for (const groupId of [...reported.keys(), ...(isComplete ? seatsByGroup.keys() : [])]) {
        const seats = reported.get(groupId) ?? [];
        if (isEqual(seats, seatsByGroup.get(groupId) ?? [])) continue;
        if (seats.length > 0) seatsByGroup.set(groupId, seats);
        else seatsByGroup.delete(groupId);
        showSoon(groupId);
      }
    },

    close() {
      clearInterval(timer);
      report([], true);
    },
  };
}

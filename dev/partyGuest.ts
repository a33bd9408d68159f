import { setTimeout as sleep } from 'node:timers/promises';
import clamp from 'lodash/clamp.js';
import random from 'lodash/random.js';
import sample from 'lodash/sample.js';
import { io, type Socket } from 'socket.io-client';
import type { Entry } from '../domain/catalogue/schemas';
import type { ClientEvents, ServerEvents } from '../domain/groups/events';
import { EMOJI } from '../domain/groups/reactions';
import type { Group } from '../domain/groups/schemas';
import { TOP_SCORE } from '../domain/scoring';
import { SECOND_MS } from '../domain/time';

export interface Party {
  lineUp: readonly Entry[];
  /** How good the room finds a song, so that guests roughly agree and a winner emerges. */
  appealOf(entry: Entry): number;
}

const pause = (fromSeconds: number, toSeconds: number) =>
  sleep(random(fromSeconds * SECOND_MS, toSeconds * SECOND_MS), null, { ref: false });

/**
 * One simulated guest: scores the song on stage, or else the next in running order, and reacts.
 * Resolves when the group closes or the guest is removed.
 */
export async function playGuest(serverUrl: string, token: string, joined: Group, party: Party) {
  const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  const groupId = joined.id;
  const kindness = random(-2, 2, true);
  let group = joined;
  let isRemoved = false;
  let unscored = party.lineUp;

  const isPlaying = () => group.state === 'open' && !isRemoved;
  const currentSong = () => unscored.find(({ id }) => id === group.onStageEntryId) ?? unscored[0];

  socket.on('connect', () => {
    socket.emit('join', { groupId }, answer => {
      if ('group' in answer) group = answer.group;
      else isRemoved = answer.code === 'removed';
    });
  });
  socket.on('group', update => (group = update.group));
  socket.on('closed', update => (group = update.group));
  socket.on('removed', () => (isRemoved = true));

  function score() {
    const entry = currentSong();
    if (!entry) return;
    const opinion = party.appealOf(entry) + kindness + random(-3, 3, true);
    const value = clamp(Math.round(opinion), 1, TOP_SCORE);
    socket.emit('score', { groupId, entryId: entry.id, value, updatedAt: Date.now() }, answer => {
      if ('value' in answer) unscored = unscored.filter(other => other !== entry);
    });
  }

  function react() {
    const entryId = group.onStageEntryId ?? currentSong()?.id;
    socket.emit('reaction', { groupId, emoji: sample(EMOJI), entryId });
  }

  async function repeat(act: () => void, fromSeconds: number, toSeconds: number) {
    await pause(0.5, fromSeconds);
    while (isPlaying()) {
      if (socket.connected) act();
      await pause(fromSeconds, toSeconds);
    }
  }

  await Promise.race([repeat(score, 3, 7), repeat(react, 2, 8)]);
  socket.close();
}

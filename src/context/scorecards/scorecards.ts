import mapValues from 'lodash/mapValues';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { nextEditTime } from '../../../domain/edits';
import { scorecardSchema, type Score, type Scorecard } from '../../../domain/scorecards/schemas';
import { changeScore } from '../../../domain/scorecards/scorecard';
import type { Base } from '../base';
import { openConfirmed } from './confirmed';
import { openUnsent } from './unsent';

/** Names a scorecard that may not be stored yet. Its first edit stores it. */
export type CardRef = Pick<Scorecard, 'id' | 'showId'>;

interface FilledCard extends Pick<Scorecard, 'showId' | 'title'> {
  /** By entry id. */
  scores: Record<string, number>;
}

/** The user's scorecards. An edit shows at once, and resolves to whether the device stored it. */
export async function createScorecards(base: Base) {
  const { clock, session, onWake } = base;
  const confirmed = await openConfirmed(base);
  const unsent = await openUnsent(base, confirmed);

  function visibleCards(): Record<string, Scorecard> {
    const cards = { ...confirmed.store.getState() };
    for (const [id, write] of Object.entries(unsent.store.getState())) {
      if ('deleted' in write || confirmed.isDeleted(id)) delete cards[id];
      else cards[id] = write;
    }
    return cards;
  }

  const store = createStore(visibleCards);
  const showChanges = () => store.setState(visibleCards(), true);
  confirmed.store.subscribe(showChanges);
  unsent.store.subscribe(showChanges);
  onWake(() => void confirmed.refresh());

  function edit({ id, showId }: CardRef, change: Partial<Scorecard>) {
    const current = store.getState()[id];
    const updatedAt = nextEditTime(clock.now(), current?.updatedAt);
    const blank = { id, showId, title: null, createdAt: updatedAt, scores: {} };
    // Parsed, because a card that fails its schema could not be read back after a restart.
    const card = scorecardSchema.parse({ ...blank, ...current, ...change, updatedAt });
    return unsent.put({ [id]: card });
  }

  function editScore(card: CardRef, entryId: string, change: Partial<Score>) {
    const scores = store.getState()[card.id]?.scores ?? {};
    return edit(card, { scores: changeScore(scores, entryId, change) });
  }

  return {
    store,
    unsent: unsent.store,
    sendFailures: unsent.failures,
    refreshState: confirmed.refreshState,
    refresh: confirmed.refresh,

    draft: (showId: string): CardRef => ({ id: uuid(), showId }),
    score: (card: CardRef, entryId: string, value: number | null) =>
      editScore(card, entryId, { value }),
    note: (card: CardRef, entryId: string, note: string) => editScore(card, entryId, { note }),
    rename: (card: CardRef, title: string) => edit(card, { title }),

    /** Makes sure that a card is stored. It is no edit, so it cannot outdate another device's. */
    async save(card: CardRef) {
      const waiting = unsent.store.getState()[card.id];
      if (waiting) return unsent.put({ [card.id]: waiting });
      return card.id in store.getState() || edit(card, {});
    },

    createFrom({ showId, title, scores }: FilledCard): string {
      const id = uuid();
      void edit(
        { id, showId },
        { title, scores: mapValues(scores, value => ({ value, note: '' })) },
      );
      return id;
    },

    remove(id: string) {
      const isLocalOnly = session.store.getState().profile === null;
      return isLocalOnly ? unsent.remove([id]) : unsent.put({ [id]: { deleted: true } });
    },
  };
}

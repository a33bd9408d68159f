import omit from 'lodash/omit';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { scorecardSchema, type Scorecard } from '../../../domain/scorecards/schemas';
import { isPassing } from '../../api/backend';
import { scorecardsApi } from '../../api/scorecards';
import type { Failure } from '../../types/failure';
import type { Base } from '../base';
import type { Confirmed } from './confirmed';

const writeSchema = z.union([scorecardSchema, z.object({ deleted: z.literal(true) })]);

/** The outbox's lane for scorecards: each edited card whole, or its deletion. */
export async function openUnsent({ outbox, request, onWake }: Base, confirmed: Confirmed) {
  const api = scorecardsApi(request);
  /** Why each card's last try failed. */
  const failures = createStore<Record<string, Failure>>(() => ({}));
  // A refused card stays here, as its only copy. It is offered again when the answer may differ.
  let refused = new WeakSet<Scorecard>();
  const offerRefusedAgain = () => (refused = new WeakSet());
  onWake(offerRefusedAgain);

  async function sendCard(card: Scorecard): Promise<boolean> {
    if (refused.has(card)) return false;
    const result = await api.save(card);
    if (result.ok) {
      failures.setState(all => omit(all, card.id), true);
      return confirmed.keep([result.value]);
    }
    if (result.failure.code === 'scorecard_deleted') return confirmed.forget([card.id]);
    if (!isPassing(result.failure)) refused.add(card);
    failures.setState({ [card.id]: result.failure });
    return false;
  }

  async function sendDeletion(id: string): Promise<boolean> {
    const result = await api.remove(id);
    if (!result.ok) return false;
    offerRefusedAgain();
    return confirmed.forget([id]);
  }

  const lane = await outbox.openLane({
    name: 'scorecards',
    schema: writeSchema,
    deliver: (write, id) => ('deleted' in write ? sendDeletion(id) : sendCard(write)),
  });

  return { ...lane, failures };
}

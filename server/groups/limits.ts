import { REACTION_INTERVAL_MS, REACTION_JITTER_MS } from '../../domain/groups/reactions';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { Limit } from '../cluster/limiter';

// A party shares one network address, so limits are by account unless their name says otherwise.

const limit = (name: string, max: number, windowMs: number): Limit => ({ name, max, windowMs });

/** A device whose socket is down reads its room 30 times a minute. */
export const READS = limit('group-reads', 600, MINUTE_MS);
export const CHANGES = limit('group-changes', 240, MINUTE_MS);
export const SCORES = limit('group-scores', 600, MINUTE_MS);
export const REACTIONS = limit('reactions', 1, REACTION_INTERVAL_MS - REACTION_JITTER_MS);
export const NEW_GROUPS = limit('new-groups', 60, HOUR_MS);
export const REPORTS = limit('reports', 30, HOUR_MS);
export const CONNECTIONS = limit('connections', 120, MINUTE_MS);
export const CONNECTIONS_PER_NETWORK = limit('network-connections', 6000, MINUTE_MS);
export const WRONG_CODES_PER_ACCOUNT = limit('wrong-codes', 15, 10 * MINUTE_MS);
export const WRONG_CODES_PER_NETWORK = limit('network-wrong-codes', 200, 10 * MINUTE_MS);

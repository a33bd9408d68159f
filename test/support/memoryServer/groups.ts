import sampleSize from 'lodash/sampleSize';
import { capEditTime } from '../../../domain/edits';
import { CODE_ALPHABET, CODE_LENGTH } from '../../../domain/groups/code';
import { joinRequestSchema, newGroupSchema, scoreEditSchema } from '../../../domain/groups/schemas';
import { Refusal } from '../../../domain/refusals';

const NEW_GROUP = {
  state: 'open',
  locked: false,
  onStageEntryId: null,
  closedAt: null,
  closedReason: null,
  revealStep: 0,
  resultToken: null,
};

/** Create, join, score and close. Limits, hidden boards and the host's tools are the real server's. */
export function groupRoutes(catalogue) {
  const rooms = new Map();
  const memberOf = (room, account) => room?.members.find(member => member.account === account);

  function seatIn({ params, account }) {
    const room = rooms.get(params.id);
    const member = memberOf(room, account());
    if (!member) throw new Refusal('not_member');
    return { room, member };
  }

  function snapshot({ room: { group, members, revision }, member }) {
    const ballotOf = ({ scores }) =>
      Object.fromEntries(
        [...scores.values()]
          .filter(score => score.value)
          .map(score => [catalogue.entry(score.entryId).key, score.value]),
      );
    return {
      revision,
      group,
      seat: member.seat,
      members: members.map(({ seat, displayName }) => ({ seat, displayName, isHost: seat === 1 })),
      ballots: Object.fromEntries(members.map(each => [each.seat, ballotOf(each)])),
      mine: [...member.scores.values()],
      present: [],
      blocked: [],
      reactionCounts: [],
    };
  }

  function change(room) {
    if (room.group.state === 'closed') throw new Refusal('group_closed');
    room.revision++;
  }

  function join(room, account, displayName) {
    if (!memberOf(room, account)) {
      change(room);
      room.members.push({ account, displayName, seat: room.members.length + 1, scores: new Map() });
    }
    return snapshot({ room, member: memberOf(room, account) });
  }

  return {
    'GET /groups': ({ account }) => ({
      groups: [...rooms.values()]
        .filter(room => memberOf(room, account()))
        .map(({ group, members }) => ({
          ...group,
          isHost: members[0].account === account(),
          memberCount: members.length,
        })),
    }),
    'GET /groups/:id': request => snapshot(seatIn(request)),

    'POST /groups'({ account, body }) {
      const { displayName, ...chosen } = newGroupSchema.parse(body);
      const code = sampleSize(CODE_ALPHABET, CODE_LENGTH).join('');
      const group = { ...NEW_GROUP, ...chosen, code, createdAt: new Date().toISOString() };
      if (!rooms.has(group.id)) rooms.set(group.id, { group, members: [], revision: 0 });
      return join(rooms.get(group.id), account(), displayName);
    },

    'POST /groups/join'({ account, body }) {
      const { code, displayName } = joinRequestSchema.parse(body);
      const room = [...rooms.values()].find(({ group }) => group.code === code);
      if (!room) throw new Refusal('group_unknown');
      return join(room, account(), displayName);
    },

    'PUT /groups/:id/scores/:entryId'(request) {
      const { room, member } = seatIn(request);
      const { entryId } = request.params;
      const { value, updatedAt } = scoreEditSchema.parse(request.body);
      change(room);
      if (catalogue.entry(entryId)?.showId !== room.group.showId)
        throw new Refusal('entry_unknown');
      if (updatedAt > (member.scores.get(entryId)?.updatedAt ?? -1)) {
        member.scores.set(entryId, {
          entryId,
          value,
          updatedAt: capEditTime(updatedAt, Date.now()),
        });
      }
      return scoreEditSchema.parse(member.scores.get(entryId));
    },

    'POST /groups/:id/close'(request) {
      const { room, member } = seatIn(request);
      if (member.seat !== 1) throw new Refusal('not_host');
      if (room.group.state === 'open') {
        change(room);
        const closedAt = new Date().toISOString();
        Object.assign(room.group, { state: 'closed', closedAt, closedReason: 'host' });
      }
      return snapshot({ room, member });
    },
  };
}

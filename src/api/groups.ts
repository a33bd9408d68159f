import type { ScoreEvent } from '../../domain/groups/events';
import {
  groupListSchema,
  invitationSchema,
  roomSnapshotSchema,
  scoreEditSchema,
  type GroupChange,
  type NewGroup,
  type ReportReason,
} from '../../domain/groups/schemas';
import { createAdaptiveRequests } from './adaptiveTimeout';
import { noContent, type Backend, type Call } from './backend';

export function groupsApi(request: Backend) {
  return {
    list: () => request({ method: 'GET', path: '/groups', answer: groupListSchema }),
    create: (body: NewGroup) =>
      request({ method: 'POST', path: '/groups', body, answer: roomSnapshotSchema }),
    invitation: (code: string) =>
      request({
        method: 'GET',
        path: `/invitations/${encodeURIComponent(code)}`,
        answer: invitationSchema,
      }),
    join: (code: string, displayName: string) =>
      request({
        method: 'POST',
        path: '/groups/join',
        body: { code, displayName },
        answer: roomSnapshotSchema,
      }),
  };
}

/** Each change answers with the room as it now is, so it shows even while the socket is dead. */
export function roomApi(request: Backend, groupId: string) {
  const group = `/groups/${encodeURIComponent(groupId)}`;
  const { sendRequest, sendPoll } = createAdaptiveRequests(request);
  const change = (method: Call<unknown>['method'], path: string, body?: unknown) =>
    request({ method, path: group + path, body, answer: roomSnapshotSchema });

  return {
    snapshot: () => sendPoll({ method: 'GET', path: group, answer: roomSnapshotSchema }),
    score: ({ entryId, value, updatedAt }: ScoreEvent) =>
      sendRequest({
        method: 'PUT',
        path: `${group}/scores/${entryId}`,
        body: { value, updatedAt },
        answer: scoreEditSchema,
      }),
    update: (body: GroupChange) => change('PATCH', '', body),
    replaceCode: () => change('POST', '/code'),
    close: () => change('POST', '/close'),
    reveal: (step: number) => change('PUT', '/reveal', { step }),
    setResultLink: (on: boolean) => change(on ? 'PUT' : 'DELETE', '/result-link'),
    rename: (displayName: string) => change('PATCH', '/me', { displayName }),
    removeMember: (seat: number) => change('DELETE', `/members/${seat}`),
    setBlocked: (seat: number, on: boolean) =>
      change(on ? 'PUT' : 'DELETE', `/members/${seat}/block`),
    report: (seat: number, reason: ReportReason) =>
      request({
        method: 'POST',
        path: `${group}/members/${seat}/report`,
        body: { reason },
        answer: noContent,
      }),
    leave: () => request({ method: 'DELETE', path: `${group}/me`, answer: noContent }),
  };
}

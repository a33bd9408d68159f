import {
  scorecardChangesSchema,
  scorecardSchema,
  type Scorecard,
} from '../../domain/scorecards/schemas';
import { noContent, type Backend } from './backend';

export function scorecardsApi(request: Backend) {
  return {
    changes: (since: number) =>
      request({
        method: 'GET',
        path: '/scorecards',
        query: { since },
        answer: scorecardChangesSchema,
      }),
    /** Answers with the copy that the server keeps, which may be another device's newer one. */
    save: ({ id, ...body }: Scorecard) =>
      request({ method: 'PUT', path: `/scorecards/${id}`, body, answer: scorecardSchema }),
    remove: (id: string) =>
      request({ method: 'DELETE', path: `/scorecards/${id}`, answer: noContent }),
  };
}

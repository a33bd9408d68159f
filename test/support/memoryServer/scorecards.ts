import { Refusal } from '../../../domain/refusals';
import { scorecardSchema } from '../../../domain/scorecards/schemas';
import { withoutBlanks } from '../../../domain/scorecards/scorecard';
import { nextVersion } from '../../../domain/scorecards/versions';

export function scorecardRoutes(catalogue) {
  function record(account, id, row) {
    account.scorecards.set(id, { ...row, id, revision: ++account.revision });
  }

  return {
    'GET /scorecards'({ account, query }) {
      const { scorecards, revision } = account();
      const rows = [...scorecards.values()].filter(
        row => row.revision > Number(query.get('since')),
      );
      return {
        scorecards: rows.flatMap(row => row.card ?? []),
        deletedIds: rows.filter(row => !row.card).map(row => row.id),
        revision,
        hasMore: false,
      };
    },

    'PUT /scorecards/:id'({ account, params: { id }, body }) {
      const sent = scorecardSchema.parse({ ...body, id });
      const stored = account().scorecards.get(id);
      const isInShow = entryId => catalogue.entry(entryId)?.showId === sent.showId;
      if (stored && !stored.card) throw new Refusal('scorecard_deleted');
      if (!catalogue.show(sent.showId)) throw new Refusal('show_unknown');
      if (!Object.keys(sent.scores).every(isInShow)) throw new Refusal('entry_unknown');

      const version = nextVersion(stored?.version, sent.updatedAt, Date.now());
      if (!version) return stored.card;
      const card = { ...sent, updatedAt: version.updatedAt, scores: withoutBlanks(sent.scores) };
      record(account(), id, { card, version });
      return card;
    },

    'DELETE /scorecards/:id': ({ account, params }) => record(account(), params.id, { card: null }),
  };
}

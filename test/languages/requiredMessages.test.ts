import get from 'lodash/get.js';
import { expect, test } from 'vitest';
import { messages } from '../../assets/locales/en';

// The product specification quotes these texts, so they may not be reworded.
test.each([
  ['home.scoreNow', 'Score now'],
  ['guide.contest.score', 'Score this contest'],
  ['guide.video.offline', 'Videos need a connection'],
  ['guide.video.unavailable', "This video can't be played here"],
  ['guide.search.noResults', 'No results for {{query}}'],
  ['guide.outcome.disqualified', 'Disqualified'],
  ['common.disqualified', 'Disqualified'],
  ['scorecards.list.title', 'My Scorecards'],
  ['scorecards.list.emptyTitle', 'No scorecards yet'],
  ['scorecards.list.start', 'Start scoring'],
  ['groups.close.action', 'Close group'],
  ['groups.room.reconnecting', 'Reconnecting…'],
  ['errors.group_closed', 'This group is closed'],
  ['store.product', 'Ad-free + unlimited groups'],
  ['store.remark.notCompleted', 'Purchase not completed'],
])('the English text of %s is "%s"', (key, expected) => {
  expect(get(messages, key)).toBe(expected);
});

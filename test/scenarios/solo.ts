import { getEntryRow, getScoreKey } from '../e2e/solo/scoring';
import { LONG_TITLE } from './seed';

export const solo = {
  name: 'solo',
  async run({ page, t, getByTestId, tapControl, reachCheckpoint }) {
    await page.goto('/scorecards/new');
    await reachCheckpoint('new-scorecard', 'scorecards:list.start');
    await tapControl('scorecards:picker.change', { city: 'Basel', year: 2025 });
    await reachCheckpoint('contest-sheet', 'scorecards:picker.choose');
    await page.getByRole('dialog').getByRole('radio', { name: '2024' }).click();
    await tapControl('scorecards:list.start');
    await reachCheckpoint('editor-empty', 'scorecards:editor.topThreeHint');
    await tapControl('scorecards:editor.ranking');
    await reachCheckpoint('ranking-empty', 'scorecards:editor.rankingEmpty');

    await tapControl('scorecards:editor.runningOrder');
    for (const [entryKey, value] of Object.entries({ GB: 12, SE: 10, NL: 12, LU: 11 })) {
      await getEntryRow(page, entryKey).click();
      await getScoreKey(page, value).click();
    }
    await tapControl('common:score.note');
    await page.getByRole('textbox').fill('The key change, the leopards and that last long note');
    await reachCheckpoint('note-sheet', 'scorecards:note.label');
    await tapControl('common:close');
    await reachCheckpoint('discard-dialog', 'common:edit.discardTitle');
    await tapControl('common:edit.keep');
    await tapControl('common:save');
    await page.getByRole('textbox').waitFor({ state: 'hidden' });
    await reachCheckpoint('editor', 'scorecards:saveState.localOnly');
    await tapControl('scorecards:editor.ranking');
    await reachCheckpoint('ranking', getByTestId('ranking'));

    await tapControl('common:share');
    await reachCheckpoint('share', getByTestId('card-preview'));
    await tapControl('common:back');
    await tapControl('common:save');
    await reachCheckpoint('scorecards', 'scorecards:list.localOnly');

    const defaultTitle = t('format:showOfYear.final', { year: 2024 });
    await tapControl('scorecards:list.rename', { title: defaultTitle });
    await page.getByRole('textbox').fill(LONG_TITLE);
    await reachCheckpoint('rename-sheet', 'scorecards:rename.title');
    await tapControl('common:save');
    await tapControl('scorecards:list.delete', { title: LONG_TITLE });
    await reachCheckpoint('delete-dialog', 'scorecards:delete.title');
    await tapControl('common:cancel');
    await tapControl('navigation:Home');
    await reachCheckpoint('home', 'home:recent');

    await page.goto('/scorecards/00000000-0000-4000-8000-000000000000');
    await reachCheckpoint('not-found', 'scorecards:editor.missingTitle');
  },
};

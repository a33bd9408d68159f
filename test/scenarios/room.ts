import { memberRow } from '../e2e/group/party';
import { injectRenderError, RENDER_ERROR } from '../e2e/support/renderError';
import { ACCOUNT, LONG_NAME, seedScoredGroup } from './seed';

export const room = {
  name: 'room',
  account: ACCOUNT,
  async run(driver) {
    const { page, server, user, allowErrors, getByTestId, getText } = driver;
    const { tapControl, reachCheckpoint } = driver;
    const { group } = await seedScoredGroup(server, user);

    await page.goto(`/groups/${group.id}`);
    await getText('groups:room.live').waitFor();
    await tapControl('groups:stage.choose');
    await page.getByRole('dialog').getByRole('button', { name: 'Dizzy' }).click();
    await reachCheckpoint('scores', getText('groups:stage.voters', { count: 3, total: 3 }));

    await tapControl('groups:room.board');
    await reachCheckpoint('board', getByTestId('board-row'));
    await getByTestId('board-row').click();
    await reachCheckpoint('votes-sheet', page.getByRole('dialog'));
    await tapControl('common:close');

    await tapControl('groups:room.people', { number: 3 });
    await reachCheckpoint('people', 'groups:hostTools.title');
    await memberRow(page, LONG_NAME).click();
    await reachCheckpoint('member-sheet', 'groups:member.blockHint');
    await tapControl('groups:member.report');
    await reachCheckpoint('report-dialog', 'groups:report.message');
    await tapControl('common:cancel');
    await memberRow(page, LONG_NAME).click();
    await tapControl('groups:member.remove');
    await reachCheckpoint('remove-dialog', 'groups:member.removeMessage');
    await tapControl('common:cancel');
    await tapControl('groups:own.rename');
    await reachCheckpoint('rename-sheet', 'groups:name.hint');
    await tapControl('common:close');
    await tapControl('groups:hostTools.replaceCode');
    await reachCheckpoint('replace-code-dialog', 'groups:hostTools.replaceTitle');
    await tapControl('common:cancel');
    await tapControl('groups:close.action');
    await reachCheckpoint('close-dialog', getByTestId('unfinished'));
    await tapControl('common:cancel');

    allowErrors(RENDER_ERROR);
    await injectRenderError(page);
    await tapControl('groups:room.board');
    await reachCheckpoint('render-error', 'errors:crash.title');
  },
};

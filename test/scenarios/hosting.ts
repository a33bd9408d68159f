import { ACCOUNT, LONG_TITLE } from './seed';

const GROUP_LIST_ROUTE = '**/api/**/groups';

export const hosting = {
  name: 'hosting',
  account: ACCOUNT,
  async run({ page, getByTestId, getControl, tapControl, reachCheckpoint }) {
    await page.route(GROUP_LIST_ROUTE, route => route.abort());
    await page.goto('/groups');
    await reachCheckpoint('groups-offline', 'errors:offline');
    await page.unroute(GROUP_LIST_ROUTE);

    await tapControl('groups:start');
    await reachCheckpoint('new-group', 'groups:create.submit');
    await getControl('groups:name.label').fill('');
    await tapControl('groups:create.submit');
    await reachCheckpoint('name-invalid', page.getByRole('alert'));
    await getControl('groups:name.label').fill(ACCOUNT.name);
    await getControl('groups:create.groupTitle').fill(LONG_TITLE);
    await tapControl('groups:create.submit');
    await reachCheckpoint('room-empty', 'groups:room.live');

    await getByTestId('room-code').click();
    await reachCheckpoint('invite-sheet', 'groups:invite.share');
    await tapControl('common:close');
    await tapControl('groups:stage.choose');
    await reachCheckpoint('stage-sheet', page.getByRole('dialog'));
    await tapControl('common:close');
    await tapControl('groups:room.board');
    await reachCheckpoint('board-empty', 'groups:board.emptyTitle');

    const roomUrl = page.url();
    await tapControl('common:back');
    await reachCheckpoint('groups', 'groups:list.open');
    await tapControl('groups:start');
    await tapControl('groups:create.submit');
    await reachCheckpoint('free-limit-dialog', 'groups:freeLimit.title');

    await page.goto(`${roomUrl}/reveal`);
    await reachCheckpoint('result-not-ready', 'results:stillOpen.title');
    await page.goto(`${roomUrl}/big-screen`);
    await reachCheckpoint('big-screen-too-narrow', 'results:bigScreen.narrowTitle');
  },
};

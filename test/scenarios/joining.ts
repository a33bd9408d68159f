import { closeGroup, scoreKey } from '../e2e/group/party';
import { ACCOUNT, seedScoredGroup } from './seed';

export const joining = {
  name: 'joining',
  async run(driver) {
    const { page, context, server, getByTestId, getText, getControl } = driver;
    const { tapControl, reachCheckpoint } = driver;
    const textField = page.getByRole('textbox');
    const host = await server.signIn();
    const { group } = await seedScoredGroup(server, host, { hostName: 'Ben', hiddenBoard: true });

    await page.goto('/join/ZZZZZZ');
    await reachCheckpoint('sign-in', 'groups:join.signIn');
    await textField.fill(ACCOUNT.email);
    await tapControl('account:signIn.sendCode');
    await getText('account:signIn.checkMail').waitFor();
    await textField.fill(server.mailbox.latestCode(ACCOUNT.email));
    await reachCheckpoint('code-unknown', 'errors:group_unknown');

    await page.goto(`/groups/${group.id}`);
    await reachCheckpoint('not-a-member', 'errors:not_member');
    await tapControl('groups:room.backToGroups');
    await tapControl('groups:joinWithCode');
    await reachCheckpoint('code', 'groups:join.code');
    await textField.fill(group.code);
    await tapControl('groups:join.find');
    await reachCheckpoint('invitation', 'groups:join.invited');
    await getControl('groups:name.label').fill('Cleo');
    await tapControl('groups:join.submit');
    await reachCheckpoint('name-taken', 'errors:name_taken');
    await getControl('groups:name.label').fill(ACCOUNT.name);
    await tapControl('groups:join.submit');
    await reachCheckpoint('room', 'groups:room.live');

    await tapControl('groups:room.board');
    await reachCheckpoint('board-hidden', 'groups:board.hidden');
    await tapControl('groups:room.people', { number: 4 });
    await tapControl('groups:own.leave');
    await reachCheckpoint('leave-dialog', 'groups:own.leaveTitle');
    await tapControl('common:cancel');

    await tapControl('groups:room.myScores');
    await context.setOffline(true);
    await getText('groups:room.reconnecting').waitFor();
    await scoreKey(page, 8).click();
    await reachCheckpoint('room-offline', 'groups:room.reconnecting');
    await closeGroup(host, group);
    await context.setOffline(false);
    await reachCheckpoint('late-scores-sheet', getByTestId('late-score'));
    await tapControl('common:close');
    await reachCheckpoint('room-closed', 'groups:late.review');
    await tapControl('groups:room.scorecard');
    await reachCheckpoint('reveal-prompt', 'results:reveal.title');
    await tapControl('results:reveal.watch');
    await reachCheckpoint('reveal', getByTestId('reveal'));
  },
};

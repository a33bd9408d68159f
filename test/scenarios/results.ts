import { closeGroup } from '../e2e/group/party';
import { ACCOUNT, seedScoredGroup } from './seed';

export const results = {
  name: 'results',
  account: ACCOUNT,
  async run({ page, server, user, t, getByTestId, tapControl, reachCheckpoint }) {
    const revealPlace = place =>
      tapControl('results:reveal.next', {
        place: t('format:ordinal', { count: place, ordinal: true }),
      });
    async function reachSectionCheckpoint(section) {
      const key = `results:sections.${section}`;
      await tapControl(key);
      await reachCheckpoint(section, page.getByRole('radio', { name: t(key), checked: true }));
    }

    const { group } = await seedScoredGroup(server, user);
    await closeGroup(user, group);

    await page.goto(`/groups/${group.id}/reveal`);
    await reachCheckpoint('reveal-start', getByTestId('reveal'));
    await revealPlace(10);
    await reachCheckpoint('reveal-tenth', getByTestId('reveal-current'));
    for (let place = 9; place > 1; place--) await revealPlace(place);
    await tapControl('results:reveal.nextWinner');
    await reachCheckpoint('reveal-winner', 'results:reveal.scorecard');

    await tapControl('results:reveal.scorecard');
    await reachSectionCheckpoint('ranking');
    await reachSectionCheckpoint('awards');
    await tapControl('results:europe.title');
    await reachCheckpoint('comparison-sheet', page.getByRole('dialog'));
    await tapControl('common:close');
    await reachSectionCheckpoint('jury');
    await getByTestId('juror-row').click();
    await reachCheckpoint('juror-sheet', 'results:jury.topTen');
    await tapControl('common:close');
    await reachSectionCheckpoint('grid');

    await tapControl('common:share');
    await reachCheckpoint('share-top-ten', getByTestId('card-preview'));
    for (const kind of ['ranking', 'awards']) {
      await tapControl(`results:share.kind.${kind}`);
      await getByTestId('card-preview').scrollIntoViewIfNeeded();
      await reachCheckpoint(`share-${kind}`, getByTestId('card-preview'));
    }
    await tapControl('results:link.create');
    await reachCheckpoint('result-link', 'results:link.revoke');
    await tapControl('results:link.revoke');
    await reachCheckpoint('revoke-dialog', 'results:link.revokeTitle');
  },
};

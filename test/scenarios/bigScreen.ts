import { closeGroup } from '../e2e/group/party';
import { ACCOUNT, seedScoredGroup } from './seed';

export const bigScreen = {
  name: 'big-screen',
  account: ACCOUNT,
  viewport: { width: 1280, height: 720 },
  async run({ page, server, user, tapControl, reachCheckpoint }) {
    const { group } = await seedScoredGroup(server, user);

    await page.goto(`/groups/${group.id}/big-screen`);
    await reachCheckpoint('board', 'results:bigScreen.join');
    await closeGroup(user, group);
    await reachCheckpoint('reveal-start', 'results:reveal.title');
    await user.put(`/groups/${group.id}/reveal`, { step: 10 });
    await reachCheckpoint('reveal-winner', 'results:winner');
    await tapControl('results:bigScreen.fullRanking');
    await reachCheckpoint('ranking', 'results:sections.awards');
    await tapControl('results:sections.awards');
    await reachCheckpoint('awards', 'results:bigScreen.fullRanking');
  },
};

import { getEntryPath } from '../e2e/guide/support';
import { getButton } from '../e2e/support/locators';

export const guide = {
  name: 'guide',
  async run({ page, context, t, getByTestId, getControl, tapControl, reachCheckpoint }) {
    /** Selects the tab `key`, and scrolls its content into view. */
    async function reachTabCheckpoint(name, key) {
      await tapControl(key);
      await getControl(key).evaluate(tab => tab.scrollIntoView());
      await reachCheckpoint(name, page.getByRole('tab', { name: t(key), selected: true }));
    }

    await page.goto('/guide');
    await reachCheckpoint('history', 'guide:history');
    await reachTabCheckpoint('nations', 'guide:nations');

    await page.goto('/current');
    await reachCheckpoint('current-edition', 'guide:contest.score');
    await page.goto('/contests/2024');
    await reachCheckpoint('contest', 'guide:contest.score');
    await reachTabCheckpoint('contest-results', 'guide:results');
    await reachTabCheckpoint('contest-videos', 'guide:videos');
    await page.goto('/contests/2020');
    await reachCheckpoint('contest-cancelled', 'guide:contest.cancelled');
    await page.goto('/contests/1900');
    await reachCheckpoint('not-found', 'guide:notFound.title');

    await page.goto('/nations/GB');
    await reachCheckpoint('nation', getByTestId('place-chart'));
    await reachTabCheckpoint('nation-artists', 'guide:artists');
    await reachTabCheckpoint('nation-fan-clubs', 'guide:fanClubs');

    await page.goto(getEntryPath(2025, 'final', 'SE'));
    await reachCheckpoint('entry', 'guide:video.performance');
    await tapControl('guide:video.performance');
    await reachCheckpoint('video', getByTestId('stand-in-player'));
    await context.setOffline(true);
    await reachCheckpoint('video-offline', 'guide:video.offline');
    await context.setOffline(false);
    await getButton(page, 'Make it fail').click();
    await reachCheckpoint('video-unavailable', 'guide:video.unavailable');
    await tapControl('common:back');
    await tapControl('guide:entry.artist');
    await reachCheckpoint('artist', 'guide:artist.sangFor');
  },
};

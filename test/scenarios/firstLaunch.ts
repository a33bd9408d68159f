const API_ROUTES = '**/api/**';
const NATION_CHUNK = '**/assets/NationScreen-*.js';

export const firstLaunch = {
  name: 'first-launch',
  async run({ page, getByTestId, tapControl, reachCheckpoint }) {
    await page.route(API_ROUTES, () => {});
    await page.goto('/');
    await reachCheckpoint('loading', 'common:loading');

    await page.route(API_ROUTES, route => route.abort());
    await page.reload();
    await reachCheckpoint('offline', 'errors:firstLaunch.offline');

    await page.unroute(API_ROUTES);
    await page.reload();
    await reachCheckpoint('home', getByTestId('home'));
    await tapControl('navigation:Groups');
    await reachCheckpoint('groups-empty', 'groups:list.signIn');
    await tapControl('navigation:Scorecards');
    await reachCheckpoint('scorecards-empty', 'scorecards:list.emptyTitle');

    await tapControl('navigation:Search');
    await reachCheckpoint('search-empty', 'guide:search.intro');
    await page.getByRole('searchbox').fill('united');
    await reachCheckpoint('search-results', 'guide:entries');
    await page.getByRole('searchbox').fill('xyzzy');
    await reachCheckpoint('search-no-results', 'guide:search.noResultsHint');

    await page.route(NATION_CHUNK, route => route.abort());
    await page.goto('/nations/SE');
    await reachCheckpoint('screen-load-error', 'navigation:loadFailed.title');

    await page.addInitScript(() => {
      indexedDB.open = () => {
        throw new DOMException('Internal error opening backing store', 'UnknownError');
      };
    });
    await page.goto('/');
    await reachCheckpoint('storage-error', 'navigation:startupFailed.title');
  },
};

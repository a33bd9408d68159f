import { entryId } from '../../../domain/catalogue/ids';

export const WATERLOO_VIDEO_ID = 'Kb-Mj0Nd5gw';

export const getEntryPath = (year, show, nation) => `/entries/${entryId(year, show, nation)}`;

/** Excludes the screens lower in the navigation stack, which stay in the DOM but are hidden. */
export const getVisibleByTestId = (page, testId) =>
  page.getByTestId(testId).filter({ visible: true });

export const getSearchResults = (page, groupName) =>
  page.getByRole('group', { name: groupName }).getByRole('button');

export async function openWaterlooVideo(page) {
  await page.goto(getEntryPath(1974, 'final', 'SE'));
  await page.getByRole('button', { name: 'Performance, Play' }).click();
}

/** Clicks `link` and returns the URL of the tab that it opens. The external request is stubbed. */
export async function captureOpenedUrl(link) {
  const context = link.page().context();
  await context.route(/^https:/, route => route.fulfill({ contentType: 'text/html', body: '' }));
  const newPageEvent = context.waitForEvent('page');
  await link.click();
  const newPage = await newPageEvent;
  await newPage.waitForURL(/^https:/);
  return newPage.url();
}

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { getEntryPath, getVisibleByTestId } from './support';

const UNKNOWN_PATHS = [
  '/contests/1955',
  '/contests/abc',
  '/nations/XX',
  '/entries/1',
  '/artists/1',
];

async function openResults(page, year) {
  await page.goto(`/contests/${year}`);
  await page.getByRole('tab', { name: 'Results' }).click();
}

test('1969 has four winners, and the next place is fifth', async ({ page }) => {
  await openResults(page, 1969);
  await expect(getVisibleByTestId(page, 'winner')).toHaveText([
    /Spain/,
    /United Kingdom/,
    /Netherlands/,
    /France/,
  ]);
  await expect(getVisibleByTestId(page, 'entry-row').first()).toHaveText(/^5Switzerland.*13$/);
});

test('1956 has a winner, but no points and no other place', async ({ page }) => {
  await openResults(page, 1956);
  await expect(getVisibleByTestId(page, 'winner')).toHaveText(/Refrain.*Lys Assia$/);
  await expect(page.getByText('Only the winner was announced')).toBeVisible();
  await expect(getVisibleByTestId(page, 'entry-row')).toHaveText(Array(13).fill(/^\D+$/));
});

test('the songs of the cancelled 2020 contest can be scored', async ({ page }) => {
  await page.goto('/guide');
  await getButton(page, '2020 Rotterdam Cancelled').click();
  await expect(getVisibleByTestId(page, 'entry-row')).toHaveCount(41);
  await getButton(page, 'Score this contest').click();
  await expect(page).toHaveURL('/scorecards/new?year=2020');
});

test('an entry with zero points shows 0, not a blank', async ({ page }) => {
  await page.goto(getEntryPath(2021, 'final', 'GB'));
  await expect(getVisibleByTestId(page, 'figure')).toHaveText([
    '26thPlace',
    '0Points',
    '9Running order',
  ]);
});

test('a disqualified entry shows a badge and no place or points', async ({ page }) => {
  await page.goto(getEntryPath(2024, 'final', 'NL'));
  await expect(getVisibleByTestId(page, 'figure')).toHaveText([
    '–Place',
    '–Points',
    '5Running order',
  ]);
  await expect(page.getByText('Disqualified')).toBeVisible();
});

test("a finalist links to the same song's semi-final entry", async ({ page }) => {
  await page.goto(getEntryPath(2024, 'final', 'NL'));
  await getButton(page, /^Semi-final 2, 2024 Qualified 2nd/).click();
  await expect(page).toHaveURL(getEntryPath(2024, 'semi2', 'NL'));
});

test("offline, a contest leads to an entry and to its artist's songs", async ({
  page,
  context,
}) => {
  await page.goto('/guide');
  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
  await context.setOffline(true);

  await getButton(page, /^2023/).click();
  await getButton(page, /Sweden Tattoo/).click();
  await getButton(page, 'Loreen Artist').click();
  await expect(getVisibleByTestId(page, 'song-row')).toHaveText([/Tattoo/, /Euphoria/]);
});

test('Back revisits each screen, including two screens of the same route', async ({ page }) => {
  await page.goto(getEntryPath(2023, 'final', 'SE'));
  await getButton(page, 'Loreen Artist').click();
  await getButton(page, /Euphoria/).click();
  await getButton(page, 'Sweden Nation').click();
  await expect(page.getByTestId('place-chart')).toBeVisible();

  for (const expectedHeading of ['Euphoria', 'Loreen', 'Tattoo']) {
    await getButton(page, 'Back').click();
    await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
  }
});

for (const path of UNKNOWN_PATHS) {
  test(`the unknown page ${path} offers the search`, async ({ page }) => {
    await page.goto(path);
    await expect(page.getByText('Not in the guide')).toBeVisible();
    await getButton(page, 'Search the guide').click();
    await expect(page.getByRole('searchbox')).toBeVisible();
  });
}

import { NEXT_CONTEST, writePack } from '../../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { selectOption } from './cardImage';
import { createDescendingBallot, listEntryKeys, openClosedGroup } from './seed';

const getResultRows = page => page.getByTestId('result-row');
const getComparisonButton = page => page.getByRole('button', { name: 'Us against Europe' });

test('a closed group opens on its ranking with tie-break reasons', async ({
  server,
  openPhone,
}) => {
  const { page } = await openClosedGroup(server, openPhone);
  await expect(getResultRows(page)).toHaveText([
    /^1Sweden.*3 voters · 2 twelves11\.3$/,
    /^2Estonia.*3 voters · 1 twelve9\.0Ahead of Austria with more twelves$/,
    /^3Austria.*3 voters · 0 twelves9\.0$/,
    /^4Finland.*6\.3$/,
    /^5Norway.*5\.0Ahead of Italy by running order$/,
    /^6Italy.*0 twelves5\.0$/,
  ]);
});

test('a disqualified entry is listed separately', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, {
    year: 2024,
    ballots: { Anna: { NL: 12, HR: 10 } },
  });
  await expect(getResultRows(page)).toHaveText([/^1Croatia/]);
  await expect(page.getByTestId('disqualified-row')).toHaveText(/^NetherlandsDisqualified/);
});

test('a scorecard that was opened once loads without the server', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone);
  await selectOption(page, 'Awards');
  await expect(page.getByTestId('award')).toHaveCount(5);

  await page.route('**/api/**', route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();
  await expect(getResultRows(page)).toHaveCount(6);
});

test('awards name their winners', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone);
  await selectOption(page, 'Awards');
  await expect(page.getByTestId('award')).toContainText([
    'Kindest jurorAnnaGave 9.0',
    'Toughest jurorCleoGave 5.5',
    'Closest pairAnna & Ben1.0',
    'Furthest from the roomCleo2.4',
    'Most divisive songFinlandIch kommeScores from 1 to 10',
  ]);
});

test("a juror's row opens their top ten", async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone);
  await selectOption(page, 'Jury');
  await page.getByRole('button', { name: 'Cleo' }).click();
  await expect(page.getByTestId('juror-top-ten-row')).toContainText([
    'Sweden',
    'Austria',
    'Italy',
    'Estonia',
    'Norway',
    'Finland',
  ]);
});

test('"Save my scores" creates a personal scorecard', async ({ server, openPhone }) => {
  const { page, user } = await openClosedGroup(server, openPhone, { title: 'Basel night' });
  await selectOption(page, 'Jury');
  await page.getByRole('button', { name: 'Save my scores' }).click();
  await page.getByRole('button', { name: 'Open my scorecard' }).click();

  await expect(page.getByTestId('entry-EE').getByRole('img')).toHaveAccessibleName('12 points');
  await expect
    .poll(async () => (await user.get('/scorecards')).body.scorecards)
    .toMatchObject([{ title: 'Basel night' }]);
});

test('the grid keeps its headers aligned at the 50th member', async ({ server, openPhone }) => {
  test.slow();
  const ballots = Object.fromEntries(
    Array.from({ length: 50 }, (_, index) => [`Fan ${index + 1}`, { SE: (index % 12) + 1 }]),
  );
  const { page } = await openClosedGroup(server, openPhone, { ballots });
  await selectOption(page, 'Grid');
  await page.getByTestId('grid-columns').hover();
  await page.mouse.wheel(5000, 0);

  const cell = page.getByRole('img', { name: 'Fan 50, Sweden: 2 points' });
  const header = page.getByTestId('grid-column-header').last();
  const getCenterX = async locator => {
    const { x, width } = await locator.boundingBox();
    return x + width / 2;
  };
  await expect(cell).toBeInViewport();
  await expect(page.getByText('Sweden')).toBeInViewport();
  await expect.poll(async () => (await getCenterX(header)) - (await getCenterX(cell))).toBe(0);
});

test('the official result appears only after a tap', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone);
  const swedenRow = page.getByLabel('Sweden: 1st for us, 4th for Europe');
  await selectOption(page, 'Awards');
  await expect(getComparisonButton(page)).toBeVisible();
  await expect(swedenRow).toHaveCount(0);

  await getComparisonButton(page).click();
  await expect(swedenRow).toBeVisible();
});

test('the comparison appears when results are imported later', async ({ server, openPhone }) => {
  await server.importPack(await writePack(NEXT_CONTEST));
  const { page } = await openClosedGroup(server, openPhone, {
    year: 2099,
    ballots: { Anna: { SE: 12, AT: 10, NO: 8 } },
  });
  await selectOption(page, 'Awards');
  await expect(page.getByText('No awards this time')).toBeVisible();
  await expect(getComparisonButton(page)).toHaveCount(0);

  const results = 'year,show,nation,place\n2099,final,AT,1\n2099,final,SE,2\n2099,final,NO,3';
  await server.importPack(await writePack({ 'entries.csv': results }));
  await getComparisonButton(page).click();
  await expect(page.getByTestId('closest-jurors')).toContainText('Anna67%');
});

for (const year of [1956, 2020]) {
  test(`${year} has no comparison with the official result`, async ({ server, openPhone }) => {
    const ballots = { Anna: createDescendingBallot(listEntryKeys(server, year)) };
    const { page } = await openClosedGroup(server, openPhone, { year, ballots });
    await selectOption(page, 'Awards');
    await expect(page.getByText('No awards this time')).toBeVisible();
    await expect(getComparisonButton(page)).toHaveCount(0);
  });
}

test('a group without scores shows an empty state', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, { ballots: { Anna: {} } });
  await expect(page.getByText('This group closed with no scores to rank.')).toBeVisible();
  await expect(getButton(page, 'Watch the reveal')).toHaveCount(0);
});

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  downloadCard,
  expectFlagsDrawn,
  expectTextsDrawn,
  readImageSize,
  recordCardLayout,
  selectOption,
} from './cardImage';
import { createDescendingBallot, listEntryKeys, openClosedGroup } from './seed';

const CARD_HEIGHTS = { Post: 1350, Story: 1920 };
const SAMPLE_FLAGS = {
  'Top ten': ['SE', 'EE', 'AT', 'FI', 'NO', 'IT'],
  'Full ranking': ['SE', 'EE', 'AT', 'FI', 'NO', 'IT'],
  Awards: ['FI'],
};

/** Opens the share screen from the scorecard. `captureCard` downloads and verifies the current card. */
async function openShareScreen(page, { shareLabel = 'Share', downloadLabel } = {}) {
  const getLayout = await recordCardLayout(page);
  await getButton(page, shareLabel).click();

  async function captureCard(expectedNationCodes) {
    const png = await downloadCard(page, downloadLabel);
    const layout = await getLayout();
    await expectFlagsDrawn(png, layout, expectedNationCodes);
    await expectTextsDrawn(png, layout);
    return { size: await readImageSize(png), texts: layout.texts.map(({ text }) => text) };
  }
  return { captureCard };
}

/** Waits until the app has requested the chunk `chunkName` and that import has resolved. */
async function waitForPreloadedChunk(page, chunkName) {
  const chunkUrl = await page.waitForFunction(
    name => performance.getEntriesByType('resource').find(entry => entry.name.includes(name))?.name,
    chunkName,
  );
  await chunkUrl.evaluate(async url => void (await import(url)));
}

for (const [sizeName, height] of Object.entries(CARD_HEIGHTS)) {
  test(`each ${sizeName} card is 1080x${height} with its flags and text`, async ({
    server,
    openPhone,
  }) => {
    const { page } = await openClosedGroup(server, openPhone);
    const { captureCard } = await openShareScreen(page);
    await selectOption(page, sizeName);
    for (const [kindName, nationCodes] of Object.entries(SAMPLE_FLAGS)) {
      await selectOption(page, kindName);
      expect((await captureCard(nationCodes)).size).toEqual({ format: 'png', width: 1080, height });
    }
  });
}

for (const deviceScaleFactor of [2, 2.625, 3]) {
  test(`sizes are exact at pixel ratio ${deviceScaleFactor}`, async ({ server, openPhone }) => {
    const { page } = await openClosedGroup(server, openPhone, {
      phoneOptions: { deviceScaleFactor },
    });
    const { captureCard } = await openShareScreen(page);
    for (const [sizeName, height] of Object.entries(CARD_HEIGHTS)) {
      await selectOption(page, sizeName);
      expect((await captureCard(SAMPLE_FLAGS['Top ten'])).size).toMatchObject({
        width: 1080,
        height,
      });
    }
  });
}

test('the top ten card names the contest, the group and the app', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, { title: 'Basel night' });
  const { captureCard } = await openShareScreen(page);
  expect((await captureCard(SAMPLE_FLAGS['Top ten'])).texts).toEqual(
    expect.arrayContaining([
      '2025',
      'Final · Basel',
      'Our top 6 · 3 voters',
      'Basel night',
      'Sweden',
      '11.3',
      'Sofa Jury',
      'Unofficial fan scorecard',
    ]),
  );
});

for (const [year, entryCount] of [
  [2025, 0],
  [2025, 1],
  [2025, 3],
  [2025, 10],
  [2025, 26],
  [2020, 41],
]) {
  test(`cards render ${entryCount} scored entries`, async ({ server, openPhone }) => {
    const entryKeys = listEntryKeys(server, year).slice(0, entryCount);
    const { page } = await openClosedGroup(server, openPhone, {
      year,
      ballots: { Anna: createDescendingBallot(entryKeys) },
    });
    const { captureCard } = await openShareScreen(page);
    await captureCard(entryKeys.slice(0, 10));
    await selectOption(page, 'Full ranking');
    const { texts } = await captureCard(entryKeys);
    expect(texts.filter(text => /^\d+\.0$/.test(text))).toHaveLength(entryCount);
  });
}

test('a disqualified entry is absent from every card', async ({ server, openPhone }) => {
  const ballots = { Anna: { NL: 12, HR: 10, CH: 8, FR: 6 }, Ben: { NL: 1, HR: 9, CH: 4, FR: 5 } };
  const { page } = await openClosedGroup(server, openPhone, { year: 2024, ballots });
  const { captureCard } = await openShareScreen(page);
  const expectedFlags = {
    'Top ten': ['HR', 'CH', 'FR'],
    'Full ranking': ['HR', 'CH', 'FR'],
    Awards: ['CH'],
  };
  for (const [kindName, nationCodes] of Object.entries(expectedFlags)) {
    await selectOption(page, kindName);
    expect((await captureCard(nationCodes)).texts.join()).not.toMatch(/Netherlands|Europapa/);
  }
});

test("a first card made offline shows Yugoslavia's flag", async ({ server, openPhone }) => {
  const { page, context } = await openClosedGroup(server, openPhone, {
    year: 1989,
    ballots: { Anna: { YU: 12, GB: 10 } },
  });
  await waitForPreloadedChunk(page, 'ShareGroupScreen');
  await waitForPreloadedChunk(page, 'html2canvas');
  await context.setOffline(true);
  const { captureCard } = await openShareScreen(page);
  expect((await captureCard(['YU', 'GB'])).texts).toContain('Yugoslavia');
});

test('both Swiss songs of 1956 have their own row', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, {
    year: 1956,
    ballots: { Anna: { CH2: 12, CH: 10, FR: 8 } },
  });
  const { captureCard } = await openShareScreen(page);
  const { texts } = await captureCard(['CH', 'CH', 'FR']);
  expect(texts).toEqual(expect.arrayContaining(['Refrain', 'Das alte Karussell']));
});

test('a long song title is truncated and its nation is not', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, {
    year: 2024,
    ballots: { Anna: { HR: 12, EE: 10 } },
  });
  const { captureCard } = await openShareScreen(page);
  const { texts } = await captureCard(['HR', 'EE']);
  expect(texts).toEqual(
    expect.arrayContaining(['Estonia', expect.stringMatching(/^\(Nendest\).*…$/)]),
  );
});

test('a 40-character title with emoji is drawn in full', async ({ server, openPhone }) => {
  const title = '🎉 Große Malmö-Party bei Müllers WG 🇪🇪👨‍👩‍👧💃🎤!';
  const { page } = await openClosedGroup(server, openPhone, { title });
  const { captureCard } = await openShareScreen(page);
  expect((await captureCard(SAMPLE_FLAGS['Top ten'])).texts).toContain(title);
});

test('a German card uses the decimal comma', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, { phoneOptions: { locale: 'de-DE' } });
  const { captureCard } = await openShareScreen(page, {
    shareLabel: 'Teilen',
    downloadLabel: 'Bild teilen',
  });
  const { texts } = await captureCard(SAMPLE_FLAGS['Top ten']);
  expect(texts).toEqual(expect.arrayContaining(['Schweden', '11,3']));
});

test("members' names are drawn only when enabled", async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone);
  const { captureCard } = await openShareScreen(page);
  await expect(page.getByRole('switch')).not.toBeChecked();
  await selectOption(page, 'Awards');
  expect((await captureCard(['FI'])).texts.join()).not.toMatch(/Anna|Ben|Cleo/);

  await page.getByRole('switch').click();
  expect((await captureCard(['FI'])).texts).toEqual(
    expect.arrayContaining(['Anna & Ben', 'The jury: Anna, Ben and Cleo']),
  );
});

test('a card is complete when captured while the preview is scrolled away', async ({
  server,
  openPhone,
}) => {
  const phoneOptions = { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 };
  const { page } = await openClosedGroup(server, openPhone, { phoneOptions });
  const { captureCard } = await openShareScreen(page);
  await getButton(page, 'Create link').scrollIntoViewIfNeeded();
  await page.getByRole('switch').click();
  const { texts } = await captureCard(SAMPLE_FLAGS['Top ten']);
  expect(texts).toContain('The jury: Anna, Ben and Cleo');
});

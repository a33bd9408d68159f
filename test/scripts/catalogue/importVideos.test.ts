import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startLocalYouTube } from '../../../dev/youtube';
import { indexCatalogue } from '../../../domain/catalogue/catalogue';
import { songKey } from '../../../scripts/import/songs';
import { writeChannelPack } from '../../../scripts/import/videos/channel';
import { readPerformances } from '../../../scripts/import/videos/dataset';
import { titleMatcher } from '../../../scripts/import/videos/matchTitles';
import { readShippedTables, writePack } from '../../support/catalogue';
import { withSmallCatalogue } from './support';

const shipped = indexCatalogue(await readShippedTables());

const contestant = (year, country, song, id, contest = 'senior') => ({
  [`data/${contest}/${year}/contestants/${country}/contestant.json`]: JSON.stringify({
    country,
    song,
    videoUrls:
      id && [id, 'notTheFirst'].map(each => `https://www.youtube-nocookie.com/embed/${each}`),
  }),
});

async function localYouTube(uploads, options = {}) {
  const youTube = await startLocalYouTube(uploads, options);
  onTestFinished(youTube.close);
  return { ...youTube, progress: () => {} };
}

test("the data set's first video is the performance in the last show that a song was sung in", async () => {
  const checkout = await writePack({
    ...contestant(1956, 'NL', 'VOORGOED VOORBIJ', 'secondSong1'),
    ...contestant(1974, 'SE', 'Waterloo', 'storedAlrdy'),
    ...contestant(1999, 'ZZ', 'Unknown', 'noSuchSong1'),
    ...contestant(2019, 'CH', 'She Got Me', 'finalist001'),
    ...contestant(2019, 'FI', 'Look Away', 'semiOnly001'),
    ...contestant(2019, 'FR', 'Roi', null),
    ...contestant(2019, 'PL', 'Superhero', 'juniorSong1', 'junior'),
    ...contestant(2020, 'IS', 'Think About Things', 'neverStaged'),
    ...contestant(2024, 'NL', 'Europapa', 'disqualifid'),
    'data/senior/2024/contestants/XX/contestant.json': '{',
  });
  const { videos, skipped } = await readPerformances(checkout, shipped);
  expect(videos.map(({ song, show, youTubeId }) => [songKey(song), show, youTubeId])).toEqual([
    ['1956 NL song 2', 'final', 'secondSong1'],
    ['2019 CH', 'final', 'finalist001'],
    ['2019 FI', 'semi1', 'semiOnly001'],
    ['2024 NL', 'semi2', 'disqualifid'],
  ]);
  expect(skipped).toEqual([
    expect.stringMatching(/ZZ.*no such song/),
    expect.stringMatching(/FR.*no YouTube video/),
    expect.stringMatching(/^2020.*no result/),
    expect.stringMatching(/XX.*not a contestant/),
  ]);
});

describe("an upload's title", () => {
  const match = titleMatcher(shipped);

  test.each([
    ['Nemo - The Code | Switzerland 🇨🇭 | Official Music Video | Eurovision 2024', '2024 CH music'],
    [
      'VAEB - ROA | Iceland 🇮🇸 | National Final Performance | #Eurovision2025',
      '2025 IS preselection',
    ],
    ['Go_A - SHUM - Ukraine 🇺🇦 Official Music Video - Eurovision 2021', '2021 UA music'],
    ['Jamala - 1944 (Ukraine) Official Video', '2016 UA music'],
    ['Loreen - Euphoria (Sweden) 2012 Official Preview Video', '2012 SE music'],
    ['Conchita - Rise Like a Phoenix (Austria) 2014 Music Video', '2014 AT music'],
  ])('%s means %s', (title, expected) => {
    const { song, kind } = match(title);
    expect(`${songKey(song)} ${kind}`).toBe(expected);
  });

  test.each([
    'Nemo - The Code (LIVE) | Switzerland | Grand Final | Eurovision 2024',
    'Nemo - The Code | Behind the Scenes of the Music Video',
    'Nemo - The Code (Acoustic) | Official Video',
    'Nemo - Another Single | Official Music Video',
    'Somebody - Tattoo | Sweden | Official Music Video | Junior Eurovision 2023',
    'Somebody - Tattoo | Official Music Video',
    'Loreen - Euphoria & Tattoo | Official Video',
  ])('%s means no song', title => {
    expect(match(title)).toBeUndefined();
  });
});

describe('the command', { timeout: 90_000 }, () => {
  const stage = withSmallCatalogue();
  const storedIds = async () =>
    (await stage.tables()).videos.map(video => video.providerVideoId).sort();

  test('loads a checkout of the data set', async () => {
    const checkout = await writePack(contestant(2030, 'SE', 'Midnight Ferry', '-ferry00001'));
    expect(await stage.run('import-videos', [checkout])).toMatchObject({
      code: 0,
      stdout: 'Videos: 1 added\n  + 2030 SE performance final\nImported.\n',
    });
    expect(await storedIds()).toEqual(['-aaaaaaaaa1', '-ferry00001']);
  });

  test("writes the channel's playable matches as a pack, and imports nothing", async () => {
    const others = Array.from({ length: 120 }, (_, n) => ({
      id: `other${100000 + n}`,
      title: 'News',
    }));
    const youTube = await localYouTube([
      { id: 'barred00001', title: 'Saga - Midnight Ferry | Music Video', embeddable: false },
      { id: 'forKids0001', title: 'Nordlys - Green Green Sky | Music Video', madeForKids: true },
      { id: 'newer000001', title: '=Saga - Midnight Ferry | Official Video' },
      ...others,
      { id: 'older000001', title: 'Saga - Midnight Ferry | Official Video' },
      { id: 'national001', title: 'Saga - Midnight Ferry | National Final Performance' },
      { id: 'warmWind001', title: 'The Fohn - Warm Wind | Music Video' },
    ]);
    const folder = await writePack({});
    const settings = { YOUTUBE_API_URL: youTube.apiUrl, YOUTUBE_API_KEY: youTube.apiKey };
    const { stdout } = await stage.run('import-videos', ['--out', folder], settings);

    expect(stdout).toContain('Matched 3 of 126 uploads');
    expect(await storedIds()).toEqual(['-aaaaaaaaa1']);
    const csv = await readFile(join(folder, 'videos.csv'), 'utf8');
    expect(csv).toContain('(replaces -aaaaaaaaa1)');
    expect(csv).toContain(`"'=Saga`);

    await stage.importPath(folder);
    expect(await storedIds()).toEqual(['national001', 'newer000001', 'warmWind001']);
  });
});

describe('reading the channel', () => {
  test.each([
    ['a wrong key', {}, { apiKey: 'wrong' }, 'API key not valid'],
    ['a spent quota', { quota: 1 }, {}, 'exceeded your quota'],
  ])('stops at %s and writes nothing', async (_name, options, override, message) => {
    const youTube = { ...(await localYouTube([], options)), ...override };
    const folder = await writePack({});
    await expect(writeChannelPack(shipped, folder, youTube)).rejects.toThrow(message);
    expect(existsSync(join(folder, 'videos.csv'))).toBe(false);
  });

  test('says so when YouTube cannot be reached', async () => {
    const youTube = await localYouTube([]);
    await youTube.close();
    const writing = writeChannelPack(shipped, await writePack({}), youTube);
    await expect(writing).rejects.toThrow('YouTube cannot be reached');
  });

  test('never overwrites a pack that the operator may have edited', async () => {
    const folder = await writePack({ 'videos.csv': 'checked' });
    await expect(writeChannelPack(shipped, folder, await localYouTube([]))).rejects.toThrow(
      '--out',
    );
  });
});

import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startLocalWikimedia } from '../../../dev/wikimedia';
import { fetchPhotos } from '../../../scripts/import/photos/fetchPhotos';
import { openPhotoPack } from '../../../scripts/import/photos/photoPack';
import { listSubjects } from '../../../scripts/import/photos/subjects';
import { connectToWikipedia } from '../../../scripts/import/photos/wikipedia';
import { writePack } from '../../support/catalogue';
import { withSmallCatalogue } from './support';

const stage = withSmallCatalogue();
const contactEmail = 'operator@sofajury.example';

const article = (description, image) => ({
  description,
  image,
  links: ['Eurovision Song Contest 2030'],
});
const singer = article('Swedish singer (born 2004)', 'Saga live.jpg');
const sagaFile = {
  author: '<a href="//example.org/pia">Pia</a> &amp; Bo',
  licence: 'CC BY-SA 4.0',
};
const WIKI = {
  articles: {
    Saga: { description: 'Old Norse story', image: 'Manuscript.jpg' },
    'Saga (singer)': singer,
    'Sponsor Dome': article('Indoor arena in Malmö', 'Dome.jpg'),
  },
  redirects: { 'Harbour Arena': 'Sponsor Dome' },
  files: { 'File:Saga live.jpg': sagaFile, 'File:Dome.jpg': { author: '-jo-', licence: 'CC0' } },
};

async function localWikimedia(changes = {}, troubleFor = undefined) {
  const wikimedia = await startLocalWikimedia({ ...WIKI, ...changes }, troubleFor);
  onTestFinished(wikimedia.close);
  const lines = [];
  const progress = line => lines.push(line);
  const wikipedia = connectToWikipedia({ ...wikimedia, contactEmail, progress, pauseMs: 0 });

  async function fetchInto(folder) {
    const subjects = listSubjects(await stage.catalogue(), (await stage.tables()).artists);
    const pack = await openPhotoPack(folder ?? (await writePack({})));
    await fetchPhotos(subjects, pack, wikipedia, progress);
    await pack.withRowsOf(subjects, stage.importPath);
  }
  const downloads = () => wikimedia.requests.filter(({ url }) => url.startsWith('/thumb'));
  return { ...wikimedia, wikipedia, lines, fetchInto, downloads };
}

const sagaPhoto = async () => (await stage.artistOf(2030, 'final', 'SE')).photo;
const venuePhoto = async () => (await stage.catalogue()).contest(2030).photo;
const gapsMs = requests => requests.slice(1).map(({ at }, index) => at - requests[index].at);

test('the command imports artists and venues with their credits, at one request a second', async () => {
  const { apiUrl, requests } = await localWikimedia();
  const settings = { WIKIPEDIA_API_URL: apiUrl, OPERATOR_EMAIL: contactEmail };
  const { code, stdout } = await stage.run(
    'import-photos',
    ['--out', await writePack({})],
    settings,
  );

  expect(code).toBe(0);
  expect(stdout).toContain('[2/5] 2030 Harbour Arena: photo by -jo-');
  expect(await venuePhoto()).toMatchObject({ author: '-jo-', licence: 'CC0' });
  expect(await sagaPhoto()).toMatchObject({
    author: 'Pia & Bo',
    licence: 'CC BY-SA 4.0',
    source: 'https://commons.wikimedia.org/wiki/File:Saga_live.jpg',
  });
  expect(Math.min(...gapsMs(requests))).toBeGreaterThan(950);
}, 90_000);

test.each([
  ['a list of meanings', { articles: { Saga: { ...singer, disambiguation: true } } }, 'ambiguous'],
  ['two articles that fit', { articles: { Saga: singer, 'Saga (band)': singer } }, 'ambiguous'],
  ['a namesake who never entered', { articles: { Saga: { ...singer, links: [] } } }, 'no article'],
  [
    'a page about the name',
    { articles: { Saga: { ...singer, description: 'Name list' } } },
    'no article',
  ],
  [
    'a redirect to a partner',
    { articles: { Bo: singer }, redirects: { Saga: 'Bo' } },
    'no article',
  ],
  ['no picture', { articles: { Saga: article('Swedish singer') } }, 'no free picture'],
  ...[
    ['a file that is not on Commons', { local: true }, 'not on Wikimedia Commons'],
    ['a non-commercial licence', { licence: 'CC BY-NC 4.0' }, 'licence is CC BY-NC'],
    ['no author', { author: '' }, 'no usable credit'],
    ['half a picture', { broken: true }, 'could not be fetched'],
  ].map(([name, file, why]) => [
    name,
    { files: { 'File:Saga live.jpg': { ...sagaFile, ...file } } },
    why,
  ]),
])('an artist with %s is skipped', async (_name, changes, reason) => {
  const { fetchInto, lines } = await localWikimedia(changes);
  await fetchInto();
  expect(lines.find(line => line.includes('Saga: skipped'))).toContain(reason);
  expect(await sagaPhoto()).toBeNull();
});

test("an artist's key settles an ambiguous title", async () => {
  const rows = ['semi1', 'final'].map(show => `2030,${show},SE,Saga Lind`);
  await stage.import({ 'entries.csv': ['year,show,nation,artist_key', ...rows].join('\n') });
  const articles = { Saga: { disambiguation: true }, 'Saga Lind': singer };
  await (await localWikimedia({ articles })).fetchInto();
  expect(await sagaPhoto()).toMatchObject({ author: 'Pia & Bo' });
});

test('it waits for as long as a lagging or overloaded service asks', async () => {
  const troubles = ['lag', 'tooMany'];
  const { fetchInto, requests } = await localWikimedia({}, () => troubles.shift());
  await fetchInto();
  expect(requests[0].url).toContain('maxlag=5');
  expect(Math.min(...gapsMs(requests.slice(0, 3)))).toBeGreaterThan(950);
  expect(await sagaPhoto()).not.toBeNull();
});

test('it asks about fifty titles at a time', async () => {
  const { wikipedia, requests } = await localWikimedia();
  const titles = Array.from({ length: 120 }, (_, n) => `artist ${n}`);
  expect((await wikipedia.articles(titles, 2030)).size).toBe(120);
  expect(requests).toHaveLength(3);
});

test('a stopped run carries on without fetching a picture twice', async () => {
  const folder = await writePack({});
  const failing = await localWikimedia({}, url => (/thumb.*Saga/.test(url) ? 'down' : undefined));
  await expect(failing.fetchInto(folder)).rejects.toThrow('Run the command again later');

  const { fetchInto, downloads, lines } = await localWikimedia();
  await fetchInto(folder);
  expect(lines[0]).toBe('Carrying on: 1 of 5 are in the pack already.');
  expect(downloads()).toMatchObject([{ url: expect.stringContaining('Saga') }]);
  expect([await venuePhoto(), await sagaPhoto()]).not.toContain(null);
});

test("another run undoes neither the operator's correction nor a rejection", async () => {
  const folder = await writePack({});
  const { fetchInto, downloads } = await localWikimedia();
  await fetchInto(folder);

  const list = join(folder, 'photos.csv');
  await writeFile(list, (await readFile(list, 'utf8')).replace('Saga_live.jpg,', '$&yes'));
  await stage.importPath(folder);
  await stage.import({ 'photos.csv': 'year,author\n2030,Jo Ek' });

  await fetchInto(folder);
  expect(downloads()).toHaveLength(2);
  expect([await venuePhoto(), await sagaPhoto()]).toMatchObject([{ author: 'Jo Ek' }, null]);
});

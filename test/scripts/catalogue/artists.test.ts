import { expect, test } from 'vitest';
import { problemsOf, SMALL_PACK, withSmallCatalogue } from './support';

const stage = withSmallCatalogue();
const MUSICBRAINZ_ID = '0b3a1c52-7d0e-4f55-9a41-2f6d8c7e9b10';

const billed = (...rows) => ({
  'entries.csv': [
    'year,show,nation,artist,artist_key,song',
    ...rows.map(row => `${row},A Song`),
  ].join('\n'),
});
const idOf = async (...entry) => (await stage.artistOf(...entry)).id;

test('a row with no key belongs to the only artist billed under that name', async () => {
  await stage.import(billed('2031,final,NO,SAGA,'));
  expect(await idOf(2031, 'final', 'NO')).toBe(await idOf(2030, 'final', 'SE'));
});

test('a key joins another billing to a stored artist, who keeps their name', async () => {
  await stage.import(billed('2031,final,SE,Saga & Friends,Saga'));
  const saga = { id: await idOf(2030, 'final', 'SE'), name: 'Saga' };
  expect(await stage.artistOf(2031, 'final', 'SE')).toMatchObject(saga);
});

test('a key sets a namesake apart, after which a new row must say which is meant', async () => {
  await stage.import(billed('2031,final,NO,Saga,Saga_(band)'));
  expect(await idOf(2031, 'final', 'NO')).not.toBe(await idOf(2030, 'final', 'SE'));
  expect(await stage.import(SMALL_PACK)).toEqual([]);

  expect(await problemsOf(stage.import(billed('2031,final,AT,Saga,')))).toEqual([
    'entries.csv, line 2, column artist_key: is needed, because several artists are billed as "Saga". ' +
      'Give "Saga (band)" or "Saga", or a new artist\'s key',
  ]);
});

test('a namesake who reaches the final needs no key again', async () => {
  await stage.import(billed('2030,semi1,AT,Saga,Saga (band)'));
  await stage.import(billed('2030,final,AT,Saga,'));
  expect(await idOf(2030, 'final', 'AT')).toBe(await idOf(2030, 'semi1', 'AT'));
});

test('correcting a billing without the key column keeps the key', async () => {
  await stage.import(billed('2031,final,NO,Sagga,Saga (band)'));
  await stage.import({ 'entries.csv': 'year,show,nation,artist\n2031,final,NO,Saga' });
  expect(await stage.artistOf(2031, 'final', 'NO')).toMatchObject({
    key: 'Saga (band)',
    name: 'Saga',
  });
});

test("an artist's details survive a new key or accent, but do not pass to a replacement", async () => {
  const address = `https://musicbrainz.org/artist/${MUSICBRAINZ_ID}`;
  await stage.import({
    'entries.csv': `year,show,nation,musicbrainz_id\n2030,semi1,AT,${address}`,
  });

  await stage.import(billed('2030,semi1,AT,The Fohn,The Fohn (band)'));
  expect(await stage.artistOf(2030, 'semi1', 'AT')).toMatchObject({
    musicbrainzId: MUSICBRAINZ_ID,
  });
  await stage.import(billed('2030,semi1,AT,Someone Else,'));
  expect(await stage.artistOf(2030, 'semi1', 'AT')).toMatchObject({
    key: null,
    musicbrainzId: null,
  });
  expect((await stage.tables()).artists).toHaveLength(3);
});

test("one row sets a MusicBrainz id, and blanks in all of the artist's rows clear it", async () => {
  const importIds = async (...rows) => {
    await stage.import({ 'entries.csv': ['year,show,nation,musicbrainz_id', ...rows].join('\n') });
    return (await stage.artistOf(2030, 'final', 'SE')).musicbrainzId;
  };
  expect(await importIds(`2030,semi1,SE,${MUSICBRAINZ_ID}`, '2030,final,SE,')).toBe(MUSICBRAINZ_ID);
  expect(await importIds('2030,final,SE,')).toBe(MUSICBRAINZ_ID);
  expect(await importIds('2030,semi1,SE,', '2030,final,SE,')).toBeNull();
});

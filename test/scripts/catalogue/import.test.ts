import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { readVersion } from '../../../server/catalogue/tables';
import { writePack } from '../../support/catalogue';
import { problemsOf, SMALL_PACK, withSmallCatalogue } from './support';

const stage = withSmallCatalogue();
const entries = (columns, ...rows) => ({
  'entries.csv': [`year,show,nation,${columns}`, ...rows].join('\n'),
});

describe('an import', () => {
  test('changes nothing when repeated', async () => {
    const before = [await stage.tables(), await readVersion(stage.pool)];
    expect(await stage.import(SMALL_PACK)).toEqual([]);
    expect([await stage.tables(), await readVersion(stage.pool)]).toEqual(before);
  });

  test('corrects only the rows and columns that the pack has', async () => {
    const before = await stage.tables();
    const { id } = await stage.entry(2030, 'final', 'SE');
    await stage.import(entries('song,points', '2030,final,SE,Morning Ferry,'));

    const correction = { song: 'Morning Ferry', points: null, changedAt: expect.any(Number) };
    expect(await stage.tables()).toEqual({
      ...before,
      entries: before.entries.map(row => (row.id === id ? { ...row, ...correction } : row)),
    });
  });

  test("adds to a nation's names, and a cleared one falls back to English", async () => {
    await stage.import({ 'nations.csv': 'code,fr,de\nSE,Suède,' });
    const { nationName } = await stage.catalogue();
    expect(['fr', 'de'].map(language => nationName('SE', language))).toEqual(['Suède', 'Sweden']);
  });

  test('joins files that give different columns of a row, unless they disagree', async () => {
    const lineUp = entries('artist,song', '2031,final,SE,Tove,Rain');
    await stage.import({ ...lineUp, 'entries2.csv': 'year,show,nation,place\n2031,final,SE,3' });
    expect(await stage.entry(2031, 'final', 'SE')).toMatchObject({ song: 'Rain', place: 3 });

    const rival = { 'entries2.csv': 'year,show,nation,song\n2031,final,se,Snow' };
    expect(await problemsOf(stage.import({ ...lineUp, ...rival }))).toEqual([
      expect.stringContaining(
        'entries2.csv, line 2, column song: disagrees with entries.csv, line 2',
      ),
    ]);
  });

  test('swaps two slots of a running order, but will not fill one twice', async () => {
    expect(await problemsOf(stage.import(entries('running_order', '2030,final,SE,1')))).toEqual([
      'entries.csv, line 2, column running_order: NO also has slot 1 in this show',
    ]);
    await stage.import(entries('running_order', '2030,final,SE,1', '2030,final,NO,2'));
    expect(await stage.entry(2030, 'final', 'SE')).toMatchObject({ runningOrder: 1 });
  });

  test('lists every problem and changes nothing', async () => {
    const before = await stage.tables();
    const pack = {
      'contests.csv': 'year,host_city,host_country\n2030,Lund,SE\n2032,Graz,AT',
      'shows.csv': 'year,show,date\n2032,final,2032-05-15\n2033,final,2033-05-14',
      'videos.csv': `year,nation,kind,show,youtube_id
2030,AT,performance,final,aaaaaaaaaa2
2031,AT,music,,aaaaaaaaaa3`,
      ...entries(
        'artist,song,place,status',
        '2030,final,SE,Saga,,first,out',
        '2030,semi2,ZZ,Nobody,Nothing,,',
        '2032,final,AT,Fine,Fine,,',
      ),
    };
    expect(await problemsOf(stage.import(pack))).toEqual([
      'entries.csv, line 2, column song: must not be blank',
      'entries.csv, line 2, column place: "first" is not a whole number from 1 to 999',
      'entries.csv, line 2, column status: "out" is not one of competing, disqualified, withdrawn',
      'entries.csv, line 3, column nation: "ZZ" is not a known nation. Correct it, or add it to nations',
      'entries.csv, line 3, column show: there is no semi2 in 2030. Add it to shows',
      'contests.csv, line 3, column venue: is needed, because this row is not in the catalogue yet',
      'shows.csv, line 3, column year: there is no contest in 2033. Add it to contests',
      'videos.csv, line 2, column show: 2030 AT has no entry in final',
      'videos.csv, line 3, column nation: 2031 AT has no entry',
    ]);
    expect(await stage.tables()).toEqual(before);
  });

  test('keeps none of its rows if the database fails halfway', async ({ onTestFinished }) => {
    const before = await stage.tables();
    await stage.pool.query("ALTER TABLE fan_clubs ADD CONSTRAINT fault CHECK (name <> 'Last')");
    onTestFinished(() => stage.pool.query('ALTER TABLE fan_clubs DROP CONSTRAINT fault'));

    const pack = {
      ...entries('place', '2030,final,SE,9'),
      'fan-clubs.csv': 'nation,name\nSE,Last',
    };
    await expect(stage.import(pack)).rejects.toThrow('fault');
    expect(await stage.tables()).toEqual(before);
  });

  test('takes turns with others, so none undoes a correction', async () => {
    await Promise.all([
      stage.import(entries('place', '2030,final,SE,2')),
      stage.import(entries('points', '2030,final,SE,7')),
      stage.import(entries('song', '2030,final,SE,Ferry')),
    ]);
    expect(await stage.entry(2030, 'final', 'SE')).toMatchObject({
      place: 2,
      points: 7,
      song: 'Ferry',
    });
  });

  test('makes a later version even if the last came from a fast clock', async () => {
    const future = Date.now() + 1e9;
    await stage.pool.query('INSERT INTO catalogue_versions VALUES ($1)', [future]);
    await stage.import(entries('place', '2030,final,SE,2'));
    expect((await stage.entry(2030, 'final', 'SE')).changedAt).toBeGreaterThan(future);
  });
});

describe('removal', () => {
  test("takes an entry's videos and its artist with it, and can be repeated", async () => {
    const pack = entries('song,remove', '2030,semi1,AT,,yes');
    expect(await stage.import(pack)).toMatchObject([
      { table: 'artists', removed: [{ name: 'The Föhn' }] },
      { table: 'entries', removed: [{ song: 'Warm Wind' }] },
      { table: 'videos', removed: [{ kind: 'music' }] },
    ]);
    expect((await stage.tables()).entries).toHaveLength(3);
    expect(await stage.import(pack)).toEqual([]);
  });

  test('of a contest, show or nation needs that of all that is in it', async () => {
    const contest = { 'contests.csv': 'year,remove\n2031,yes' };
    const show = year => ({ 'shows.csv': `year,show,remove\n${year},final,yes` });
    const nation = { 'nations.csv': 'code,remove\nAT,yes' };
    expect(await problemsOf(stage.import({ ...contest, ...show(2030), ...nation }))).toEqual([
      'nations.csv, line 2, column remove: it still has entries. Remove those too',
      'contests.csv, line 2, column remove: it still has shows. Remove those too',
      'shows.csv, line 2, column remove: it still has entries. Remove those too',
    ]);
    await stage.import({ ...contest, ...show(2031) });
    expect((await stage.tables()).contests).toMatchObject([{ year: 2030 }]);
  });
});

describe('the command', () => {
  test('prints the same with --dry-run, and writes nothing', async () => {
    const before = await stage.tables();
    const folder = await writePack({
      ...entries('place,points', '2030,final,SE,2,'),
      'fan-clubs.csv': 'nation,name,remove\nSE,Ferry Fans,yes\nNO,Sky Watchers,',
    });
    const report = `Entries: 1 changed
  ~ 2030 SE final, "Midnight Ferry" by Saga: place 1 → 2, points 300 → blank
Fan clubs: 1 added, 1 removed
  + Sky Watchers
  - Ferry Fans
`;
    const dryRun = await stage.run('import', [folder, '--dry-run']);
    expect(dryRun).toMatchObject({ code: 0, stdout: `${report}Dry run: nothing was written.\n` });
    expect(await stage.run('import', [folder], { npm_config_dry_run: 'true' })).toEqual(dryRun);
    expect(await stage.tables()).toEqual(before);
    expect(await stage.run('import', [folder])).toMatchObject({
      code: 0,
      stdout: `${report}Imported.\n`,
    });
  }, 90_000);

  test('fails with a message and no stack trace', async () => {
    const folder = await writePack(entries('place', '2030,final,SE,top'));
    expect(await stage.run('import', [folder])).toMatchObject({
      code: 1,
      stderr: `Nothing was imported. The pack has 1 problem:
  entries.csv, line 2, column place: "top" is not a whole number from 1 to 999\n`,
    });
    expect((await stage.run('import', [folder, '--dry'])).stderr).toMatch(/^Usage:/);
    await expect(stage.importPath(randomUUID())).rejects.toThrow('There is no folder or file at');
    await expect(stage.import({})).rejects.toThrow('There is no CSV file in');
  }, 90_000);
});

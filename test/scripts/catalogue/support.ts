import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { indexCatalogue } from '../../../domain/catalogue/catalogue';
import { entryId } from '../../../domain/catalogue/ids';
import { importPack } from '../../../scripts/import/importPack';
import { PackError } from '../../../scripts/import/problems';
import { readTables } from '../../../server/catalogue/tables';
import { createPool } from '../../../server/db/pool';
import { writePack } from '../../support/catalogue';
import { createTestDatabase } from '../../support/database';

export const SMALL_PACK = {
  'nations.csv': 'code,en,de\nSE,Sweden,Schweden\nNO,Norway,Norwegen\nAT,Austria,Österreich',
  'contests.csv': `year,host_city,host_country,venue,cancelled
2030,Malmö,SE,Harbour Arena,
2031,Tromsø,NO,Aurora Hall,yes`,
  'shows.csv':
    'year,show,date\n2030,semi1,2030-05-07\n2030,final,2030-05-18\n2031,final,2031-05-17',
  'entries.csv': `year,show,nation,artist,song,running_order,place,points,status
2030,semi1,SE,Saga,Midnight Ferry,1,1,120,
2030,semi1,AT,The Föhn,Warm Wind,2,2,0,competing
2030,final,SE,Saga,Midnight Ferry,2,1,300,
2030,final,NO,Nordlys,"Green, Green; ""Sky""",1,,,disqualified`,
  'videos.csv': 'year,nation,kind,show,youtube_id\n2030,AT,music,,-aaaaaaaaa1',
  'fan-clubs.csv': 'nation,name,url\nSE,Ferry Fans,https://ferry.example/',
};

/** The lines of the message with which an import is refused. */
export async function problemsOf(importing) {
  const error = await importing.then(
    () => new Error('The pack was accepted'),
    thrown => thrown,
  );
  if (!(error instanceof PackError)) throw error;
  return error.message.split('\n  ').slice(1);
}

/** Gives each test of a file a database that holds the small pack, and an empty media store. */
export function withSmallCatalogue() {
  let database;
  const stage = {
    pool: undefined,
    mediaDir: '',
    importPath: (path, options = {}) =>
      importPack(stage.pool, path, { mediaDir: stage.mediaDir, ...options }),
    import: async (files, options = {}) => stage.importPath(await writePack(files), options),
    tables: () => readTables(stage.pool),
    catalogue: async () => indexCatalogue(await stage.tables()),
    entry: async (year, show, nation) =>
      (await stage.catalogue()).entry(entryId(year, show, nation)),
    artistOf: async (...entry) =>
      (await stage.catalogue()).artist((await stage.entry(...entry)).artistId),

    /** Runs an operator's command as a process of its own. */
    run(script, args, settings = {}) {
      const env = {
        ...process.env,
        DATABASE_URL: database.url,
        MEDIA_DIR: stage.mediaDir,
        ...settings,
      };
      const command = ['--import', 'tsx', `scripts/${script}.ts`, ...args];
      return new Promise(resolve => {
        execFile(process.execPath, command, { env }, (error, stdout, stderr) =>
          resolve({ code: error?.code ?? 0, stdout, stderr }),
        );
      });
    },
  };

  beforeAll(async () => {
    database = await createTestDatabase('tables');
    stage.pool = createPool(database.url, 3);
  });
  beforeEach(async () => {
    await stage.pool.query('TRUNCATE nations, artists, catalogue_removals CASCADE');
    stage.mediaDir = join(await writePack({}), 'media');
    await stage.import(SMALL_PACK);
  });
  afterAll(async () => {
    await stage.pool.end();
    await database.drop();
  });
  return stage;
}

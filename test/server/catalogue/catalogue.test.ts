import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { API_PREFIX } from '../../../domain/api';
import { entryId } from '../../../domain/catalogue/ids';
import { applyChanges, snapshotSchema } from '../../../domain/catalogue/sync';
import { writePack } from '../../support/catalogue';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const snapshot = async () => (await server.anonymous.get('/catalogue')).body;
const changesSince = async time =>
  (await server.anonymous.get(`/catalogue/changes?since=${time}`)).body;
const importFiles = async files => server.importPack(await writePack(files));
const setPoints = points =>
  importFiles({ 'entries.csv': `year,show,nation,points\n1974,final,SE,${points}` });

describe('the snapshot', () => {
  test('needs no sign-in, and holds just what the schema names', async () => {
    const body = await snapshot();
    expect(body.tables.entries).toHaveLength(2175);
    expect(snapshotSchema.parse(body)).toEqual(body);
    expect(body.tables.shows[0].date).toBe('1956-05-24');
  });

  test.each([
    ['gzip, deflate, br', 'br', brotliDecompressSync],
    ['br;q=0, GZIP;q=0.5', 'gzip', gunzipSync],
    ['identity', undefined, body => body],
  ])('is encoded for %s', async (accepted, encoding, decode) => {
    const url = `${API_PREFIX}/catalogue`;
    const answer = await server.app.inject({ url, headers: { 'accept-encoding': accepted } });
    expect(answer.headers['content-encoding']).toBe(encoding);
    expect(JSON.parse(decode(answer.rawPayload))).toEqual(await snapshot());
  });

  test('is not sent again until an import changes its ETag', async () => {
    const etag = (await server.anonymous.get('/catalogue')).headers.get('etag');
    const revalidate = () => server.anonymous.get('/catalogue', { 'if-none-match': etag });
    expect(await revalidate()).toMatchObject({ status: 304, body: undefined });
    await setPoints(25);
    expect((await revalidate()).status).toBe(200);
  });

  test('stays under 300 KB with a video for every entry', async () => {
    const catalogue = await server.context.catalogue.latest();
    const rows = catalogue.entries.map(({ year, nationCode, songNumber, showId, id }) => {
      const video = createHash('sha256').update(id).digest('base64url').slice(0, 11);
      return [year, nationCode, songNumber, 'performance', catalogue.show(showId).kind, video];
    });
    await importFiles({
      'videos.csv': ['year,nation,song_number,kind,show,youtube_id', ...rows].join('\n'),
    });
    for (const encoding of ['br', 'gzip']) {
      const { headers } = await server.anonymous.get('/catalogue', { 'accept-encoding': encoding });
      expect(Number(headers.get('content-length') ?? NaN)).toBeLessThan(300_000);
    }
  });
});

describe('the changes', () => {
  test('are empty when nothing has been imported since', async () => {
    const { changedAt } = await snapshot();
    const changes = await changesSince(new Date(changedAt + 5).toISOString());
    expect(changes).toMatchObject({ from: changedAt, changedAt });
    expect([Object.values(changes.changed).flat(), changes.removed]).toEqual([[], {}]);
  });

  test('lead from every earlier version to the present one, through removal and return', async () => {
    const andorra = 'year,show,nation,artist,song,remove\n2004,semi1,AD,Marta Roure,Jugarem,';
    const versions = [await snapshot()];
    for (const remove of ['no', 'yes', 'no', 'yes']) {
      await importFiles({ 'entries.csv': andorra + remove });
      const present = await snapshot();
      for (const old of versions) {
        expect(applyChanges(old, await changesSince(old.changedAt))).toEqual(present);
      }
      versions.push(present);
    }
    const changes = await changesSince(versions[0].changedAt);
    expect(changes.removed.entries).toEqual([entryId(2004, 'semi1', 'AD')]);
    expect(changes.changed.entries).toEqual([]);
  });

  test('include an import that began before a fetch and committed after it', async () => {
    const blocker = await server.pool.connect();
    await blocker.query('BEGIN; LOCK TABLE entries IN SHARE MODE');
    const importing = setPoints(99);
    const waiting =
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    await expect.poll(async () => (await server.pool.query(waiting)).rowCount).toBe(1);

    const during = await snapshot();
    await blocker.query('COMMIT');
    blocker.release();
    await importing;
    expect((await changesSince(during.changedAt)).changed.entries).toMatchObject([
      { song: 'Waterloo', points: 99 },
    ]);
  });

  test.each(['', 'yesterday', '-1', '1e99', '1&since=2'])('are refused since "%s"', async since => {
    expect(await changesSince(since)).toMatchObject({ code: 'invalid_request' });
  });
});

describe('the media store', () => {
  test('serves an imported photo, to be cached for a year', async () => {
    const canvas = { width: 40, height: 30, channels: 3, background: 'teal' };
    await importFiles({
      'photos.csv': 'year,file,author,licence,source\n1956,hall.png,Pia,CC0,https://photos.example',
      'hall.png': await sharp({ create: canvas }).png().toBuffer(),
    });
    const answer = await fetch(server.url + (await snapshot()).tables.contests[0].photo.url);
    expect(Object.fromEntries(answer.headers)).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
    });
    expect(await sharp(await answer.arrayBuffer()).metadata()).toMatchObject({ width: 40 });
  });

  test.each(['', 'abc123.webp', 'notes.txt'])('has nothing at /media/%s', async name => {
    await writeFile(join(server.mediaDir, 'notes.txt'), 'private');
    const answer = await fetch(`${server.url}/media/${name}`);
    expect(answer.status).toBe(404);
    expect(answer.headers.get('cache-control') ?? '').not.toContain('immutable');
  });
});

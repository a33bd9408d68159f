import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { entryId, showId } from '../../../domain/catalogue/ids';
import { NEXT_CONTEST, writePack } from '../../support/catalogue';
import { startTestServer } from '../../support/server';

const FINAL_ID = showId(2099, 'final');
const SOLO_SCORED_ENTRY_ID = entryId(2099, 'final', 'SE');
const GROUP_SCORED_ENTRY_ID = entryId(2099, 'final', 'NO');

let server, user;

const importFiles = async files => server.importPack(await writePack(files));
const removeEntry = nation =>
  importFiles({ 'entries.csv': `year,show,nation,remove\n2099,final,${nation},yes` });
const getLineUp = async () => (await server.context.catalogue.latest()).lineUp(FINAL_ID);

beforeEach(async () => {
  server = await startTestServer();
  await importFiles(NEXT_CONTEST);
  user = await server.signIn();

  const updatedAt = Date.now();
  await user.put(`/scorecards/${randomUUID()}`, {
    showId: FINAL_ID,
    title: null,
    createdAt: updatedAt,
    updatedAt,
    scores: { [SOLO_SCORED_ENTRY_ID]: { value: 12 } },
  });
  const groupId = randomUUID();
  await user.post('/groups', {
    id: groupId,
    showId: FINAL_ID,
    displayName: 'Anna',
    title: null,
    hiddenBoard: false,
  });
  await user.put(`/groups/${groupId}/scores/${GROUP_SCORED_ENTRY_ID}`, { value: 8, updatedAt });
});
afterEach(() => server.close());

test.each([
  ['solo', 'SE'],
  ['group', 'NO'],
])('an entry with a %s score cannot be removed', async (_scoreKind, nation) => {
  const reason = 'this entry has scores. To hide it, set its status to withdrawn';
  await expect(removeEntry(nation)).rejects.toMatchObject({
    problems: [{ file: 'entries.csv', line: 2, column: 'remove', reason }],
  });
  expect(await getLineUp()).toHaveLength(3);
});

test('an unscored entry of a scored show can be removed', async () => {
  await removeEntry('AT');
  expect(await getLineUp()).toHaveLength(2);
});

test('a show with a scorecard or a group cannot be removed', async () => {
  await expect(importFiles({ 'shows.csv': 'year,show,remove\n2099,final,yes' })).rejects.toThrow(
    'shows.csv, line 2, column remove: this show has scorecards or groups',
  );
});

test('a score stays attached when the song, artist and running order are corrected', async () => {
  await importFiles({
    'entries.csv': 'year,show,nation,artist,song,running_order\n2099,final,SE,Tove,Rain,7',
  });
  const [scorecard] = (await user.get('/scorecards')).body.scorecards;
  expect(scorecard.scores).toMatchObject({ [SOLO_SCORED_ENTRY_ID]: { value: 12 } });
  expect((await server.context.catalogue.latest()).entry(SOLO_SCORED_ENTRY_ID).song).toBe('Rain');
});

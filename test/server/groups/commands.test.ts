import { execFile } from 'node:child_process';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { banAccount } from '../../../server/groups/moderation';
import { enter, entry, openGroup, person, refusal, useServer } from './support';

let server;
useServer(started => (server = started));

function runScript(script, ...args) {
  const env = { ...process.env, DATABASE_URL: server.database.url, PORT: new URL(server.url).port };
  return new Promise(resolve => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', script, ...args],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
    onTestFinished(() => void child.kill());
  });
}

const matchFailure = text => ({ exitCode: 1, output: expect.stringContaining(text) });

describe('npm run moderate', { timeout: 60_000 }, () => {
  const runModerate = (...args) => runScript('scripts/moderate.ts', ...args);

  async function createReport() {
    const group = await openGroup(server, { title: 'Sofa night' });
    const member = await group.guest('Rude name');
    const sendReport = () => group.host.post(`${group.path}/members/2/report`, { reason: 'name' });
    await sendReport();
    return { group, member, sendReport };
  }

  beforeEach(async () => {
    await server.pool.query('TRUNCATE reports RESTART IDENTITY');
  });

  test('lists a report with the name at the time of the report', async () => {
    const { group, member } = await createReport();
    await member.patch(`${group.path}/me`, { displayName: 'Angel' });

    const { output } = await runModerate('reports');
    expect(output).toContain(`${member.email}, as "Rude name" in "Sofa night"`);
  });

  test('lists a repeated report once', async () => {
    const { sendReport } = await createReport();
    expect((await sendReport()).status).toBe(204);

    expect((await runModerate('reports')).output.match(/^#\d+/gm)).toEqual(['#1']);
  });

  test('dismisses a report', async () => {
    await createReport();
    await runModerate('dismiss', '1');

    expect((await runModerate('reports')).output).toContain('No open reports.');
  });

  test('a ban disconnects the account and refuses its requests', async () => {
    const group = await openGroup(server);
    const host = await enter(server, group.host, group);
    await runModerate('ban', group.host.email.toUpperCase());

    await expect.poll(() => host.socket.connected).toBe(false);
    expect(await group.host.get('/groups')).toMatchObject(refusal(403, 'banned'));
  });

  test("a ban closes the account's group and removes its name and title", async () => {
    const group = await openGroup(server, { title: 'Rude title' });
    const anna = await enter(server, await group.guest('Anna'), group);
    await runModerate('ban', group.host.email);

    await expect.poll(() => anna.heard('closed')[0]?.group).toMatchObject({ title: null });
    expect(anna.heard('members').at(-1).members).toMatchObject([{ displayName: 'Anna' }]);
  });

  test('unbans an account', async () => {
    const user = await person(server);
    await banAccount(server.pool, user.email, server.clock.now());
    await runModerate('unban', user.email);

    expect((await user.get('/groups')).status).toBe(200);
  });

  test('prints the usage when an argument is missing', async () => {
    expect(await runModerate('ban')).toEqual(matchFailure('Usage:'));
  });

  test('names an unknown account', async () => {
    expect(await runModerate('ban', 'no@example.com')).toEqual(
      matchFailure('no account for no@example.com'),
    );
  });
});

describe('npm run dev:party', { timeout: 90_000 }, () => {
  test('adds guests who score and react until the group closes', async () => {
    const group = await openGroup(server, { displayName: 'Astrid' });
    await group.host.patch(group.path, { onStageEntryId: entry('SE') });
    const host = await enter(server, group.host, group);
    const exited = runScript('dev/party.ts', group.code.toLowerCase());

    const getOnStageScores = () => Object.keys(host.cells()).filter(cell => cell.endsWith('/SE'));
    await expect.poll(getOnStageScores, { timeout: 60_000 }).toHaveLength(11);
    await expect.poll(() => host.reactions().length).toBeGreaterThan(0);
    await group.host.post(`${group.path}/close`);
    expect(await exited).toEqual({
      exitCode: 0,
      output: expect.stringContaining('Astrid 2 joined'),
    });
  });

  test('fails on an unknown code', async () => {
    expect(await runScript('dev/party.ts', 'AAAAAA', '3')).toEqual(
      matchFailure('No group has that code.'),
    );
  });
});

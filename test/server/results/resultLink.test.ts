import { convert } from 'html-to-text';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { entryId, showId } from '../../../domain/catalogue/ids';
import { openGroup, useServer } from '../groups/support';

let server;
useServer(startedServer => (server = startedServer));

const BALLOTS = [
  { SE: 12, EE: 9, FI: 7, NO: 1 },
  { SE: 11, EE: 8, FI: 4, NO: 2 },
];

/** Creates and closes a group of Hanna and Bartholomew, then creates its result link. */
async function createLinkedGroup({ year = 2025, title = 'Basel night', ballots = BALLOTS } = {}) {
  const group = await openGroup(server, { title, showId: showId(year, 'final') });
  const guest = await group.guest('Bartholomew');
  for (const [index, user] of [group.host, guest].entries()) {
    for (const [nationCode, value] of Object.entries(ballots[index] ?? {})) {
      const scorePath = `${group.path}/scores/${entryId(year, 'final', nationCode)}`;
      expect((await user.put(scorePath, { value, updatedAt: Date.now() })).status).toBe(200);
    }
  }
  await group.host.post(`${group.path}/close`);
  const linkPath = `${group.path}/result-link`;
  const { body } = await group.host.put(linkPath);
  return { ...group, guest, linkPath, token: body.group.resultToken };
}

const fetchResult = path => fetch(`${server.url}/results/${path}`);
const fetchMarkup = async path => (await fetchResult(path)).text();
const readMetaTag = (markup, property) =>
  markup.match(new RegExp(`property="${property}" content="([^"]*)"`))[1];
const readRows = markup =>
  [...markup.matchAll(/<li>(.*?)<\/li>/gs)].map(([, row]) =>
    convert(row, { wordwrap: false, selectors: [{ selector: 'img', format: 'skip' }] }),
  );

test('the page shows the ranking without authentication', async () => {
  const { token } = await createLinkedGroup();
  expect(readRows(await fetchMarkup(token))).toEqual([
    '1 Sweden Bara bada bastu · KAJ 11.5',
    '2 Estonia Espresso Macchiato · Tommy Cash 8.5',
    '3 Finland Ich komme · Erika Vikman 5.5',
    '4 Norway Lighter · Kyle Alessandro 1.5',
  ]);
});

test('the token encodes 256 bits', async () => {
  const { token } = await createLinkedGroup();
  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
});

test('the link preview has the title and the top three', async () => {
  const markup = await fetchMarkup((await createLinkedGroup()).token);
  expect(readMetaTag(markup, 'og:title')).toBe('Basel night · Final 2025');
  expect(readMetaTag(markup, 'og:description')).toBe(
    '1. Sweden (11.5) · 2. Estonia (8.5) · 3. Finland (5.5)',
  );
});

test("the preview image is 1200x630 with the winner's flag in the center", async () => {
  const markup = await fetchMarkup((await createLinkedGroup()).token);
  const response = await fetch(server.url + new URL(readMetaTag(markup, 'og:image')).pathname);
  const image = sharp(Buffer.from(await response.arrayBuffer()));
  expect(await image.metadata()).toMatchObject({ format: 'png', width: 1200, height: 630 });

  const centerPixel = { left: 600, top: 246, width: 1, height: 1 };
  const [red, green, blue] = await image.extract(centerPixel).raw().toBuffer();
  const isYellow = red > 220 && green > 180 && blue < 100;
  expect(isYellow).toBe(true);
});

test('the page contains no member name, join code or group id', async () => {
  const { token, code, id } = await createLinkedGroup();
  const markup = await fetchMarkup(token);
  for (const secret of ['Hanna', 'Bartholomew', code, id]) expect(markup).not.toContain(secret);
});

test("the page does not depend on individual members' scores", async () => {
  const first = await createLinkedGroup({ ballots: [{ SE: 12 }, { SE: 4 }] });
  const second = await createLinkedGroup({ ballots: [{ SE: 8 }, { SE: 8 }] });
  const firstMarkup = await fetchMarkup(first.token);
  expect(firstMarkup.replaceAll(first.token, second.token)).toBe(await fetchMarkup(second.token));
});

test('markup in the title is escaped', async () => {
  const markup = await fetchMarkup((await createLinkedGroup({ title: '<b>"x"</b>' })).token);
  const escapedTitle = '&lt;b&gt;&quot;x&quot;&lt;/b&gt;';
  expect(markup).toContain(`<h1>${escapedTitle}</h1>`);
  expect(readMetaTag(markup, 'og:title')).toBe(`${escapedTitle} · Final 2025`);
  expect(markup).not.toContain('<b>');
});

test('a disqualified entry is absent', async () => {
  const { token } = await createLinkedGroup({ year: 2024, ballots: [{ NL: 12, HR: 10 }] });
  const markup = await fetchMarkup(token);
  expect(readMetaTag(markup, 'og:description')).toBe('1. Croatia (10.0)');
  expect(markup).not.toMatch(/Netherlands|Europapa/);
});

test('nation names and decimal marks follow the requested language', async () => {
  const { token } = await createLinkedGroup();
  const [firstRow] = readRows(await fetchMarkup(`${token}?lang=de`));
  expect(firstRow).toBe('1 Schweden Bara bada bastu · KAJ 11,5');
});

test('a group without scores shows an empty state', async () => {
  const { token } = await createLinkedGroup({ ballots: [] });
  expect(await fetchMarkup(token)).toContain('This group closed with no scores to rank.');
});

test('the page is neither cached nor indexed', async () => {
  const { headers } = await fetchResult((await createLinkedGroup()).token);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex',
  });
});

test('an unknown token returns a 404 page', async () => {
  const response = await fetchResult('unknown');
  expect(response.status).toBe(404);
  expect(await response.text()).toContain('The link was revoked, or part of it is missing.');
});

test.each(['', '/preview.png'])(
  'after revocation, /results/<token>%s returns 404',
  async suffix => {
    const { token, host, linkPath } = await createLinkedGroup();
    await host.delete(linkPath);
    expect((await fetchResult(token + suffix)).status).toBe(404);
  },
);

test('a revoked token stays invalid when a new link is created', async () => {
  const { token, host, linkPath } = await createLinkedGroup();
  await host.delete(linkPath);
  const { body } = await host.put(linkPath);
  expect((await fetchResult(body.group.resultToken)).status).toBe(200);
  expect((await fetchResult(token)).status).toBe(404);
});

test('creating the link twice keeps its token', async () => {
  const { token, host, linkPath } = await createLinkedGroup();
  expect((await host.put(linkPath)).body.group.resultToken).toBe(token);
});

test("deleting the host's account revokes the link", async () => {
  const { token, host } = await createLinkedGroup();
  await host.delete('/account');
  expect((await fetchResult(token)).status).toBe(404);
});

test.each(['put', 'delete'])('a member cannot %s the link', async method => {
  const { guest, linkPath } = await createLinkedGroup();
  expect((await guest[method](linkPath)).body.code).toBe('not_host');
});

test('an open group cannot have a link', async () => {
  const { host, path } = await openGroup(server);
  expect((await host.put(`${path}/result-link`)).body.code).toBe('group_still_open');
});

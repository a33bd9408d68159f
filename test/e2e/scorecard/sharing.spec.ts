import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { downloadFile, getPreview } from './cardImage';
import { openClosedGroup } from './seed';

const SHARE_OPTIONS = {
  year: 2024,
  title: '<b>"x"</b>',
  ballots: { Anna: { NL: 12, HR: 12, CH: 8 }, '=1+1': { NL: 12, HR: 9 } },
  subpath: '/share',
  phoneOptions: { permissions: ['clipboard-read', 'clipboard-write'] },
};

async function copyToClipboard(page, buttonName) {
  await getButton(page, buttonName).click();
  await expect(page.getByText('Copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

async function downloadCsvLines(page) {
  return new TextDecoder().decode(await downloadFile(page, 'Export as CSV')).split('\r\n');
}

/** Stubs Web Share, which desktop Chromium on Linux lacks. Returns a getter for the shared files. */
async function stubWebShare(page, { isCancelled }) {
  const sharedFiles = await page.evaluateHandle(isCancelled => {
    const files = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      files.push({ name: file.name, type: file.type });
      if (isCancelled) throw new DOMException('Share canceled', 'AbortError');
    };
    return files;
  }, isCancelled);
  return () => sharedFiles.jsonValue();
}

test('"Copy as text" copies the ranking without names or the disqualified entry', async ({
  server,
  openPhone,
}) => {
  const { page } = await openClosedGroup(server, openPhone, SHARE_OPTIONS);
  expect((await copyToClipboard(page, 'Copy as text')).split('\n')).toEqual([
    '<b>"x"</b>',
    '2024 · Final · Malmö',
    'Our top 2 · 2 voters',
    '',
    '1. Croatia – Rim Tim Tagi Dim (10.5)',
    '2. Switzerland – The Code (8.0)',
    '',
    'Sofa Jury · Unofficial fan scorecard',
  ]);
});

test('the CSV has anonymous juror columns and no disqualified entry', async ({
  server,
  openPhone,
}) => {
  const { page } = await openClosedGroup(server, openPhone, SHARE_OPTIONS);
  expect(await downloadCsvLines(page)).toEqual([
    'Place,Nation,Song,Artist,Mean,Voters,Twelves,Juror 1,Juror 2',
    '1,Croatia,Rim Tim Tagi Dim,Baby Lasagna,10.5,2,1,12,9',
    '2,Switzerland,The Code,Nemo,8,1,0,8,',
  ]);
});

test('the member name =1+1 is escaped in the CSV', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, SHARE_OPTIONS);
  await page.getByRole('switch').click();
  const [headerLine] = await downloadCsvLines(page);
  expect(headerLine).toBe(`Place,Nation,Song,Artist,Mean,Voters,Twelves,Anna,"'=1+1"`);
});

test('Web Share receives the PNG file', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, SHARE_OPTIONS);
  const getSharedFiles = await stubWebShare(page, { isCancelled: false });
  await getButton(page, 'Share image').click();
  await expect
    .poll(getSharedFiles)
    .toEqual([{ name: 'sofa-jury-2024-final-malmo-top-ten-post.png', type: 'image/png' }]);
});

test('cancelling the share sheet shows no error and starts no download', async ({
  server,
  openPhone,
}) => {
  const { page } = await openClosedGroup(server, openPhone, SHARE_OPTIONS);
  const getSharedFiles = await stubWebShare(page, { isCancelled: true });
  await getButton(page, 'Share image').click();
  await expect.poll(getSharedFiles).toHaveLength(1);
  expect(await page.getByText(/couldn't be shared|Saved to your downloads/).count()).toBe(0);
});

test('a failed capture can be retried', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone);
  await page.evaluate(() => {
    const { toDataURL } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toDataURL = function (...args) {
      if (this.width !== 1080) return toDataURL.apply(this, args);
      HTMLCanvasElement.prototype.toDataURL = toDataURL;
      throw new Error('Out of memory');
    };
  });
  await getButton(page, 'Share').click();
  await expect(page.getByRole('alert')).toContainText("The card couldn't be drawn.");
  await expect(getButton(page, 'Share image')).toBeDisabled();

  await getButton(page, 'Retry').click();
  await expect(getPreview(page)).toBeVisible();
});

test('a result link opens for a signed-out visitor', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, SHARE_OPTIONS);
  await getButton(page, 'Create link').click();
  const visitor = await openPhone({ path: await copyToClipboard(page, 'Copy link') });
  await expect(visitor.page.getByRole('heading')).toHaveText('<b>"x"</b>');
  await expect(visitor.page.getByRole('listitem')).toHaveText([/Croatia/, /Switzerland/]);
});

test('the host can revoke a result link', async ({ server, openPhone }) => {
  const { page } = await openClosedGroup(server, openPhone, SHARE_OPTIONS);
  await getButton(page, 'Create link').click();
  const url = await copyToClipboard(page, 'Copy link');
  await getButton(page, 'Revoke link').click();
  await getButton(page.getByRole('dialog'), 'Revoke link').click();
  await expect(getButton(page, 'Create link')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});

test("a member can copy the host's link but not revoke it", async ({ server, openPhone }) => {
  const { page, group, guests } = await openClosedGroup(server, openPhone, SHARE_OPTIONS);
  const member = await openPhone({ email: guests[0].email, path: `/groups/${group.id}/share` });
  await expect(member.page.getByText('The host can create a link')).toBeVisible();

  await getButton(page, 'Create link').click();
  await expect(getButton(member.page, 'Copy link')).toBeVisible();
  await expect(getButton(member.page, 'Revoke link')).toHaveCount(0);
});

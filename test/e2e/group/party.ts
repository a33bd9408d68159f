import { randomUUID } from 'node:crypto';
import { entryId, showId } from '../../../domain/catalogue/ids';
import { expect } from '../support/fixtures';

/** The deadline within which one phone must show what happened on another. */
export const PROMPTLY = { timeout: 2_000 };

async function accepted(call) {
  const { status, body } = await call;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

// Through the API, to set the scene.

/** Resolves to the group, with the `year` and `kind` of its show. */
export async function createGroup(user, options = {}) {
  const { year = 2025, kind = 'final', name = 'Anna', title = null, hiddenBoard = false } = options;
  const details = { showId: showId(year, kind), displayName: name, title, hiddenBoard };
  const { group } = await accepted(user.post('/groups', { id: randomUUID(), ...details }));
  return { ...group, year, kind };
}

export function joinGroup(user, group, displayName) {
  return accepted(user.post('/groups/join', { code: group.code, displayName }));
}

/** A member with no phone. Resolves to their API caller, with their `seat`. */
export async function addGuest(server, group, name) {
  const user = await server.signIn();
  const { seat } = await joinGroup(user, group, name);
  return { ...user, seat };
}

/** `scores` is by entry key: `{ SE: 12, CH2: 7, NO: null }`. */
export async function giveScores(user, group, scores) {
  for (const [key, value] of Object.entries(scores)) {
    const id = entryId(group.year, group.kind, key.slice(0, 2), Number(key.slice(2) || 1));
    await accepted(user.put(`/groups/${group.id}/scores/${id}`, { value, updatedAt: Date.now() }));
  }
}

export const closeGroup = (host, group) => accepted(host.post(`/groups/${group.id}/close`));

/** A phone for each name, all live in one room. The first is the host's. */
export async function startParty(openPhone, names, { phone, ...groupOptions } = {}) {
  const phones = await Promise.all(
    names.map(name => openPhone({ name, path: '/health', ...phone })),
  );
  const group = await createGroup(phones[0].user, { name: names[0], ...groupOptions });
  for (const [index, { user }] of phones.entries()) {
    if (index > 0) await joinGroup(user, group, names[index]);
  }
  await Promise.all(phones.map(({ page }) => enterRoom(page, group)));
  return { group, phones };
}

// On a phone, as a user does it.

export async function enterRoom(page, group) {
  await page.goto(`/groups/${group.id}`);
  await expectLive(page);
}

export const roomStatus = page => page.getByTestId('room-status');
export const expectLive = page =>
  expect(roomStatus(page)).toContainText('Live', { timeout: 30_000 });

export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const scoreRow = (page, nation) => page.getByTestId('score-row').filter({ hasText: nation });
export const scoreTile = (page, nation) => scoreRow(page, nation).getByTestId('own-score');
export const boardRows = page => page.getByTestId('board-row');
export const boardRow = (page, nation) => boardRows(page).filter({ hasText: nation });
export const memberRows = page => page.getByTestId('member-row');
export const memberRow = (page, name) => memberRows(page).filter({ hasText: name });
export const scoreKey = (page, value) =>
  page.getByRole('radio', { name: String(value), exact: true });

/** From the My scores tab. */
export async function score(page, nation, value) {
  await scoreRow(page, nation).click();
  await scoreKey(page, value).click();
}

export async function closeOnPhone(page) {
  await openTab(page, 'People');
  await button(page, 'Close group').click();
  await button(dialog(page), 'Close group').click();
  await expect(roomStatus(page)).toContainText('Closed');
}

export const dialog = page => page.getByRole('dialog');
export const reactions = page => page.getByTestId('reaction');

/** Notes every reaction that floats up from now on. The result reads them, as `🔥Anna`. */
export async function recordReactions(page) {
  const seen = await page.evaluateHandle(() => {
    const elements = new Set();
    const collect = () =>
      document.querySelectorAll('[data-testid=reaction]').forEach(each => elements.add(each));
    new MutationObserver(collect).observe(document.body, { childList: true, subtree: true });
    return elements;
  });
  return () => seen.evaluate(elements => [...elements].map(each => each.textContent));
}

/** Notes an element's height on the page at every frame. The result reads the distinct ones. */
export async function recordTops(page, selector) {
  const tops = await page.evaluateHandle(selector => {
    const seen = new Set();
    requestAnimationFrame(function sample() {
      const box = document.querySelector(selector)?.getBoundingClientRect();
      if (box) seen.add(Math.round(box.top));
      requestAnimationFrame(sample);
    });
    return seen;
  }, selector);
  return () => tops.evaluate(seen => [...seen]);
}

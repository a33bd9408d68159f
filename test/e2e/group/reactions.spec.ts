import { expect, test } from '../support/fixtures';
import {
  button,
  closeGroup,
  memberRow,
  openTab,
  reactions,
  recordReactions,
  recordTops,
  score,
  startParty,
} from './party';

const REACTION_SELECTOR = '[data-testid=reaction]';

test('a reaction shows its sender’s name, and neither covers the pad nor intercepts touches', async ({
  openPhone,
}) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  await expect(anna.page.getByRole('toolbar').getByRole('button')).toHaveCount(8);
  const firstRenderPromise = reactions(ben.page).evaluate(element => {
    const { x, y, width, height } = element.firstChild.getBoundingClientRect();
    const padBox = document.querySelector('[data-testid=score-pad]').getBoundingClientRect();
    const hitElement = document.elementFromPoint(x + width / 2, y + height / 2);
    return {
      text: element.textContent,
      isAbovePad: element.getBoundingClientRect().bottom <= padBox.top,
      touchReachesList: hitElement.closest('[data-testid=score-row]') !== null,
    };
  });

  await button(anna.page, 'Love it').click();

  expect(await firstRenderPromise).toEqual({
    text: '😍Anna',
    isAbovePad: true,
    touchReachesList: true,
  });
});

test('a reaction moves upwards and is then removed', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna']);
  const [{ page }] = phones;
  const getTops = await recordTops(page, REACTION_SELECTOR);
  await button(page, 'Love it').click();
  await expect.poll(getTops).not.toEqual([]);
  await expect(reactions(page)).toHaveCount(0);

  const tops = await getTops();
  expect(tops.length).toBeGreaterThan(3);
  expect(tops).toEqual([...tops].sort((a, b) => b - a));
  expect(tops[0] - tops.at(-1)).toBeGreaterThan(100);
});

test('with reduced motion a reaction shows without moving', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna'], { phone: { reducedMotion: 'reduce' } });
  const [{ page }] = phones;
  const getTops = await recordTops(page, REACTION_SELECTOR);
  await button(page, 'Applause').click();
  await expect.poll(getTops).not.toEqual([]);
  await expect(reactions(page)).toHaveCount(0);
  expect(await getTops()).toHaveLength(1);
});

test('muting hides other people’s reactions', async ({ openPhone }) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  await openTab(ben.page, 'People');
  await ben.page.getByRole('switch', { name: /Mute reactions/ }).click();
  const [getAnnaReactions, getBenReactions] = await Promise.all(
    phones.map(({ page }) => recordReactions(page)),
  );

  await button(anna.page, 'Sleepy').click();
  await score(anna.page, 'Norway', 1);
  await expect(memberRow(ben.page, 'Anna')).toContainText('1 of 26');
  await button(ben.page, 'Dancing').click();

  await expect.poll(getAnnaReactions).toEqual(['😴Anna', '💃Ben']);
  expect(await getBenReactions()).toEqual(['💃Ben']);
});

test('a reaction counts for the song on stage, whichever entry is selected', async ({
  openPhone,
}) => {
  const { group, phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  const getReactions = await recordReactions(anna.page);
  await button(anna.page, 'Put Norway on stage').click();
  await expect(ben.page.getByTestId('on-stage')).toContainText('Norway');
  await score(ben.page, 'Estonia', 5);
  await button(ben.page, 'On fire').click();
  await expect.poll(getReactions).toHaveLength(1);

  const { reactionCounts } = await closeGroup(anna.user, group);
  expect(reactionCounts).toEqual([{ entryKey: 'NO', emoji: '🔥', count: 1 }]);
});

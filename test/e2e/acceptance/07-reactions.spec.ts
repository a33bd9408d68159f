import { button, recordReactions, score, startParty } from '../group/party';
import { expect, test } from '../support/fixtures';

test('five taps on an emoji within a second reach the other device as one reaction', async ({
  openPhone,
}) => {
  const { phones } = await startParty(openPhone, ['Anna', 'Ben']);
  const [anna, ben] = phones;
  const received = await recordReactions(ben.page);

  // Tapped from inside the page, so that a busy machine cannot stretch the taps past a second.
  await button(anna.page, 'On fire').evaluate(key => {
    for (let tap = 0; tap < 5; tap += 1) key.click();
  });
  await expect.poll(received).not.toEqual([]);

  // Socket events are ordered, so no reaction is still in transit once this score is displayed.
  await score(anna.page, 'Norway', 5);
  await expect(ben.page.getByTestId('leaders')).toContainText('5.0');
  expect(await received()).toEqual(['🔥Anna']);
});

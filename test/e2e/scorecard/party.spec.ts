import { closeOnPhone, score, startParty } from '../group/party';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { downloadCard, expectFlagsDrawn, expectTextsDrawn, recordCardLayout } from './cardImage';

test('two members score, close, watch the reveal and share the card', async ({ openPhone }) => {
  test.slow();
  const { phones } = await startParty(openPhone, ['Anna', 'Ben'], { hiddenBoard: true });
  const [hostPage, memberPage] = phones.map(phone => phone.page);

  await test.step('score and close', async () => {
    for (const [nation, hostScore, memberScore] of [
      ['Norway', 4, 5],
      ['Estonia', 12, 7],
      ['Sweden', 12, 12],
    ]) {
      await score(hostPage, nation, hostScore);
      await score(memberPage, nation, memberScore);
    }
    for (const page of [hostPage, memberPage]) {
      await expect(page.getByLabel(/waiting to send/)).toHaveCount(0);
    }
    await closeOnPhone(hostPage);
  });

  await test.step('reveal', async () => {
    await getButton(hostPage, 'Watch the reveal').click();
    await getButton(memberPage, 'Watch the reveal').click();
    await expect(memberPage.getByText('Anna reveals the next place')).toBeVisible();

    for (const [buttonName, expectedText] of [
      ['Reveal 3rd place', /3rd place4\.5Norway.*No twelves/],
      ['Reveal 2nd place', /2nd place9\.5Estonia.*Twelve points from Anna$/],
      ['Reveal the winner', /Our winner12\.0Sweden.*Twelve points from Anna and Ben$/],
    ]) {
      await getButton(hostPage, buttonName).click();
      await expect(hostPage.getByTestId('reveal-current')).toHaveText(expectedText);
      await expect(memberPage.getByTestId('reveal-current')).toHaveText(expectedText);
    }
  });

  await test.step('share', async () => {
    const getLayout = await recordCardLayout(memberPage);
    await getButton(memberPage, 'Scorecard').click();
    await expect(memberPage.getByTestId('result-row')).toHaveCount(3);
    await getButton(memberPage, 'Share').click();
    const png = await downloadCard(memberPage);
    await expectFlagsDrawn(png, await getLayout(), ['SE', 'EE', 'NO']);
    await expectTextsDrawn(png, await getLayout());
  });
});

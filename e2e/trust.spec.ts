import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, canonRows, onboard, shownPair, text } from './support/steps';

test('Why is it here shows the record, the range and a contradicted vote, which can be taken back', async ({
  page,
}) => {
  await onboard(page, 6);
  const [winner, loser] = await shownPair(page);
  await button(page, `Pick ${winner}`).click();
  await button(page, `Number 1: ${winner}`).click();
  await page.getByRole('tab', { name: 'Why is it here?' }).click();
  await expect(text(page, /^Likely between 1 and \d$/)).toBeVisible();
  await expect(button(page, `Beat ${loser}, number 6`)).toBeVisible();

  for (const pick of [winner, loser]) {
    await button(page, `Rematch with ${loser}`).first().click();
    if (pick === winner) await inspect(page, 'rematch');
    await button(page, `Pick ${pick}`).click();
  }
  await expect(text(page, '2 wins')).toBeVisible();
  await expect(text(page, 'Against the order')).toBeVisible();
  await button(page, `Lost to ${loser}, number 6`).scrollIntoViewIfNeeded();
  await inspect(page, 'why-here');

  await button(page, `Take back the vote with ${loser}`).first().click();
  await button(page, 'Take it back').click();
  await expect(text(page, '0 losses')).toBeVisible();
  await expect(text(page, 'Against the order')).toHaveCount(0);
});

test('Settle my top ten shows progress, and ends with the true top ten', async ({ page }) => {
  const names = await onboard(page, 12);
  await button(page, 'Settle my top ten').click();
  await expect(text(page, 'Top ten 0% settled')).toBeVisible();
  const settled = text(page, 'Your top ten is settled');

  for (let votes = 0; !(await settled.isVisible()); votes++) {
    expect(votes, 'fewer votes than there are pairs').toBeLessThan(66);
    if (votes === 12) await inspect(page, 'settle');
    const pair = await shownPair(page);
    await button(page, `Pick ${names.find((name) => pair.includes(name))}`).click();
    await expect(settled.or(button(page, 'Left'))).toBeVisible();
  }
  await inspect(page, 'settled');

  await button(page, 'My Canon').click();
  expect((await canonRows(page)).slice(0, 10)).toEqual(
    expect.arrayContaining(names.slice(0, 10).map((name) => expect.stringContaining(name))),
  );
});

import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, canonRows, cutServer, dealtNames, onboard, shownPair, text } from './support/steps';

async function openCanon(page) {
  await button(page, 'My Canon').click();
  return canonRows(page);
}
const totalVotes = (rows) => rows.reduce((sum, row) => sum + Number(row.match(/(\d+) votes?/)[1]), 0) / 2;

test('acceptance 1: onboarding leads to the two seen titles and a reason', async ({ page }) => {
  await page.goto('/');
  const [first, second] = await dealtNames(page);
  await page.getByRole('checkbox', { name: first, exact: true }).click();
  await expect(button(page, 'Continue')).toBeDisabled();
  await page.getByRole('checkbox', { name: second, exact: true }).click();
  await inspect(page, 'welcome');
  await button(page, 'Continue').click();

  expect((await shownPair(page)).sort()).toEqual([first, second].sort());
  await expect(page.getByTestId('pair-reason')).toHaveText(/\w+ \w+/);
  await button(page, 'Skip').click();
  await expect(text(page, 'Add more titles to keep ranking')).toBeVisible();
  await inspect(page, 'rank-empty');
});

test('acceptance 2: Deal more shows 24 titles not shown before, and keeps the marks', async ({ page }) => {
  await page.goto('/');
  const shown = await dealtNames(page);
  await page.getByRole('checkbox').first().click();
  for (let deal = 0; deal < 3; deal++) {
    await button(page, 'Deal more').click();
    shown.push(...(await dealtNames(page)));
  }
  expect(new Set(shown).size).toBe(96);
  await expect(text(page, '1 seen')).toBeVisible();
});

test('acceptance 3: a vote puts the winner above the loser at once', async ({ page }) => {
  await onboard(page, 3);
  const [loser, winner] = await shownPair(page);
  await button(page, `Pick ${winner}`).click();
  await openCanon(page);
  await expect
    .poll(() => canonRows(page))
    .toEqual([
      expect.stringMatching(new RegExp(`^1. ${winner}.*score 1631, 1 vote`)),
      expect.stringContaining('score 1500, 0 votes'),
      expect.stringMatching(new RegExp(`^3. ${loser}.*score 1369, 1 vote`)),
    ]);
});

test('acceptance 4: a draw gives equal scores and one draw each', async ({ page }) => {
  await onboard(page, 2);
  await button(page, 'Draw').click();
  expect(await openCanon(page)).toEqual(Array(2).fill(expect.stringContaining('score 1500, 1 vote, 1 draw')));
});

test('the canon survives a restart with the server off, and ranking goes on', async ({ page }) => {
  await onboard(page, 12);
  for (const choice of ['Left', 'Right', 'Draw', 'Left', 'Left', 'Right']) await button(page, choice).click();
  await inspect(page, 'rank');
  const before = await openCanon(page);
  await inspect(page, 'canon');

  await cutServer(page);
  await page.goto('/');
  await openCanon(page);
  await expect.poll(async () => (await canonRows(page)).slice(0, 10)).toEqual(before.slice(0, 10));
  await button(page, 'Back').click();
  await expect(page.getByTestId('poster-name').first()).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await inspect(page, 'rank-offline');
  await openCanon(page);
  await expect.poll(async () => totalVotes(await canonRows(page))).toBe(7);
});

test('a double tap casts one vote, and Undo goes back through several', async ({ page }) => {
  await onboard(page, 5);
  const firstPair = await shownPair(page);
  await button(page, 'Left').evaluate(async (left: HTMLElement) => {
    left.click();
    await new Promise((resolve) => setTimeout(resolve));
    left.click();
  });
  await button(page, 'Right').click();
  expect(totalVotes(await openCanon(page))).toBe(2);
  await button(page, 'Back').click();

  await button(page, 'Undo').click();
  await button(page, 'Undo').click();
  expect(await shownPair(page)).toEqual(firstPair);
  await expect(button(page, 'Undo')).toBeDisabled();
  await openCanon(page);
  await expect.poll(async () => totalVotes(await canonRows(page))).toBe(0);
});

test("Haven't seen it takes a title out, and the filter pairs one type only", async ({ page }) => {
  await onboard(page, 9);
  const [unseen] = await shownPair(page);
  await button(page, "Haven't seen it").click();
  await inspect(page, 'rank-unseen');
  await button(page, `Haven't seen ${unseen}`).click();
  expect(await shownPair(page)).not.toContain(unseen);

  await page.getByRole('radio', { name: 'Films' }).click();
  for (let pair = 0; pair < 5; pair++) {
    await expect(button(page, /^Pick /)).toHaveText([/· Film/, /· Film/]);
    await button(page, 'Skip').click();
  }
  expect(await openCanon(page)).toHaveLength(8);
});

test('votes cast in two tabs are all kept', async ({ page, context }) => {
  await onboard(page, 5);
  const second = await context.newPage();
  await second.goto('/');
  for (const tab of [second, page, second]) {
    await tab.bringToFront();
    await button(tab, 'Left').click();
  }
  await page.goto('/canon');
  expect(totalVotes(await canonRows(page))).toBe(3);
});

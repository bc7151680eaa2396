import { showdownEndpoints as calls } from '@reelbout/core';
import { seedShowdown } from '../dev/demo/showdown';
import { addMember } from '../dev/members';
import { addShowdown } from '../dev/showdown';
import { finishSignIn, signInAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, cutServer, text } from './support/steps';

// Years from the browser's own clock, which must not matter.
const id = '2031-W01';
const MONDAY = '2030-12-30T09:00Z';
let serverTime = MONDAY;
const setServerTime = (time) => void (serverTime = time);
test.use({ stackOptions: { services: { now: () => new Date(serverTime) } } });
test.beforeEach(() => setServerTime(MONDAY));

const match = (page, number = 1) => page.getByRole('group', { name: `Match ${number} of` });
const expectCounts = (page, ...counts) => expect(match(page).getByText(/^\d+ votes?$/)).toHaveText(counts);

async function openAs(page, stack, member) {
  await signInAs(page, stack, member);
  await page.goto('/showdown');
  await expect(match(page)).toBeVisible();
}

async function inspectBracket(page, name) {
  await page.getByRole('group', { name: 'Bracket' }).evaluate((node) => node.scrollIntoView());
  await inspect(page, name);
}

test('acceptance 10: a second vote in a match is refused, and the count rises by only 1', async ({
  page,
  stack,
  newDevice,
}) => {
  await addShowdown(stack, id);
  const member = await addMember(stack);
  await openAs(page, stack, member);
  const other = await newDevice();
  await other.goto('/showdown');
  await expectCounts(other, '0 votes', '0 votes');
  await inspect(page, 'showdown-new');

  await button(page, 'Vote for Citizen Kane').click();
  await expect(text(page, 'Your pick: Citizen Kane')).toBeVisible();
  await button(page, 'Pick Citizen Kane').click();
  await expect(text(page, "You've already voted in this match.")).toBeVisible();
  await expectCounts(other, '1 vote', '0 votes');

  // A guest's vote carries on after signing in, and here it is the server that refuses it.
  setServerTime('2030-12-30T10:00Z');
  await button(match(other), /^Vote for/)
    .last()
    .click();
  await button(other, 'Sign in').click();
  await finishSignIn(other, stack, member.email);
  await expect(text(other, "You've already voted in this match.")).toBeVisible();
  await expect(text(other, 'Your pick: Citizen Kane')).toBeVisible();
  for (const device of [page, other]) await expectCounts(device, '1 vote', '0 votes');
  expect((await member.call(calls.read, { id })).matches[0]).toMatchObject({ votesA: 1, votesB: 0 });
});

test("a guest's vote counts after signing up, and an offline one waits in the queue", async ({
  page,
  stack,
}) => {
  await page.goto('/showdown');
  await expect(text(page, 'No Showdown yet')).toBeVisible();
  await inspect(page, 'showdown-none');
  await addShowdown(stack, id);
  await button(page, 'Check again').click();

  await button(match(page, 2), /^Vote for/)
    .first()
    .click();
  await button(page, 'Sign in').click();
  await finishSignIn(page, stack, 'newcomer@reelbout.test');
  await expect(text(match(page, 2), 'Your pick')).toBeVisible();
  await expect(text(match(page, 2), '1 vote')).toBeVisible();

  const reconnect = await cutServer(page);
  await page.reload();
  await expect(text(page, "You're offline")).toBeVisible();
  await button(page, 'Vote for Citizen Kane').click();
  await expect(text(page, 'Waiting to send: Citizen Kane')).toBeVisible();
  await inspect(page, 'showdown-offline');

  await reconnect();
  await page.reload();
  await expect(text(page, 'Your pick: Citizen Kane')).toBeVisible();
  await expectCounts(page, '1 vote', '0 votes');
});

test('opens from Discover, draws the bracket, and rolls on to the final and the winner by itself', async ({
  page,
  stack,
}) => {
  setServerTime('2031-01-03T09:30Z');
  const member = await addMember(stack);
  await seedShowdown(stack, [member]);
  await signInAs(page, stack, member);
  await page.goto('/discover');
  const card = button(page, /^Weekly Showdown: Science fiction before 2000/);
  await expect(card).toContainText('2 matches to vote on');
  await card.scrollIntoViewIfNeeded();
  await inspect(page, 'showdown-card');

  await card.click();
  await expect(page.getByRole('timer')).toHaveText(/^10:2\d:\d\d left$/);
  await inspect(page, 'showdown');
  await page.getByRole('tab', { name: 'Bracket' }).click();
  await expect(button(page, /, won/)).toHaveCount(12);
  await expect(button(page, /, your pick$/)).toHaveCount(12);
  await inspectBracket(page, 'showdown-bracket');

  for (const [closing, before, after] of [
    ['2031-01-03', 'Match 1 of 2', 'The final'],
    ['2031-01-05', 'The final', 'Week 1 winner'],
  ]) {
    setServerTime(`${closing}T19:59:56Z`);
    await page.reload();
    await expect(text(page, before)).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText(/^00:00:0[12] left$|^Voting closed$/);
    setServerTime(`${closing}T20:00Z`);
    await expect(text(page, after)).toBeVisible();
  }
  await inspect(page, 'showdown-winner');
  await inspectBracket(page, 'showdown-won');
  await button(page, /^Winner: /).click();
  const { matches } = await member.call(calls.read, { id });
  await expect.poll(() => decodeURIComponent(page.url())).toContain(matches[0].winner);
});

test("the inbox's item opens the Showdown", async ({ page, stack }) => {
  const member = await addMember(stack);
  await signInAs(page, stack, member);
  await addShowdown(stack, id);
  await stack.guest.call(calls.current, {});
  await page.goto('/inbox');
  await text(page, 'Voting is open: The classics').click();
  await expect(match(page)).toBeVisible();
});

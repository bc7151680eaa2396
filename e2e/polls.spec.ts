import { randomUUID } from 'node:crypto';
import { pollEndpoints } from '@reelbout/core';
import { addMember } from '../dev/members';
import { addPoll, ALIEN, setDebate } from '../dev/polls';
import { DEMO_TITLES } from '../dev/tmdb';
import { LOST_REEL } from '../dev/tmdb/oddities';
import { finishSignIn, signInAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, cutServer, dealtNames, onboard, shownPair, text } from './support/steps';

const REST_OF_APP = '**/WholeApp-*.js';
const [LONGEST] = DEMO_TITLES.toSorted((a, b) => b.name.length - a.name.length);

const voteAsStranger = (stack, id, side) =>
  stack.guest.call(pollEndpoints.vote, { id, side, deviceId: randomUUID() });

async function expectCounts(page, left, right) {
  await expect(page.getByTestId(/^count-/)).toHaveText([left, right]);
  await expect(button(page, /^(Vote for|Pick) /)).toHaveCount(0);
}

test("acceptance 11: a guest votes left on a poll's link, sees the counts and cannot vote again", async ({
  page,
  stack,
  newDevice,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await onboard(page);
  const [left] = await shownPair(page);
  await inspect(page, 'rank-with-poll');
  await button(page, 'Poll').click();
  await button(page, 'Sign in').click();
  await finishSignIn(page, stack, 'ada@reelbout.test');
  await button(page, 'Share').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page).toHaveURL(link);

  const guest = await newDevice();
  await guest.goto(link);
  await expect(text(guest, 'No account needed')).toBeVisible();
  await expect(guest.getByTestId(/^count-/)).toHaveCount(0);
  await inspect(guest, 'poll-link');
  const ballot = guest.waitForRequest('**/vote');
  await button(guest, `Vote for ${left}`).click();
  await expectCounts(guest, '100%1 vote · Your pick', '0%0 votes');
  const again = await guest.request.post((await ballot).url(), { data: (await ballot).postDataJSON() });
  expect(again.status()).toBe(409);
  await guest.reload();
  await expectCounts(guest, '100%1 vote · Your pick', '0%0 votes');

  await button(page, /^Pick /)
    .last()
    .click();
  await expectCounts(page, '50%1 vote', '50%1 vote · Your pick');
  await expectCounts(guest, '50%1 vote · Your pick', '50%1 vote');
  await button(page, 'Back').click();
  await shownPair(page);

  await signInAs(guest, stack, await addMember(stack));
  await guest.goto(link);
  await expectCounts(guest, '50%1 vote · Your pick', '50%1 vote');
});

test('a link is voted on without the rest of the app, whose download can be retried', async ({
  page,
  stack,
}) => {
  const { id } = await addPoll(await addMember(stack), LONGEST.id, LOST_REEL.id);
  for (const side of ['left', 'right']) await voteAsStranger(stack, id, side);
  let asked = 0;
  await page.route(REST_OF_APP, (route) => route.abort().then(() => (asked += 1)));
  await page.goto(`/poll/${id}`);
  await shownPair(page);
  expect(asked).toBe(0);
  await button(page, `Pick ${LONGEST.name}`).dblclick();
  await expectCounts(page, '67%2 votes · Your pick', '33%1 vote');
  await expect.poll(() => asked).toBe(1);
  await inspect(page, 'poll-result');

  await button(page, 'Rank your own').click();
  await expect(text(page, "Reelbout didn't finish loading")).toBeVisible();
  await inspect(page, 'download-failed');
  await page.unroute(REST_OF_APP);
  await button(page, 'Retry').click();
  await dealtNames(page);
  await page.goBack();
  await expectCounts(page, '67%2 votes · Your pick', '33%1 vote');
});

test('a poll made offline from a title waits to be shared, is listed, and can be deleted', async ({
  page,
  stack,
}) => {
  await signInAs(page, stack, await addMember(stack));
  await page.goto(`/title/${ALIEN}`);
  await expect(button(page, 'Create poll')).toBeVisible();
  await inspect(page, 'title-with-poll');
  await button(page, 'Create poll').click();
  await page.getByRole('searchbox').fill('alien');
  await expect(text(page, 'Trending this week')).toBeHidden();
  await expect(button(page, /^Aliens /)).toBeVisible();
  await expect(button(page, /^Alien .*1979/)).toHaveCount(0);
  await inspect(page, 'poll-opponent');

  const reconnect = await cutServer(page);
  await button(page, /^Aliens /).click();
  await button(page, 'Vote for Aliens').click();
  await expect(text(page, 'Your vote is saved')).toBeVisible();
  await expect(button(page, 'Share')).toBeDisabled();
  await inspect(page, 'poll-unsent');
  const link = page.url();
  await page.reload();
  await expect(text(page, 'once it has synced')).toBeVisible();
  await reconnect();
  await expectCounts(page, '0%0 votes', '100%1 vote · Your pick');
  await expect(button(page, 'Share')).toBeEnabled();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, /My polls/).click();
  await expect(text(page, 'Yours is the first vote')).toBeVisible();
  await inspect(page, 'my-polls');
  await button(page, 'Delete Alien vs Aliens').click();
  await inspect(page, 'poll-delete');
  await button(page, 'Delete poll').click();
  await expect(text(page, 'No polls yet')).toBeVisible();
  await inspect(page, 'my-polls-empty');
  await page.goto(link);
  await expect(text(page, 'This poll was deleted')).toBeVisible();
  await inspect(page, 'poll-gone');
});

test("a debate's link asks a guest to sign in, then counts their vote", async ({ page, stack }) => {
  await setDebate(stack, { leftId: LONGEST.id, rightId: 'tv:1396' });
  const { id } = await setDebate(stack, { question: 'Which would you rather not be locked in with?' });
  await page.goto(`/poll/${id}`);
  await button(page, 'Vote for The Thing').click();
  await button(page, 'Sign in').click();
  await finishSignIn(page, stack, 'ada@reelbout.test');
  await expectCounts(page, '0%0 votes', '100%1 vote · Your pick');
  await expect(page).toHaveURL(`/poll/${id}`);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Discover' }).click();
  const cards = button(page.getByRole('region', { name: 'Open debates' }), / vs /);
  await expect(cards).toHaveText([/Yours is the first vote/, /Cast your vote/]);
  await cards.first().scrollIntoViewIfNeeded();
  await inspect(page, 'debates');

  await setDebate(stack, { open: false });
  await cards.first().click();
  await expect(page.getByRole('heading', { name: 'Closed debate' })).toBeVisible();
  await expect(text(page, 'The Thing won with 100% of 1 vote')).toBeVisible();
  await inspect(page, 'debate-closed');
  await button(page, 'Back').click();
  await expect(cards).toHaveCount(1);
});

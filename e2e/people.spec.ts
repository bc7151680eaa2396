import { peopleEndpoints as people } from '@reelbout/core';
import { openReports } from '@reelbout/server/people/moderation';
import { seedCanon } from '../dev/demo/canon';
import { CAST } from '../dev/demo/cast';
import { addMember } from '../dev/members';
import { field, finishSignIn, signInAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { allowPush, expectPush, tapLatestPush } from './support/push';
import { button, canonRows, cutServer, onboard, text } from './support/steps';

test.use({ stackOptions: { environment: { TMDB_CALLS_PER_SECOND: '1000' } } });

const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const follow = (member, other) => member.call(people.follow, { followeeUid: other.uid });
const countsOf = async (member) => (await member.call(people.profile, { handle: member.handle })).counts;

async function addRanker(stack, handle, titlesSeen = 20) {
  const character = CAST.find((one) => one.handle === handle);
  const member = await addMember(stack, {
    handle,
    displayName: character.displayName,
    private: character.private,
  });
  await seedCanon(member, { ...character, titlesSeen });
  return member;
}

async function openPrivacy(page) {
  await page.goto('/settings');
  await button(page, /^Account/).click();
  await button(page, /^Privacy/).click();
}

test('acceptance 8: a private profile opens once its owner approves', async ({
  page: a,
  stack,
  newDevice,
}) => {
  const [ada, mei] = [
    await addMember(stack, { handle: 'ada', displayName: 'Ada' }),
    await addRanker(stack, 'mei'),
  ];
  const b = await newDevice();
  await signInAs(b, stack, mei);
  await allowPush(b);
  await signInAs(a, stack, ada);

  await button(a, 'Search').click();
  await tab(a, 'People').click();
  await inspect(a, 'people-search-empty');
  await a.getByRole('searchbox').fill('@Mei');
  await expect(button(a, 'Follow Mei Tanaka')).toBeVisible();
  await inspect(a, 'people-search');
  await button(a, 'Mei Tanaka, @mei').click();
  await button(a, 'Follow').click();
  await expect(button(a, 'Requested')).toBeVisible();
  await expect(text(a, 'This profile is private')).toBeVisible();
  await inspect(a, 'person-private');

  await expectPush(b, /wants to follow you/);
  await tapLatestPush(b);
  await expect(button(b, 'Deny Ada')).toBeVisible();
  await inspect(b, 'requests');
  expect((await ada.attempt(people.canon, { handle: 'mei' })).status).toBe(403);
  await button(b, 'Approve Ada').click();
  await expect(text(b, 'No requests')).toBeVisible();

  const { entries } = await mei.call(people.canon, { handle: 'mei' });
  expect((await canonRows(a))[0]).toContain(entries[0].title.name);
  await expect(button(a, 'Following')).toBeVisible();
  await inspect(a, 'person-canon');

  await mei.call(people.removeFollower, { followerUid: ada.uid });
  await expect(text(a, 'This profile is private')).toBeVisible();
  await expect(button(a, /^1\. /)).toBeHidden();
});

test('a guest opens a link, shares it, and follows after signing in', async ({ page, context, stack }) => {
  const ada = await addRanker(stack, 'ada');
  await page.goto('/u/nobody');
  await expect(text(page, "This profile doesn't exist")).toBeVisible();
  await inspect(page, 'person-missing');

  await page.goto('/u/Ada');
  await canonRows(page);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share profile').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${stack.url}/u/ada`);

  await button(page, 'Follow').click();
  await button(page, 'Sign in').click();
  await finishSignIn(page, stack, 'newcomer@reelbout.test');
  await expect(button(page, 'Followers: 1')).toBeVisible();
  expect(await countsOf(ada)).toMatchObject({ followers: 1 });
});

test("a guest's taste match sends nothing, and says when too few are in common", async ({ page, stack }) => {
  await addRanker(stack, 'ada');
  await onboard(page, 2);
  await page.goto('/u/ada');
  await canonRows(page);
  const asked = page.waitForRequest('**/api/users/**');
  await tab(page, 'Taste match').click();
  expect((await asked).url()).toBe(`${stack.url}/api/users/ada/order`);
  await expect(text(page, 'Too few in common')).toBeVisible();
  await text(page, 'Their best').scrollIntoViewIfNeeded();
  await inspect(page, 'taste-too-few');
  await button(page, 'Rank more titles').click();
  await expect(button(page, 'Draw')).toBeVisible();
});

test('the taste match gives agreement, an argument and titles to want', async ({ page, stack }) => {
  await addRanker(stack, 'bruno', 70);
  await signInAs(page, stack, await addRanker(stack, 'ada', 70));
  await page.goto('/u/bruno');
  await tab(page, 'Taste match').click();
  await expect(text(page, /of the \d+ titles you've both voted on.* \d+% of the time/)).toBeVisible();
  await inspect(page, 'taste-match');
  await text(page, 'Their pick').scrollIntoViewIfNeeded();
  await inspect(page, 'taste-argument');

  const want = page.getByRole('checkbox', { name: /^Want: / }).first();
  await want.click();
  await expect(want).toBeChecked();

  await button(page, 'Settle it with a poll').click();
  await expect(page).toHaveURL(/\/poll\//);
  await expect(button(page, /^Vote for /)).toHaveCount(2);
});

test('a follow made offline shows at once, survives a restart and is sent later', async ({ page, stack }) => {
  const ada = await addRanker(stack, 'ada');
  await signInAs(page, stack, await addMember(stack));
  await page.goto('/u/ada');
  const rows = await canonRows(page);
  const reconnect = await cutServer(page);
  for (const label of ['Follow', 'Following', 'Follow']) await button(page, label).click();
  await expect(button(page, 'Following')).toBeVisible();
  await inspect(page, 'person-offline');

  await page.reload();
  await expect(button(page, 'Following')).toBeVisible();
  expect((await canonRows(page))[0]).toBe(rows[0]);
  await reconnect();
  await page.reload();
  await expect.poll(() => countsOf(ada)).toMatchObject({ followers: 1 });
});

test('followers are paged, and can be removed, reported, blocked and unblocked', async ({ page, stack }) => {
  const me = await addMember(stack, { handle: 'ada' });
  const names = ['Earliest', ...Array.from({ length: 40 }, (_, index) => `Fan ${index}`)];
  names.push('Maximiliana Featherstonehaugh-Cholmondeley the 3rd', 'Pest', 'Bore');
  for (const displayName of names) await follow(await addMember(stack, { displayName }), me);
  await signInAs(page, stack, me);
  await page.goto('/u/ada');
  await expect(text(page, 'No titles yet')).toBeVisible();
  await inspect(page, 'person-empty');
  await button(page, 'Followers: 44').click();
  await expect(button(page, 'More about Bore')).toBeVisible();
  await inspect(page, 'followers');

  await button(page, 'More about Bore').click();
  await inspect(page, 'person-menu');
  await button(page, 'Remove follower').click();
  await button(page, 'Remove').click();
  await expect(button(page, /^Bore/)).toBeHidden();

  await button(page, /^Pest/).click();
  await button(page, 'Follow back').waitFor();
  await button(page, 'More about Pest').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await field(page, 'Details (optional)').fill('Sells pills');
  await inspect(page, 'person-report');
  await button(page, 'Send report').click();
  await expect
    .poll(() => openReports(stack.server.context.db))
    .toMatchObject([{ reason: 'spam', note: 'Sells pills' }]);

  await button(page, 'More about Pest').click();
  await button(page, 'Block').click();
  await inspect(page, 'person-block');
  await button(page, 'Block').click();
  await expect.poll(() => countsOf(me)).toMatchObject({ followers: 42 });
  await expect(async () => {
    await button(page, /^Fan /).last().scrollIntoViewIfNeeded();
    await expect(button(page, /^Earliest/)).toBeVisible({ timeout: 500 });
  }).toPass();

  await openPrivacy(page);
  await button(page, 'Blocked members').click();
  await expect(button(page, 'Unblock Pest')).toBeVisible();
  await inspect(page, 'blocked');
  await button(page, 'Unblock Pest').click();
  await expect(text(page, 'Nobody is blocked')).toBeVisible();
});

test('going public says first how many requests it approves', async ({ page, stack }) => {
  const me = await addMember(stack, { private: true, displayName: 'Mei Tanaka' });
  await signInAs(page, stack, me);
  await tab(page, /Profile/).click();
  for (const asker of [await addMember(stack), await addMember(stack)]) await follow(asker, me);
  await expect(button(page, /^Requests.*2 waiting/)).toBeVisible();
  await inspect(page, 'my-people');

  await openPrivacy(page);
  await page.getByRole('switch', { name: 'Private profile' }).click();
  await expect(text(page, 'This approves 2 waiting requests.')).toBeVisible();
  await inspect(page, 'go-public');
  await button(page, 'Go public').click();
  await expect.poll(() => countsOf(me)).toMatchObject({ followers: 2, requests: 0 });
});

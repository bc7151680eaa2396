import { finishSignIn, signIn } from './support/accounts';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, canonRows, cutServer, onboard, shownPair, text } from './support/steps';

const EMAIL = 'ada@reelbout.test';

const votesOnServer = (stack) => async () =>
  (await stack.server.context.pool.query('select from votes where not retracted')).rowCount;

async function vote(page, count) {
  for (let cast = 0; cast < count; cast++) {
    const pair = await shownPair(page);
    await button(page, `Pick ${pair[0]}`).click();
    await expect.poll(() => shownPair(page)).not.toEqual(pair);
  }
}

/** A launch shows the canon only once it is fitted. */
async function canonAtLaunch(page) {
  await page.goto('/canon');
  return canonRows(page);
}

async function becomeMember(page, stack) {
  await onboard(page, 5);
  await signIn(page, stack, EMAIL);
  await expect
    .poll(async () => (await stack.server.context.pool.query('select from marks')).rowCount)
    .toBe(5);
}

test('acceptance 7: three votes cast offline reach the server, and the canon is unchanged', async ({
  page,
  context,
  stack,
}) => {
  await becomeMember(page, stack);
  await context.setOffline(true);
  await vote(page, 3);
  await inspect(page, 'sync-badge');
  await button(page, '3 changes waiting').click();
  await expect(text(page, /You're offline/)).toBeVisible();
  await inspect(page, 'sync-offline');
  await button(page, 'Close').click();
  await button(page, 'My Canon').click();
  const canon = await canonRows(page);
  expect(await votesOnServer(stack)()).toBe(0);

  await context.setOffline(false);
  await expect.poll(votesOnServer(stack)).toBe(3);
  expect(await canonRows(page)).toEqual(canon);
  expect(await canonAtLaunch(page)).toEqual(canon);
});

test('acceptance 7: also with a restart while offline, and then a lost reply', async ({ page, stack }) => {
  await becomeMember(page, stack);
  const reconnect = await cutServer(page);
  await vote(page, 3);
  const canon = await canonAtLaunch(page);
  await page.goto('/');
  await expect(button(page, '3 changes waiting')).toBeVisible();

  let batches = 0;
  await page.route('**/api/votes/batch', (route) =>
    ++batches === 1 ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await reconnect();
  await expect.poll(() => batches).toBe(2);
  await expect(button(page, /waiting/)).toBeHidden();
  expect(await votesOnServer(stack)()).toBe(3);
  expect(await canonAtLaunch(page)).toEqual(canon);
});

test("a guest's votes move into the account, and a second phone follows live", async ({
  page,
  stack,
  newDevice,
}) => {
  await onboard(page, 5);
  await vote(page, 2);
  const canon = await canonAtLaunch(page);
  await signIn(page, stack, EMAIL);

  const second = await newDevice();
  await signIn(second, stack, EMAIL);
  await button(second, 'My Canon').click();
  await expect.poll(() => canonRows(second)).toEqual(canon);

  await vote(page, 1);
  const later = await canonAtLaunch(page);
  await expect.poll(() => canonRows(second)).toEqual(later);
});

test('a lapsed session keeps the canon on screen, and syncs after signing in again', async ({
  page,
  stack,
}) => {
  await becomeMember(page, stack);
  await stack.server.context.pool.query('delete from sessions');
  await vote(page, 2);
  await button(page, 'Signed out. Sign in to sync').click();
  await expect(text(page, '2 changes waiting')).toBeVisible();
  await inspect(page, 'sync-lapsed');
  await button(page, 'Sign in').click();
  await finishSignIn(page, stack, EMAIL);
  await expect.poll(votesOnServer(stack)).toBe(2);
});

test('a rejected vote is shown until it is dismissed', async ({ page, stack }) => {
  await becomeMember(page, stack);
  await page.route('**/api/votes/batch', (route) => {
    const votes = route
      .request()
      .postDataJSON()
      .votes.map((sent) => ({ ...sent, rightId: sent.leftId }));
    return route.continue({ postData: { votes } });
  });
  await vote(page, 1);
  await button(page, "A change didn't go through").click();
  await expect(text(page.getByRole('dialog'), 'A vote needs two different titles.')).toBeVisible();
  await inspect(page, 'sync-refused');
  await button(page, /^Dismiss: /).click();
  await button(page, 'Close').click();
  await expect(button(page, "A change didn't go through")).toBeHidden();
});

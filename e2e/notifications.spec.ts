import { notificationEndpoints, peopleEndpoints, syncEndpoints } from '@reelbout/core';
import { createNotifier } from '@reelbout/server/notifications/notifier';
import { addMember } from '../dev/members';
import { DEMO_TITLES, toTitle } from '../dev/tmdb';
import { finishSignIn, signInAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { allowPush, expectPush, tapLatestPush } from './support/push';
import { button, cutServer, text } from './support/steps';

test.use({ timezoneId: 'UTC', stackOptions: { services: { now: () => new Date('2027-01-07T19:00:00Z') } } });

const toggle = (page, name) => page.getByRole('switch', { name });

async function gainFollower(stack, { uid }, profile) {
  const follower = await addMember(stack, profile);
  await follower.call(peopleEndpoints.follow, { followeeUid: uid });
}

test('the bell and the inbox are live, and each row opens its subject', async ({ page, stack }) => {
  const { context } = stack.server;
  const member = await addMember(stack, { timeZone: 'UTC', country: 'US', services: ['netflix'] });
  await signInAs(page, stack, member);
  await button(page, 'Inbox').click();
  await expect(text(page, 'Nothing here yet')).toBeVisible();
  await inspect(page, 'inbox-empty');

  await gainFollower(stack, member, { handle: 'ada', displayName: 'Ada Lindqvist' });
  await expect(button(page, /^Unread. New follower: Ada Lindqvist/)).toBeVisible();
  await button(page, 'Back').click();
  await createNotifier(context).tellEveryone(context.db, {
    kind: 'showdown',
    showdownId: '2027-W01',
    theme: 'One last job',
  });
  await expect(button(page, 'Inbox, 2 unread')).toBeVisible();

  const pick = DEMO_TITLES.find(({ offers }) => offers.US?.flatrate?.includes(8));
  await member.call(syncEndpoints.push, {
    statuses: [{ title: toTitle(pick), status: 'want', updatedAt: 1 }],
  });
  await context.pool.query(`update users set private = true where uid = $1`, [member.uid]);
  await context.pool.query(`select graphile_worker.add_job('sweep_evenings')`);
  await gainFollower(stack, member, {
    handle: 'maximiliana_von_film',
    displayName: 'Maximiliana Featherstonehaugh-Cholmondeley III',
  });
  await expect(button(page, 'Inbox, 4 unread')).toBeVisible();
  await inspect(page, 'bell');
  await button(page, 'Inbox, 4 unread').click();

  const visit = async (row, url, shown) => {
    await button(page, row).click();
    await expect(page).toHaveURL(url);
    await expect(text(page, shown).first()).toBeVisible();
    await button(page, 'Back').click();
  };
  await visit(/New follower/, '/u/ada', '@ada');
  await visit(/Follow request/, '/requests', 'Approve');
  await expect(text(page, '2 unread')).toBeVisible();
  await inspect(page, 'inbox');
  await button(page, 'Mark all read').click();
  await expect(button(page, /^Unread/)).toHaveCount(0);
  await expect.poll(() => member.call(notificationEndpoints.unread, {})).toEqual({ ids: [] });
  await visit(new RegExp(`^Tonight's pick: ${pick.name}, on Netflix`), `/title/${pick.id}`, pick.name);
});

test('a push reaches the device, and a tap opens its subject and reads it', async ({ page, stack }) => {
  const member = await addMember(stack);
  await signInAs(page, stack, member);
  await allowPush(page);
  await gainFollower(stack, member, { handle: 'ada' });
  await expectPush(page, /started following you/);
  expect(await page.evaluate(() => localPush.registrations)).toContain(stack.push.sent[0].token);
  await expect(button(page, 'Inbox, 1 unread')).toBeVisible();
  await tapLatestPush(page);
  await expect(page).toHaveURL('/u/ada');
  await button(page, 'Back').click();
  await expect(button(page, 'Inbox')).toBeVisible();

  await page.evaluate((uid) => localPush.fireFollowRequest(uid), member.uid);
  await tapLatestPush(page);
  await expect(page).toHaveURL('/requests');
});

test('toggles and read marks made offline outlive a restart, then reach the server', async ({
  page,
  stack,
}) => {
  const member = await addMember(stack);
  await gainFollower(stack, member);
  await page.goto('/inbox');
  await expect(text(page, 'Sign in for notifications')).toBeVisible();
  await inspect(page, 'inbox-guest');
  await button(page, 'Sign in').click();
  await finishSignIn(page, stack, member.email);
  await expect(button(page, /^Unread/)).toBeVisible();
  await button(page, 'Notification settings').click();
  await expect(toggle(page, "Tonight's pick")).toBeChecked();
  await inspect(page, 'notification-settings');

  const reconnect = await cutServer(page);
  await toggle(page, "Tonight's pick").click();
  await button(page, 'Back').click();
  await button(page, 'Mark all read').click();
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain('throughId');
  await page.reload();
  await expect(button(page, /^New follower/)).toBeVisible();
  await inspect(page, 'inbox-offline');
  await button(page, 'Back').click();
  await inspect(page, 'bell-offline');
  await button(page, 'Inbox').click();
  await button(page, 'Notification settings').click();
  await expect(toggle(page, "Tonight's pick")).not.toBeChecked();

  await reconnect();
  await page.reload();
  await expect.poll(() => member.call(notificationEndpoints.unread, {})).toEqual({ ids: [] });
  expect(await member.call(notificationEndpoints.toggles, {})).toMatchObject({
    tonight: false,
    follower: true,
  });
});

test('a long inbox loads as it scrolls', async ({ page, stack }) => {
  const member = await addMember(stack);
  for (let fan = 0; fan < 35; fan++) await gainFollower(stack, member, { handle: `fan_${fan}` });
  await signInAs(page, stack, member);
  await button(page, 'Inbox, 35 unread').click();
  await expect(async () => {
    await button(page, /^Unread/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await button(page, /@fan_0/).count()).toBe(1);
  }).toPass();
});

test('permission is asked for on a tap, and a refusal shows the way back', async ({ page, stack }) => {
  // Headless Chromium has no prompt to answer.
  await page.addInitScript(() => {
    window.answer = 'default';
    Object.defineProperty(Notification, 'permission', { get: () => window.answer });
    Notification.requestPermission = async () => (window.answer = 'denied');
  });
  await signInAs(page, stack, await addMember(stack));
  await page.goto('/settings');
  await button(page, 'Notifications').click();
  await button(page, 'Turn on').click();
  await expect(text(page, 'Enable in system settings')).toBeVisible();
  await inspect(page, 'notifications-denied');
  await page.evaluate(() => (window.answer = 'granted'));
  await button(page, 'Check again').click();
  await expect(text(page, /and as alerts on this device/)).toBeVisible();
});

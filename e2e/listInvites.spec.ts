import { listEndpoints as calls } from '@reelbout/core';
import { addList } from '../dev/lists';
import { field, finishSignIn, signInAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { addFriends, FILM_IDS, heading, openTab } from './support/listSteps';
import { button, cutServer, text } from './support/steps';

for (const restart of [false, true]) {
  test(`a guest sees an invite, signs in and is joined${restart ? ', across a restart' : ''}`, async ({
    page,
    stack,
  }) => {
    const [ada] = await addFriends(stack);
    const { id, inviteCode } = await addList(ada, { name: 'Friday film club', titleIds: FILM_IDS });
    await page.goto(`/join/${inviteCode}`);
    await expect(text(page, 'Ada Okafor invites you to rank')).toBeVisible();
    await inspect(page, 'join');
    await button(page, 'Sign in to join').click();
    if (restart) {
      await page.waitForFunction((code) => Object.values(localStorage).join().includes(code), inviteCode);
      await page.goto('/');
      await button(page, 'Sign in').click();
    }
    await finishSignIn(page, stack, 'newcomer@reelbout.test');
    await expect(page).toHaveURL(`/lists/${id}`);
    await expect(text(page, '2 members')).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Profile');
    await expect(button(page, 'Shared lists')).toBeVisible();
  });
}

test('a removed member is shut out at once, and only a new link lets them back', async ({
  page,
  stack,
  newDevice,
}) => {
  const [ada, bruno, chloe] = await addFriends(stack);
  const { id, inviteCode } = await addList(ada, { titleIds: FILM_IDS, members: [bruno, chloe] });
  await stack.server.context.pool.query('update users set suspended_at = now() where uid = $1', [chloe.uid]);
  const brunos = await newDevice();
  for (const [device, member] of [
    [page, ada],
    [brunos, bruno],
  ]) {
    await signInAs(device, stack, member);
    await device.goto(`/lists/${id}`);
    await openTab(device, 'Members');
    await expect(text(device, 'Hidden member')).toBeVisible();
  }
  await expect(button(brunos, /^(Remove|Invite)/)).toHaveCount(0);
  await inspect(page, 'list-members');
  await button(page, 'Remove Bruno Salgado').click();
  await button(page, 'Remove').click();
  await expect(text(brunos, "You're not a member of this list")).toBeVisible();
  await brunos.goto(`/join/${inviteCode}`);
  await expect(heading(brunos, 'This invite no longer works')).toBeVisible();
  await inspect(brunos, 'join-dead');

  await button(page, 'Invite friends').click();
  await button(page, 'Make a new link').click();
  await button(page, 'Replace the link').click();
  await expect(page.getByTestId('invite-link')).not.toContainText(inviteCode);
  await brunos.goto(await page.getByTestId('invite-link').textContent());
  await expect(text(page, '3 members')).toBeVisible();

  await button(brunos, 'List options').click();
  await button(brunos, 'Leave list').click();
  await button(brunos, 'Leave').click();
  await expect(text(page, '2 members')).toBeVisible();
});

test('the owner renames and deletes a list', async ({ page, stack }) => {
  const [ada, bruno] = await addFriends(stack);
  const { id } = await addList(ada, { members: [bruno] });
  await signInAs(page, stack, ada);
  await page.goto('/lists');
  await button(page, /^Film club/).click();
  await button(page, 'List options').click();
  await inspect(page, 'list-menu');
  await button(page, 'Rename').click();
  await field(page, 'List name').fill('<b>Sundays</b>');
  await button(page, 'Save').click();
  await expect(heading(page, '<b>Sundays</b>')).toBeVisible();

  await button(page, 'List options').click();
  await button(page, 'Delete list').click();
  await inspect(page, 'list-delete');
  await button(page, 'Delete').click();
  await expect(heading(page, 'Rank together')).toBeVisible();
  await expect.poll(async () => (await bruno.attempt(calls.read, { id })).status).toBe(404);
});

test('a member removed while voting never sees the list again, even offline', async ({ page, stack }) => {
  const [ada, bruno] = await addFriends(stack);
  const { id } = await addList(ada, { titleIds: FILM_IDS, members: [bruno] });
  await signInAs(page, stack, bruno);
  await page.goto(`/lists/${id}`);
  await button(page, 'Vote').click();
  await expect(button(page, 'Poll')).toBeVisible();
  await ada.call(calls.removeMember, { id, uid: bruno.uid });
  await expect(text(page, "You're not a member of this list")).toBeVisible();

  await cutServer(page);
  await page.reload();
  await expect(heading(page, "You're offline")).toBeVisible();
  await expect(button(page, /^Pick /)).toHaveCount(0);
});

test('an open list says at once that the network is gone, and that the session has ended', async ({
  page,
  stack,
}) => {
  const [ada] = await addFriends(stack);
  const { id } = await addList(ada, { titleIds: FILM_IDS });
  await signInAs(page, stack, ada);
  await page.goto(`/lists/${id}`, { waitUntil: 'networkidle' });
  await page.context().setOffline(true);
  await expect(text(page, "You're offline")).toBeVisible();
  await button(page, 'Vote').click();
  await button(page, 'Left').click();

  await stack.server.context.pool.query('delete from sessions');
  await page.context().setOffline(false);
  await expect(text(page, 'Signed out, with 1 change waiting')).toBeVisible();
  await inspect(page, 'list-lapsed');
  await button(page, 'Sign in').click();
  await expect(field(page, 'E-mail address')).toBeVisible();
});

import { accountEndpoints } from '@reelbout/core';
import sharp from 'sharp';
import { addMember } from '../dev/members';
import { askForCode, field, signInAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, cutServer, onboard, text } from './support/steps';

const { me } = accountEndpoints;

const openProfile = (page) => page.getByRole('tab', { name: /Profile/ }).click();
const switchNamed = (page, name) => page.getByRole('switch', { name });

test.use({ stackOptions: { environment: { CONTACT_EMAIL: 'help@reelbout.test' } } });

test('a guest joins past a few slips, and keeps their canon', async ({ page, stack }) => {
  await addMember(stack, { handle: 'taken' });
  await onboard(page, 5);
  await button(page, /^Pick /)
    .first()
    .click();
  await openProfile(page);
  await expect(button(page, 'Votes: 1')).toBeVisible();
  await inspect(page, 'profile-guest');

  await button(page, 'Sign in').click();
  await field(page, 'E-mail address').fill('ada@home');
  await button(page, 'Send me a code').click();
  await expect(text(page, /^Enter an e-mail address/)).toBeVisible();
  await inspect(page, 'sign-in');
  stack.mail.behaviour = 'refuse';
  await field(page, 'E-mail address').fill('ada@reelbout.test');
  await button(page, 'Send me a code').click();
  await expect(text(page, /^We couldn't send the e-mail/)).toBeVisible();
  stack.mail.behaviour = 'accept';

  const code = await askForCode(page, stack, 'ada@reelbout.test');
  await page.keyboard.type(code.replace(/\d/, (digit) => String(9 - Number(digit))));
  await expect(text(page, /^That code isn't right/)).toBeVisible();
  await page.keyboard.type(code.slice(0, 6));
  await inspect(page, 'code');
  await page.keyboard.type(code.slice(6));

  await expect(text(page, 'Set up your profile')).toBeVisible();
  await page.goto('/');
  await field(page, 'Name').fill('Ada Lovelace');
  await field(page, 'Handle').fill('Taken');
  await button(page, 'Continue').click();
  await expect(text(page, /^That handle is taken/)).toBeVisible();
  await inspect(page, 'set-up');
  await field(page, 'Handle').fill('@Ada ');
  await button(page, 'Continue').click();

  await openProfile(page);
  await expect(text(page, '@ada')).toBeVisible();
  await expect(button(page, 'Votes: 1')).toBeVisible();
  await inspect(page, 'profile-member');
});

test('a new code can be sent after the countdown', async ({ page, stack }) => {
  const { email } = await addMember(stack);
  await page.clock.install();
  await page.goto('/');
  await expect(page.getByRole('checkbox')).toHaveCount(24);
  await inspect(page, 'welcome-sign-in');
  await button(page, 'Sign in').click();
  await askForCode(page, stack, email);
  await page.clock.fastForward('01:00');
  await button(page, 'Send a new code').click();
  await expect(text(page, /^Send a new code in/)).toBeVisible();
  expect(stack.mail.received).toHaveLength(2);
  await field(page, 'Sign-in code').fill(stack.mail.received[1].subject);
  await expect(button(page, 'My Canon')).toBeVisible();
});

test('a member edits their profile and photo', async ({ page, stack }) => {
  const ada = await addMember(stack);
  await signInAs(page, stack, ada);
  await openProfile(page);
  await button(page, 'Edit profile').click();

  const create = { width: 1200, height: 800, channels: 3, background: 'teal' };
  const buffer = await sharp({ create }).png().toBuffer();
  page.once('filechooser', (chooser) => chooser.setFiles({ name: 'me.png', mimeType: 'image/png', buffer }));
  await button(page, 'Add a photo').click();
  await expect(page.locator('img[src*="/api/media/"]').last()).toHaveJSProperty('naturalWidth', 512);
  await field(page, 'Name').fill('Augusta Ada King-Noel, Countess of Lovelace');
  await inspect(page, 'edit-profile');
  await button(page, 'Remove photo').click();
  await expect(button(page, 'Add a photo')).toBeVisible();

  await button(page, 'Back').click();
  await button(page.getByRole('dialog', { name: 'Discard your changes?' }), 'Cancel').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: /Countess/ })).toBeVisible();
  expect(await ada.call(me, {})).toMatchObject({
    avatarId: null,
    displayName: expect.stringMatching('Countess'),
  });
});

test('country, services and visibility reach the account', async ({ page, stack }) => {
  const ada = await addMember(stack, { private: true });
  await signInAs(page, stack, ada);
  await page.goto('/settings');
  await button(page, /^Country/).click();
  await page.getByRole('searchbox').fill('united');
  await expect(page.getByRole('radio', { name: /United States/ })).toBeChecked();
  await inspect(page, 'country');
  await page.getByRole('radio', { name: 'United Kingdom' }).click();

  await button(page, /^Streaming services/).click();
  await page.getByRole('checkbox', { name: 'Netflix' }).click();
  await inspect(page, 'services');
  await page.getByRole('searchbox').fill('disney plus');
  await page.getByRole('checkbox').click();
  await button(page, 'Back').click();
  await expect(text(page, 'Netflix, Disney+')).toBeVisible();
  await inspect(page, 'settings');

  await button(page, /^Account/).click();
  await button(page, /^Privacy/).click();
  await expect(switchNamed(page, 'Biometric lock')).toBeDisabled();
  await inspect(page, 'privacy');
  await switchNamed(page, 'Private profile').click();
  await button(page, 'Go public').click();
  await expect
    .poll(() => ada.call(me, {}))
    .toMatchObject({ country: 'GB', services: ['netflix', 'disney-plus'], private: false });

  await page.goto('/about');
  await expect(text(page, 'help@reelbout.test')).toBeVisible();
  await inspect(page, 'about');
});

test('signing out warns of unsent changes, and an account can be deleted', async ({ page, stack }) => {
  const ada = await addMember(stack);
  await signInAs(page, stack, ada);
  await page.goto('/settings');
  await button(page, /^Streaming services/).click();
  await page.getByRole('checkbox', { name: 'Hulu' }).waitFor();
  const reconnect = await cutServer(page);
  await page.getByRole('checkbox', { name: 'Hulu' }).click();
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(text(page, /^You have \d unsent change/)).toBeVisible();
  await inspect(page, 'sign-out');
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await reconnect();

  await signInAs(page, stack, ada);
  await page.goto('/settings/account');
  await button(page, 'Delete account').click();
  await inspect(page, 'delete-account');
  await button(page, 'Delete for good').click();
  await expect(button(page, /^Sign in/)).toBeVisible();
  expect((await ada.attempt(me, {})).status).toBe(401);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ada.uid);
});

test('acceptance 12: the app stays hidden until it is unlocked', async ({ page }) => {
  let isOwner = true;
  page.on('dialog', (prompt) => (isOwner ? prompt.accept() : prompt.dismiss()));
  await page.addInitScript(() => localStorage.setItem('standInLock', 'on'));
  const [seenName] = await onboard(page);
  await page.goto('/settings/privacy');
  await switchNamed(page, 'Biometric lock').click();
  await expect(switchNamed(page, 'Biometric lock')).toBeChecked();

  isOwner = false;
  await Promise.all([page.waitForEvent('dialog'), page.goto('/canon')]);
  await expect(text(page, 'Reelbout is locked')).toBeVisible();
  await expect(page.getByText(seenName)).toHaveCount(0);
  await inspect(page, 'lock');

  isOwner = true;
  await button(page, 'Unlock').click();
  await expect(text(page, seenName)).toBeVisible();
});

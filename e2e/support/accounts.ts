import { expect, type Page } from '@playwright/test';
import type { Stack } from '../../dev/stack';
import { button } from './steps';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** On the sign-in screen, asks for a code, and gives the one that the mail server received. */
export async function askForCode(page: Page, stack: Stack, email: string) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await expect(field(page, 'Sign-in code')).toBeVisible();
  return stack.mail.codeFor(email);
}

/**
 * Goes through the sign-in screen, which must be open. A new member's handle and name are the
 * address up to its @. Ends on the screen that asked for the sign-in.
 */
export async function finishSignIn(page: Page, stack: Stack, email: string) {
  const { pool } = stack.server.context;
  const known = await pool.query('select from users where email = $1 and handle is not null', [email]);
  const code = await askForCode(page, stack, email);
  await field(page, 'Sign-in code').fill(code);
  if (known.rowCount === 0) {
    const [name] = email.split('@');
    await field(page, 'Name').fill(name);
    await field(page, 'Handle').fill(name);
    await button(page, 'Continue').click();
  }
  await expect(page).not.toHaveURL(/sign-in/);
}

/** Loads the sign-in screen, signs in, and ends on the Rank tab. */
export async function signIn(page: Page, stack: Stack, email: string) {
  await page.goto('/sign-in');
  await finishSignIn(page, stack, email);
}

export const signInAs = (page: Page, stack: Stack, member: { email: string }) =>
  signIn(page, stack, member.email);

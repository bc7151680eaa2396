import { expect, type Locator, type Page } from '@playwright/test';

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Screens behind the front one stay in the page, so plain `getByText` can match them too. */
export const text = (page: Page | Locator, content: string | RegExp) =>
  page.getByText(content).filter({ visible: true });

const labelsOf = (locator: Locator) =>
  locator.evaluateAll((nodes) => nodes.map((node) => node.getAttribute('aria-label')));

export async function dealtNames(page: Page) {
  await expect(page.getByRole('checkbox')).toHaveCount(24);
  return labelsOf(page.getByRole('checkbox'));
}

/** From a fresh install to the Rank tab. Gives the names marked as seen. */
export async function onboard(page: Page, count = 2) {
  await page.goto('/');
  const names = (await dealtNames(page)).slice(0, count);
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
  await button(page, 'Continue').click();
  await shownPair(page);
  return names;
}

export async function shownPair(page: Page) {
  await expect(button(page, /^Pick /)).toHaveCount(2);
  return (await labelsOf(button(page, /^Pick /))).map((label) => label.replace('Pick ', ''));
}

/** The spoken label of each row of the canon on screen. */
export async function canonRows(page: Page) {
  await expect(button(page, /^1\. /)).toBeVisible();
  return labelsOf(button(page, /^\d+\. /));
}

/** Cuts the API but not the page itself, so that the app can restart offline. Gives the way to reconnect. */
export async function cutServer(page: Page) {
  await page.route('**/api/**', (route) => route.abort());
  return () => page.unroute('**/api/**');
}

/** Presses Retry, unless the app has already found by itself that the server is back. */
export const retryIfOffered = (page: Page) =>
  button(page, 'Retry').evaluateAll(([retry]: HTMLElement[]) => retry?.click());

import { expect, type Page } from '@playwright/test';

/** The page cannot list the system's notifications, so this notes each one as it is made. */
function recordNotifications() {
  window.shownPushes = [];
  window.Notification = class extends window.Notification {
    constructor(title, options) {
      super(title, options);
      window.shownPushes.push(this);
    }
  };
}

const returnToApp = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Allows notifications on a signed-in device, as in the system's settings, and waits for its token to reach the server. */
export async function allowPush(page: Page) {
  await page.addInitScript(recordNotifications);
  await page.evaluate(recordNotifications);
  const registered = page.waitForResponse(
    (response) => response.url().endsWith('/push-token') && response.ok(),
  );
  await page.context().grantPermissions(['notifications']);
  await page.waitForFunction(() => Notification.permission === 'granted');
  await returnToApp(page);
  await registered;
}

export async function expectPush(page: Page, body: RegExp) {
  await expect
    .poll(() => page.evaluate(() => window.shownPushes.map((push) => push.body)))
    .toContainEqual(expect.stringMatching(body));
}

export const tapLatestPush = (page: Page) =>
  page.evaluate(() => window.shownPushes.at(-1).dispatchEvent(new Event('click')));

import { expect, type Page } from '@playwright/test';

export const topCard = (page: Page) => page.getByTestId('top-card').getByRole('button');

export async function topName(page: Page) {
  return (await topCard(page).getAttribute('aria-label')).split(/\. \d{4} · /)[0];
}

async function grip(page: Page) {
  // Hovering waits for the card to come to rest.
  await topCard(page).hover();
  const { x, y, width, height } = await topCard(page).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags the top card with the mouse, and keeps hold of it. */
export async function drag(page: Page, right: number, down: number) {
  const { x, y } = await grip(page);
  await page.mouse.down();
  await page.mouse.move(x + right, y + down, { steps: 10 });
}

/** Swipes the top card away with a finger. Gives its name. */
export async function swipe(page: Page, right: number, down: number) {
  const name = await topName(page);
  const { x, y } = await grip(page);
  const browser = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const touchPoints = [{ x: x + (right * step) / 10, y: y + (down * step) / 10 }];
    await browser.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(() => topName(page)).not.toBe(name);
  return name;
}

export async function want(page: Page, titleIds: string[]) {
  for (const id of titleIds) {
    await page.goto(`/title/${id}`);
    await page.getByRole('checkbox', { name: 'Want', exact: true }).click();
  }
}

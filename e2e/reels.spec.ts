import { catalogueTitle } from '../dev/tmdb';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, cutServer, onboard, retryIfOffered, text } from './support/steps';
import { standInForYouTube } from './support/youtube';

const current = (page) => page.getByTestId('current-reel').getByRole('article');
const currentName = (page) => current(page).getAttribute('aria-label');
const tab = (page, name) => page.getByRole('tab', { name });

/** Gives the name of the reel that `move` brings up. */
async function turned(page, move) {
  const before = await currentName(page);
  await move();
  await expect(current(page)).not.toHaveAttribute('aria-label', before);
  await expect(current(page)).toBeInViewport({ ratio: 0.999 });
  return currentName(page);
}

async function swipeUp(page) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: 200, y: 640 }]);
  for (let y = 600; y >= 160; y -= 40) await touch('touchMove', [{ x: 200, y }]);
  await touch('touchEnd', []);
}

const untilSaved = (page, count) =>
  page.waitForFunction(
    (wanted) =>
      Object.values(localStorage).some(
        (saved) => saved.match(/"shown":\[(".*?)\]/)?.[1].split(',').length === wanted,
      ),
    count,
  );

test('the feed turns by swipe, wheel, key and button, and only the visible trailer plays', async ({
  page,
}) => {
  const youtube = await standInForYouTube(page);
  await onboard(page, 3);
  await tab(page, 'Reels').click();
  await expect(current(page)).toContainText(/Because you/);
  await expect.poll(youtube.players).toMatchObject([{ playing: true, muted: false }]);
  await button(page, 'Mute').click();
  await expect.poll(youtube.players).toMatchObject([{ muted: true }]);
  expect(await youtube.started()).toHaveLength(1);

  const names = [await currentName(page), await turned(page, () => swipeUp(page))];
  await inspect(page, 'reels');
  await page.mouse.move(200, 560);
  names.push(await turned(page, () => page.mouse.wheel(0, 120)));
  names.push(await turned(page, () => page.keyboard.press('ArrowDown')));
  names.push(await turned(page, () => button(page, 'Next trailer').click()));
  names.push(await turned(page, youtube.finish));
  expect(new Set(names).size).toBe(6);
  expect(await turned(page, () => page.keyboard.press('ArrowUp'))).toBe(names[4]);
  expect(await youtube.mostAtOnce()).toBe(1);

  await tab(page, 'Rank').click();
  await expect.poll(youtube.players).toEqual([]);
  await tab(page, 'Reels').click();
  await expect.poll(youtube.players).toMatchObject([{ playing: true, muted: true }]);
  await expect(button(page, `Open ${names[4]}`)).toBeInViewport();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(youtube.players).toEqual([]);
});

test('without YouTube a reel says so, and can still be wanted, seen, ranked and opened', async ({ page }) => {
  await onboard(page);
  await tab(page, 'Reels').click();
  const name = await turned(page, () => button(page, 'Next trailer').click());
  await expect(text(current(page), "YouTube can't be reached")).toBeVisible();
  await page.getByRole('checkbox', { name: 'Want' }).click();
  await inspect(page, 'reels-unreachable');
  await button(page, `Open ${name}`).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Want' })).toBeChecked();
  await button(page, 'Back').click();
  await expect(button(page, `Open ${name}`)).toBeInViewport();
  await page.getByRole('checkbox', { name: 'Seen' }).click();
  await button(page, 'Rank now').click();
  await expect(button(page, `Pick ${name}`)).toBeVisible();
});

test("a trailer that won't embed gives way to the next, but only three times running", async ({ page }) => {
  const youtube = await standInForYouTube(page, Array(8).fill(150));
  await page.goto('/reels');
  await expect.poll(youtube.started).toHaveLength(8);
  await expect(button(page, 'Watch on YouTube')).toBeInViewport();
  await inspect(page, 'reels-refused');
  expect(await youtube.started()).toHaveLength(8);
  await button(page, 'Next trailer').click();
  await expect.poll(youtube.players).toMatchObject([{ playing: true }]);
});

test('a restart repeats nothing, and offline it goes on with the saved reels', async ({ page }) => {
  const next = () => turned(page, () => button(page, 'Next trailer').click());
  await page.goto('/reels');
  const names = [await currentName(page), await next()];
  await untilSaved(page, 2);
  await page.reload();
  names.push(await currentName(page), await next());
  await untilSaved(page, 4);

  const reconnect = await cutServer(page);
  await page.reload();
  names.push(await currentName(page), await next());
  expect(new Set(names).size).toBe(6);
  await expect(text(page, "You're offline")).toBeVisible();
  await inspect(page, 'reels-offline');
  await reconnect();
  await retryIfOffered(page);
  await expect(text(page, "You're offline")).toBeHidden();
  await expect(button(page, `Open ${names[5]}`)).toBeInViewport();
});

test('a long feed has no repeats, and never more than three cards', async ({ page }) => {
  const youtube = await standInForYouTube(page);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/reels');
  for (let count = 1; count < 35; count++) {
    await page.waitForFunction((wanted) => window.youtube?.started.length === wanted, count);
    await page.keyboard.press('ArrowDown');
  }
  await expect.poll(async () => new Set(await youtube.started()).size).toBe(35);
  await expect(page.getByRole('article')).toHaveCount(3);
  await expect(page.locator('iframe')).toHaveCount(1);
});

test.describe('on the smallest phone, with one long title', () => {
  const name = 'The Extraordinarily Long Afternoon of the Lighthouse Keepers';
  test.use({
    viewport: { width: 320, height: 568 },
    stackOptions: { catalogue: [catalogueTitle({ id: 'movie:1', name, year: 2001, voteCount: 5_000 })] },
  });

  test('nothing covers the player, and the feed ends with a way to start over', async ({ page }) => {
    await standInForYouTube(page);
    await page.goto('/reels');
    const player = page.locator('iframe');
    await expect(player).toBeInViewport({ ratio: 1 });
    await expect(button(page, `Open ${name}`)).toBeInViewport({ ratio: 1 });
    const { height, covered } = await player.evaluate((frame) => {
      const { left, right, top, bottom, height } = frame.getBoundingClientRect();
      const corners = [left + 1, right - 1].flatMap((x) => [top + 1, bottom - 1].map((y) => [x, y]));
      return { height, covered: corners.some(([x, y]) => document.elementFromPoint(x, y) !== frame) };
    });
    expect({ height, covered }).toEqual({ height: 200, covered: false });

    await button(page, 'Next trailer').click();
    await expect(button(page, 'Next trailer')).toBeDisabled();
    await inspect(page, 'reels-end');
    await button(page, 'Start over').click();
    expect(await currentName(page)).toBe(name);
  });
});

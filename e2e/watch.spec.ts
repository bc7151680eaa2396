import { catalogueTitle, DEMO_TITLES } from '../dev/tmdb';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, cutServer, onboard, text } from './support/steps';
import { drag, swipe, topCard, topName, want } from './support/watchSteps';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const openDeck = (page) => page.getByRole('tab', { name: 'Deck' }).click();

test('acceptance 5: a swipe right fills the watchlist, and Undo empties it', async ({ page }) => {
  await onboard(page, 6);
  await openDeck(page);
  const name = await swipe(page, 170, 10);
  await inspect(page, 'deck');
  await button(page, 'Watchlist').click();
  await expect(button(page, `Remove ${name}`)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Undo').click();
  expect(await topName(page)).toBe(name);
  await button(page, 'Watchlist').click();
  await expect(heading(page, 'Your watchlist is empty')).toBeVisible();
  await inspect(page, 'watchlist-empty');
  await button(page, 'Open the Deck').click();
  await topCard(page).click();
  await expect(heading(page, name)).toBeVisible();
});

test('left dismisses, up offers Rank now, and down does nothing, on the smallest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await onboard(page);
  await openDeck(page);
  await drag(page, 0, 120);
  await page.mouse.up();
  await expect(text(page, '1 of 20')).toBeVisible();
  await expect(button(page, 'Want')).toBeInViewport({ ratio: 1 });

  const dismissed = await swipe(page, -150, 0);
  const seen = await swipe(page, 0, -170);
  await expect(text(page, '3 of 20')).toBeVisible();
  await button(page, 'Rank now').click();
  await expect(button(page, `Pick ${seen}`)).toBeVisible();

  await page.goto('/dismissed');
  await expect(button(page, /^Restore /)).toHaveCount(1);
  await inspect(page, 'dismissed');
  await button(page, `Restore ${dismissed}`).click();
  await expect(heading(page, 'Nothing dismissed')).toBeVisible();
});

test('a deck dealt behind another tab can be finished offline, after a restart', async ({ page }) => {
  await onboard(page);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('/deck/')));
  await cutServer(page);
  await page.goto('/deck');
  await button(page, 'Want').dblclick();
  await expect(text(page, '2 of 20')).toBeVisible();
  for (let card = 2; card < 20; card++) await page.keyboard.press(card < 8 ? 'ArrowRight' : 'ArrowLeft');
  const last = await topName(page);
  await button(page, 'Not for me').click();
  await expect(heading(page, 'Come back tomorrow')).toBeVisible();
  await inspect(page, 'deck-finished');
  await button(page, 'Undo').click();
  expect(await topName(page)).toBe(last);

  await button(page, 'Watchlist').click();
  await expect(button(page, /^Remove /)).toHaveCount(7);
  await expect(text(page, "Offers couldn't be loaded")).toHaveCount(0);
  await inspect(page, 'watchlist');
  await button(page, /^Remove /)
    .first()
    .click();
  await expect(text(page, '6 titles')).toBeVisible();
  await button(page, 'Put back').click();
  await expect(text(page, '7 titles')).toBeVisible();
});

test('the last card has its poster without a connection', async ({ page, context }) => {
  await onboard(page);
  await openDeck(page);
  await topName(page);
  await page.waitForFunction(() => {
    const saved = Object.entries(localStorage).find(([key]) => key.includes('/deck/'))?.[1];
    const fetched = performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .join();
    return saved && JSON.parse(saved).data.cards.every(({ title }) => fetched.includes(title.posterPath));
  });
  await context.setOffline(true);
  for (let card = 1; card < 20; card++) await page.keyboard.press('ArrowLeft');
  await expect(text(page, '20 of 20')).toBeVisible();
  await expect(topCard(page).locator('img[src*="poster"]')).toHaveJSProperty('naturalWidth', 500);
});

test('midnight deals a new deck, but not under a swipe', async ({ page }) => {
  await page.clock.install({ time: new Date(2030, 4, 1, 23, 0) });
  await onboard(page);
  await openDeck(page);
  await swipe(page, -170, 0);
  const held = await topName(page);
  await drag(page, 150, 20);
  if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/deck-stamp.png` });

  await page.clock.fastForward('01:00:00');
  expect(await topName(page)).toBe(held);
  await page.mouse.up();
  await expect(text(page, '1 of 20')).toBeVisible();
  await button(page, 'Watchlist').click();
  await expect(button(page, `Remove ${held}`)).toBeVisible();
});

test('the deck offers a retry while TMDB is down', async ({ page, stack }) => {
  stack.tmdb.behave('down');
  await page.goto('/tonight');
  await button(page, 'Open the Deck').click();
  await expect(heading(page, "That didn't load")).toBeVisible();
  await inspect(page, 'deck-failed');
  stack.tmdb.behave('normal');
  await button(page, 'Retry').click();
  await expect(text(page, '1 of 20')).toBeVisible();
});

test.describe('Tonight', () => {
  const RENTAL = 'The Extraordinarily Long Evening of the Rented Motion Picture';
  const titles = [
    { name: 'Quiet Harbour', popularity: 5, runtime: 140, offers: { US: { flatrate: [1796, 15] } } },
    { name: 'The Big One', popularity: 900, runtime: 85, voteAverage: 9, offers: {} },
    { name: RENTAL, popularity: 400, voteAverage: 9, offers: { US: { rent: [2, 10] } } },
  ].map((facts, index) => catalogueTitle({ id: `movie:${9_000_001 + index}`, ...facts }));
  const ids = titles.map(({ id }) => id);
  test.use({ stackOptions: { catalogue: [...DEMO_TITLES, ...titles] } });

  test('acceptance 6: picks the title on my service over more popular ones', async ({ page }) => {
    await want(page, ids);
    await page.goto('/tonight');
    await expect(heading(page, 'The Big One')).toBeVisible();
    await inspect(page, 'tonight-no-services');
    await button(page, 'Choose services').click();
    await page.getByRole('checkbox', { name: 'Netflix' }).click();
    await button(page, 'Back').click();

    await expect(heading(page, 'Quiet Harbour')).toBeVisible();
    await expect(text(page, 'Netflix')).toBeVisible();
    await expect(text(page, /Hulu|Not on your services/)).toHaveCount(0);
    await inspect(page, 'tonight');
    for (const name of ['The Big One', RENTAL]) {
      await button(page, 'Another').click();
      await expect(heading(page, name)).toBeVisible();
      await expect(text(page, 'Not on your services')).toBeVisible();
    }
    await inspect(page, 'tonight-rental');
    await button(page, 'Another').click();
    await button(page, 'Start again').click();
    await expect(heading(page, 'Quiet Harbour')).toBeVisible();

    await cutServer(page);
    await page.goto('/watchlist');
    await page.getByRole('radio', { name: 'On my services' }).click();
    await expect(button(page, /^Remove /)).toHaveAccessibleName('Remove Quiet Harbour');
    await button(page, 'Pick for tonight').click();
    await expect(heading(page, 'Quiet Harbour')).toBeVisible();
    await expect(text(page, 'Netflix')).toBeVisible();
  });

  test('narrows by time and type, and takes a title off once it is seen', async ({ page }) => {
    await want(page, ids);
    await page.goto('/tonight');
    await button(page, 'Filters').click();
    await page.getByRole('radio', { name: '90m' }).click();
    await inspect(page, 'tonight-filters');
    await button(page, 'Pick from 1 title').click();
    await expect(heading(page, 'The Big One')).toBeVisible();
    await button(page, 'Seen it').click();
    await expect(button(page, 'Rank now')).toBeVisible();
    await button(page, 'Clear filters').click();
    await expect(text(page, '1 of 2')).toBeVisible();
  });

  test('never calls offers that failed to load "not on your services"', async ({ page }) => {
    await page.route('**/api/titles/lookup', (route) => route.abort());
    await want(page, [ids[0]]);
    await cutServer(page);
    await page.goto('/tonight');
    await expect(text(page, "Offers couldn't be loaded")).toBeVisible();
    await expect(text(page, 'Not on your services')).toHaveCount(0);
    await inspect(page, 'tonight-offline');
  });
});

import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, cutServer, dealtNames, onboard, retryIfOffered, text } from './support/steps';

test('a first launch with no server offers a retry', async ({ page }) => {
  const reconnect = await cutServer(page);
  await page.goto('/');
  await expect(text(page, "You're offline")).toBeVisible();
  await inspect(page, 'welcome-offline');
  await reconnect();
  await retryIfOffered(page);
  expect(await dealtNames(page)).toHaveLength(24);
});

test('a searched title opens with its details and credits, and Rank now places it', async ({ page }) => {
  await onboard(page, 3);
  await button(page, 'Search').click();
  await expect(text(page, 'Trending this week')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Want/ }).nth(1).click();
  await inspect(page, 'search');
  await page.getByRole('searchbox').fill('  MIRROR ');
  await button(page, /^Mirror 1975/).click();
  await expect(text(page, /from JustWatch\. This product uses TMDB/)).toBeVisible();

  await button(page, 'Rank now').click();
  await button(page, 'Pick Mirror').click();
  await inspect(page, 'rank-now');
  await button(page, 'Pick Mirror').click();
  await expect(page.getByRole('heading', { name: '#1 in your canon' })).toBeVisible();
  await inspect(page, 'rank-now-placed');
  await button(page, 'Done').click();
  await expect(page.getByRole('checkbox', { name: 'Seen' })).toBeChecked();
  await inspect(page, 'title');

  await button(page, 'Play trailer').click();
  await expect(text(page, "YouTube can't be reached")).toBeVisible();
});

test('a poster that is missing or fails to load becomes a grey card with the name', async ({ page }) => {
  await page.goto('/search');
  for (const name of ['The Lost Reel', 'The Torn Poster']) {
    await page.getByRole('searchbox').fill(name);
    await expect(page.getByTestId('poster-name')).toHaveText(name);
  }
});

test('search falls back to titles on the device when TMDB or the server fails', async ({ page, stack }) => {
  const [name] = await onboard(page);
  stack.tmdb.behave('down');
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill(name);
  await expect(page.getByRole('checkbox', { name: `Seen: ${name}` })).toBeChecked();
  await expect(text(page, "Couldn't refresh")).toBeVisible();

  await cutServer(page);
  await page.reload();
  await page.getByRole('searchbox').fill(name.toLowerCase());
  await button(page, new RegExp(`^${name}`)).click();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await inspect(page, 'title-offline');
});

test('a link to a title opens with no onboarding in the way, and Back works', async ({ page }) => {
  await page.goto('/title/tv:1396');
  await expect(page.getByRole('heading', { name: 'Breaking Bad' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Mark at least two titles as seen')).toBeVisible();
  await button(page, "Mark titles you've seen").click();
  expect(await dealtNames(page)).toHaveLength(24);
});

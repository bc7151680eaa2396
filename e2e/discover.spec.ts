import { discoverEndpoints } from '@reelbout/core';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { button, cutServer, retryIfOffered, text } from './support/steps';
import { standInForYouTube } from './support/youtube';

const region = (page, name) => page.getByRole('region', { name, exact: true });

async function sectionOf(stack, section, country = 'US') {
  const { titles, sections } = await stack.guest.call(discoverEndpoints.page, { country });
  return sections[section].map((id) => titles.find((title) => title.id === id));
}

test('Discover opens with one call, and its hero and rails work by mouse and keyboard', async ({
  page,
  stack,
}) => {
  const trending = await sectionOf(stack, 'trending');
  const titles = async () => (await stack.guest.call(discoverEndpoints.page, {})).titles;
  await expect.poll(async () => (await titles()).every((title) => title.trailers.length > 0)).toBe(true);
  const calls = [];
  page.on('request', (request) => /\/api\/(discover|titles)/.test(request.url()) && calls.push(request));
  stack.tmdb.calls.length = 0;
  await page.goto('/discover');
  await expect(button(page, /^Number 1,/)).toBeVisible();
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.x > innerWidth || image.naturalWidth > 0),
  );
  await inspect(page, 'discover');
  expect(calls).toHaveLength(1);
  expect(stack.tmdb.calls).toEqual([]);

  const hero = region(page, 'Featured');
  await hero.getByRole('checkbox').click();
  await expect(hero.getByRole('checkbox')).toBeChecked();
  await button(page, 'Next title').click();
  await expect(hero.getByText(trending[1].name, { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(hero.getByRole('checkbox')).not.toBeChecked();
  await button(page, 'Refresh').click();
  await expect.poll(() => calls).toHaveLength(2);
  await expect(button(page, 'Refresh')).toBeEnabled();

  await button(page, /^Number 1,/).hover();
  await button(page, 'Scroll on').click();
  await expect(button(page, /^Number 4,/)).toBeInViewport();
  await button(page, /^Number 4,/).focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: trending[4].name })).toBeVisible();
  await button(page, 'Back').click();

  await region(page, 'Trailers today').scrollIntoViewIfNeeded();
  await inspect(page, 'discover-rails');
  await button(page, 'See all: Trending').click();
  await expect(button(page, /^Number /)).toHaveCount(trending.length);
  await inspect(page, 'discover-all');
});

test.describe('in Britain', () => {
  test.use({ locale: 'en-GB' });

  test('In theaters lists the British releases', async ({ page, stack }) => {
    const films = await sectionOf(stack, 'theaters', 'GB');
    await page.goto('/discover/theaters');
    await expect(button(page, /Film$/)).toContainText(films.map((film) => film.name));
  });
});

test('a tap plays a trailer: the next video if one is refused, and silently if sound is blocked', async ({
  page,
}) => {
  const youtube = await standInForYouTube(page, [150, 'blocked']);
  await page.goto('/discover/trailers');
  await button(page, /^Play trailer: /)
    .first()
    .click();
  await expect.poll(youtube.players).toMatchObject([{ playing: true, muted: true }]);
  expect(new Set(await youtube.started()).size).toBe(2);
  await inspect(page, 'trailer');
  await button(page, 'Back').click();
  await expect.poll(youtube.players).toEqual([]);
  await inspect(page, 'discover-trailers');
});

test('a player that never answers is given up on', async ({ page }) => {
  const youtube = await standInForYouTube(page, ['silent']);
  await page.clock.install();
  await page.goto('/trailer/tv:1396');
  await expect.poll(youtube.players).toHaveLength(1);
  await page.clock.fastForward(16_000);
  await expect(text(page, "YouTube can't be reached")).toBeVisible();
  await button(page, 'Try again').click();
  await expect.poll(youtube.players).toMatchObject([{ playing: true }]);
});

test('a section that failed leaves the others up, and Retry fills it', async ({ page, stack }) => {
  await sectionOf(stack, 'trending', 'GB');
  stack.tmdb.behave('down');
  await page.goto('/discover');
  const theaters = region(page, 'In theaters');
  await text(theaters, "This section didn't load.").scrollIntoViewIfNeeded();
  await expect(button(page, /^Number 1,/)).toBeVisible();
  await inspect(page, 'discover-partial');
  stack.tmdb.behave('normal');
  await button(theaters, 'Retry').click();
  await expect(button(theaters, /Film$/).first()).toBeVisible();
});

test('offline, Discover says so and shows what it last had, after a restart too', async ({ page }) => {
  const reconnect = await cutServer(page);
  await page.goto('/discover');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await reconnect();
  await retryIfOffered(page);
  const first = await button(page, /^Number 1,/).getAttribute('aria-label');
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('discoverPage')));

  await cutServer(page);
  await page.reload();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(button(page, first)).toBeVisible();
  await inspect(page, 'discover-offline');
});

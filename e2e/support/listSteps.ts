import { expect, type Page } from '@playwright/test';
import { addMember } from '../../dev/members';
import type { Stack } from '../../dev/stack';
import { DEMO_TITLES } from '../../dev/tmdb';
import { button, shownPair } from './steps';

export const FILMS = DEMO_TITLES.filter(({ id }) => id.startsWith('movie:')).slice(0, 6);
export const FILM_IDS = FILMS.map(({ id }) => id);

export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

export const addFriends = (stack: Stack) =>
  Promise.all(
    ['Ada Okafor', 'Bruno Salgado', 'Chloé Marchand'].map((displayName) => addMember(stack, { displayName })),
  );

/** Votes for the left title of the pair on screen. Gives the winner and the loser. */
export async function pickLeft(page: Page) {
  const pair = await shownPair(page);
  await button(page, `Pick ${pair[0]}`).click();
  await expect(page.getByRole('img', { name: pair[0] }).first()).toBeVisible();
  return pair;
}

import { GENRES, titleSchema } from '@reelbout/core';
import { expect, test } from 'vitest';
import { DEMO_TITLES, toTitle } from '../tmdb';
import { COUNTRIES } from '../tmdb/providers';

test('holds at least 320 titles, none of them twice', () => {
  expect(DEMO_TITLES.length).toBeGreaterThanOrEqual(320);
  for (const field of ['id', 'imdbId', 'overview']) {
    expect(new Set(DEMO_TITLES.map((title) => title[field])).size).toBe(DEMO_TITLES.length);
  }
});

test('has every fact of every title', () => {
  for (const title of DEMO_TITLES) {
    expect(titleSchema.safeParse(toTitle(title)).error, title.name).toBeUndefined();
    expect(
      title.genres.filter((genre) => !GENRES[genre]),
      title.name,
    ).toEqual([]);
    expect(title.runtime, title.name).toBeGreaterThan(0);
    expect(title.imdbId).toMatch(/^tt\d{7,8}$/);
  }
});

test.each(COUNTRIES)('%s has titles on Netflix, only for rent, and nowhere', (country) => {
  const offers = DEMO_TITLES.map((title) => title.offers[country]);
  expect(offers.some((offer) => offer?.flatrate?.includes(8))).toBe(true);
  expect(offers).toContainEqual({ rent: expect.any(Array), buy: expect.any(Array) });
  expect(offers).toContain(undefined);
});

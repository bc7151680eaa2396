import {
  providerSchema,
  type Provider,
  type Title,
  type TitleLookup,
  type WatchlistTitle,
} from '@reelbout/core';
import * as z from 'zod';

const maybeNumber = z.number().nullable();
const providerIds = z.array(z.string());
/** When it was checked, popularity, release date, runtime, seasons, and who streams, rents and sells it. */
const rowSchema = z.tuple([
  z.number(),
  z.number(),
  z.string().nullable(),
  maybeNumber,
  maybeNumber,
  z.tuple([providerIds, providerIds, providerIds]).nullable(),
]);

/** One country's offers, and the other facts that a title's summary lacks. */
export const factSheetSchema = z.object({
  country: z.string(),
  providers: z.record(z.string(), providerSchema),
  rows: z.record(z.string(), rowSchema),
});
export type FactSheet = z.infer<typeof factSheetSchema>;

/** Another country's sheet still has the right dates and lengths. */
export function sheetFor(country: string, sheet: FactSheet | undefined): FactSheet {
  if (sheet?.country === country) return sheet;
  const rows: FactSheet['rows'] = {};
  for (const [id, [, popularity, releaseDate, runtime, seasons]] of Object.entries(sheet?.rows ?? {})) {
    rows[id] = [0, popularity, releaseDate, runtime, seasons, null];
  }
  return { country, providers: {}, rows };
}

/** In milliseconds, and 0 for a title whose offers are not known. */
export function checkedAt({ rows }: FactSheet, titleId: string): number {
  return rows[titleId]?.[0] ?? 0;
}

export function withFacts(title: Title, { rows, providers }: FactSheet): WatchlistTitle {
  if (!rows[title.id]) return title;
  const [, popularity, releaseDate, runtime, seasons, offerIds] = rows[title.id];
  const [stream, rent, buy] = offerIds?.map((ids) => ids.map((id) => providers[id])) ?? [];
  const offers = offerIds && { link: null, stream, rent, buy };
  return { ...title, popularity, releaseDate, runtime, seasons, offers };
}

export function withLookup(sheet: FactSheet, { titles, gone }: TitleLookup, now: number): FactSheet {
  const [rows, providers] = [{ ...sheet.rows }, { ...sheet.providers }];
  const enter = (list: Provider[]): string[] => {
    for (const provider of list) providers[provider.id] = provider;
    return list.map(({ id }) => id);
  };
  for (const id of gone) rows[id] = [now, 0, null, null, null, [[], [], []]];
  for (const { id, popularity, releaseDate, runtime, seasons, offers } of titles) {
    const facts = [popularity, releaseDate, runtime, seasons] as const;
    if (offers) rows[id] = [now, ...facts, [enter(offers.stream), enter(offers.rent), enter(offers.buy)]];
    else rows[id] ??= [0, ...facts, null];
  }
  return { ...sheet, rows, providers };
}

export function keepingOnly(sheet: FactSheet, titleIds: string[]): FactSheet {
  const known = titleIds.filter((id) => sheet.rows[id]);
  return { ...sheet, rows: Object.fromEntries(known.map((id) => [id, sheet.rows[id]])) };
}

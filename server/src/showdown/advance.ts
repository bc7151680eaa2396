import {
  FINAL_ROUND,
  matchesInRound,
  playBracket,
  roundAt,
  summaryOf,
  type RoundCounts,
  type Title,
} from '@reelbout/core';
import { eq } from 'drizzle-orm';
import type { Notifier } from '../notifications/notifier';
import type { Context } from '../platform/context';
import type { TitleCatalog } from '../titles/catalog';
import { ANY_COUNTRY } from '../titles/detailsCache';
import { nullIfUnavailable } from '../titles/errors';
import { collectBoxes, setOutBoxes } from './boxes';
import { showdowns } from './tables';

export interface ShowdownParts extends Pick<Context, 'db' | 'now'> {
  catalog: Pick<TitleCatalog, 'details'>;
  notifier: Pick<Notifier, 'tellEveryone'>;
}

type Stored = typeof showdowns.$inferSelect;

/** Another server's clock may run ahead of ours, so a Showdown only ever moves forward. */
export const isBehind = ({ id, opened, results }: Stored, now: Date): boolean =>
  (opened ? results.length + 1 : 0) < roundAt(id, now.getTime());

const noVotes = (round: number): RoundCounts => Array.from({ length: matchesInRound(round) }, () => [0, 0]);

async function freshTitles(catalog: ShowdownParts['catalog'], titles: Title[]): Promise<Title[]> {
  const found = await Promise.all(
    titles.map(({ id }) => catalog.details(id, ANY_COUNTRY).catch(nullIfUnavailable)),
  );
  return found.flatMap((title) => (title ? summaryOf(title) : []));
}

/** Opens a Showdown and closes its rounds, as far as the clock has come. Any number of servers may try at once. */
export async function advance({ db, now, catalog, notifier }: ShowdownParts, seen: Stored): Promise<void> {
  const { id } = seen;
  // Before the transaction, so that no lock waits for TMDB.
  const fresh = seen.opened ? [] : await freshTitles(catalog, seen.titles);

  await db.transaction(async (tx) => {
    const [stored] = await tx.select().from(showdowns).where(eq(showdowns.id, id)).for('update');
    const time = now();
    if (!isBehind(stored, time)) return;
    const { theme, opened, results } = stored;
    const titles = opened
      ? stored.titles
      : stored.titles.map((title) => fresh.find((other) => other.id === title.id) ?? title);

    const round = roundAt(id, time.getTime());
    if (opened) results.push(await collectBoxes(tx, id));
    while (results.length < round - 1) results.push(noVotes(results.length + 1));
    await tx.update(showdowns).set({ opened: true, titles, results }).where(eq(showdowns.id, id));
    if (round > FINAL_ROUND) return;

    const rounds = playBracket(titles, [...results, noVotes(round)], results.length);
    await setOutBoxes(tx, id, round, rounds[round - 1]);
    if (!opened) await notifier.tellEveryone(tx, { kind: 'showdown', showdownId: id, theme });
  });
}

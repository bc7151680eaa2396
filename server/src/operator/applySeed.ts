import { countOf, MAX_LOOKUP_TITLES, roundAt, weekStart, type Title } from '@reelbout/core';
import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { StartupError } from '../platform/errors';
import { saveDebates, type DebateSeed } from '../polls/debates';
import { saveShowdown, type SaveOutcome, type ShowdownSeed } from '../showdown/save';
import type { TitleCatalog } from '../titles/catalog';
import { ANY_COUNTRY } from '../titles/detailsCache';
import { readDebates, readShowdowns, type TitleEntry } from './entries';
import { openSeedDocument } from './seedDocument';

const LOOKUP_BUDGET_MS = 60_000;
const SEEDING_LOCK = 0x73656564;

interface Parts extends Pick<Context, 'db' | 'now'> {
  catalog: TitleCatalog;
}

/** Faults the entries that TMDB does not know. `unchecked` counts those that it gave no answer for. */
async function findTitles(
  catalog: TitleCatalog,
  entries: TitleEntry[],
): Promise<{ found: Map<string | undefined, Title>; unchecked: number }> {
  const ids = [...new Set(entries.flatMap(({ id }) => id ?? []))];
  const found = new Map<string | undefined, Title>();
  const unknown = new Set<string | undefined>();
  for (let start = 0; start < ids.length; start += MAX_LOOKUP_TITLES) {
    const batch = ids.slice(start, start + MAX_LOOKUP_TITLES);
    const { titles, gone } = await catalog.lookup(batch, ANY_COUNTRY, { budgetMs: LOOKUP_BUDGET_MS });
    for (const title of titles) found.set(title.id, title);
    for (const id of gone) if (!found.has(id)) unknown.add(id);
  }
  for (const { place, id } of entries) if (unknown.has(id)) place.fault(`TMDB has no title ${id}.`);
  return { found, unchecked: ids.length - found.size - unknown.size };
}

const nameOf = ({ name, year }: Title): string => (year ? `${name} (${year})` : name);

/** A mistyped id is often another real title, so what was saved is listed by name. */
function describeShowdown({ id, theme, titles }: ShowdownSeed, outcome: SaveOutcome, now: Date): string {
  const subject = `Showdown ${id} "${theme}"`;
  if (outcome === 'unchanged') return `${subject}: unchanged.`;
  if (outcome === 'over') return `${subject}: skipped, since its week is over.`;
  const round = roundAt(id, now.getTime());
  const monday = new Date(weekStart(id)).toISOString().slice(0, 10);
  const opening = round === 0 ? `on ${monday} at 00:00 UTC` : `now, in round ${round}`;
  const seeds = titles.map((title, index) => `${String(index + 1).padStart(4)}  ${nameOf(title)}`);
  return [`${subject}: ${outcome}. It opens ${opening}.`, ...seeds].join('\n');
}

const describeDebate = ({ left, right, open }: DebateSeed): string =>
  `Debate ${nameOf(left)} against ${nameOf(right)}: ${open ? 'open' : 'closed'}.`;

/** Applies all of a seed file and gives what to print, or applies none and throws with every fault. */
export async function applySeed({ db, now, catalog }: Parts, text: string): Promise<string> {
  const { root, throwFaults } = openSeedDocument(text);
  if (!root.hasFields(['showdowns', 'debates'])) throwFaults();
  const showdowns = readShowdowns(root.at('showdowns'));
  const debates = readDebates(root.at('debates'));

  const { found, unchecked } = await findTitles(
    catalog,
    [...showdowns, ...debates].flatMap(({ titles }) => titles),
  );
  if (unchecked > 0) {
    throwFaults();
    throw new StartupError(
      `Nothing was changed. TMDB gave no answer for ${countOf(unchecked, 'title')}: check TMDB_TOKEN, or try again.`,
    );
  }
  const titlesOf = (entries: TitleEntry[]): Title[] => entries.flatMap(({ id }) => found.get(id) ?? []);

  return db.transaction(async (tx) => {
    // Two runs at once take turns.
    await tx.execute(sql`select pg_advisory_xact_lock(${SEEDING_LOCK})`);
    const lines: string[] = [];
    for (const { place, id, theme, titles } of showdowns) {
      if (!id || !theme) continue;
      const seed = { id, theme, titles: titlesOf(titles) };
      const outcome = await saveShowdown(tx, seed, now());
      if (outcome === 'has_votes') place.fault(`${id} has votes, so its theme and titles can't change.`);
      else lines.push(describeShowdown(seed, outcome, now()));
    }
    // Only now, so that the same run also names the tournaments that have votes. Throwing undoes the saves.
    throwFaults();

    const seeds = debates.map(({ titles, question, open = true }) => {
      const [left, right] = titlesOf(titles);
      return { left, right, question, open };
    });
    await saveDebates(tx, seeds, now());
    return [...lines, ...seeds.map(describeDebate)].join('\n') || 'The file has no Showdowns or debates.';
  });
}

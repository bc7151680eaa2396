import { randomUUID } from 'node:crypto';
import {
  applyEloStep,
  buildCanon,
  choosePair,
  comparableGenres,
  MAX_BATCH_ITEMS,
  syncEndpoints,
  titleEndpoints,
  type Pair,
  type Vote,
} from '@reelbout/core';
import type { Client } from '../client';
import { DEMO_TITLES, toTitle, type CatalogueTitle } from '../tmdb';
import { chanceOf } from '../tmdb/chance';
import type { Character } from './cast';

const VOTES_PER_TITLE = 6;
const DRAW_MARGIN = 0.03;

function likingOf({ handle, genres, era }: Character, title: CatalogueTitle): number {
  const loved = comparableGenres(title.genres).some((genre) => genres.includes(genre));
  const yearsAway = Math.abs((title.year ?? era) - era);
  return (
    title.voteAverage + (loved ? 0.6 : 0) - yearsAway / 100 + 0.6 * chanceOf(`${handle} likes ${title.id}`)
  );
}

/** Marks what the character has seen, and votes on the pairs that the app would offer them. */
export async function seedCanon(member: Client, character: Character): Promise<void> {
  const likings = new Map(DEMO_TITLES.map((title) => [title.id, likingOf(character, title)]));
  const appeal = ({ id, voteCount }: CatalogueTitle): number => likings.get(id)! + Math.log10(voteCount);
  const titles = DEMO_TITLES.toSorted((a, b) => appeal(b) - appeal(a))
    .slice(0, character.titlesSeen)
    .map((title) => toTitle(title));
  // A real member's titles have all passed through the server's catalog.
  await member.call(titleEndpoints.lookup, { ids: titles.map(({ id }) => id) });
  const now = new Date();
  await member.call(syncEndpoints.push, {
    statuses: titles.map((title) => ({ title, status: 'seen', updatedAt: now.getTime() })),
  });

  let rolls = 0;
  const random = (): number => chanceOf(`${character.handle} ${rolls++}`);
  const votes: Vote[] = [];
  let canon = buildCanon(titles, []);
  let previous: Pair | null = null;
  while (votes.length < titles.length * VOTES_PER_TITLE) {
    previous = choosePair(canon, { previous, random })!;
    const { leftId, rightId, reason } = previous;
    const lead = likings.get(leftId)! - likings.get(rightId)! + (random() - 0.5) / 4;
    const winner = lead > 0 ? 'left' : 'right';
    const result = Math.abs(lead) < DRAW_MARGIN ? 'draw' : winner;
    const vote: Vote = {
      id: randomUUID(),
      leftId,
      rightId,
      result,
      context: reason,
      createdAt: now.toISOString(),
    };
    votes.push(vote);
    canon = applyEloStep(canon, vote);
  }
  while (votes.length > 0) await member.call(syncEndpoints.push, { votes: votes.splice(0, MAX_BATCH_ITEMS) });
}

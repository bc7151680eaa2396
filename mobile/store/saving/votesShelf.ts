import { VOTE_RESULTS } from '@reelbout/core';
import * as z from 'zod';
import { mergeVotes, withoutRepeats, type SavedVote } from '../votePages';
import type { Shelf } from './shelf';

const RESULT_BITS = 3;
const RETRACTED = 4;
const SYNCED = 8;
const ID_DIGITS = 32;
const NUMBERS_PER_VOTE = 5;

/**
 * A page at about 55 bytes a vote: the ids' hex digits end to end, and five numbers a vote
 * (left, right, flags, context, and milliseconds since the vote before).
 */
const pageSchema = z
  .object({
    ids: z.string().regex(/^[0-9a-f]*$/),
    numbers: z.array(z.number()),
    contexts: z.array(z.string()),
  })
  .refine(({ ids, numbers }) => ids.length / ID_DIGITS === numbers.length / NUMBERS_PER_VOTE);

const packTitleId = (id: string): number =>
  id.startsWith('tv:') ? -Number(id.slice(3)) : Number(id.slice(6));
const unpackTitleId = (id: number): string => (id < 0 ? `tv:${-id}` : `movie:${id}`);
const withDashes = (hex: string): string =>
  `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;

function encodePage(votes: SavedVote[]): z.infer<typeof pageSchema> {
  const contexts = [...new Set(votes.map((vote) => vote.context))];
  let lastTime = 0;
  const numbers = votes.flatMap(({ leftId, rightId, result, retracted, synced, context, createdAt }) => {
    const flags = VOTE_RESULTS.indexOf(result) + (retracted ? RETRACTED : 0) + (synced ? SYNCED : 0);
    const elapsed = Date.parse(createdAt) - lastTime;
    lastTime += elapsed;
    return [packTitleId(leftId), packTitleId(rightId), flags, contexts.indexOf(context), elapsed];
  });
  return { ids: votes.map((vote) => vote.id.replaceAll('-', '')).join(''), numbers, contexts };
}

function decodePage(saved: unknown): SavedVote[] {
  const { ids, numbers, contexts } = pageSchema.parse(saved);
  let time = 0;
  return Array.from({ length: ids.length / ID_DIGITS }, (_, index) => {
    const at = index * NUMBERS_PER_VOTE;
    const flags = numbers[at + 2];
    const result = VOTE_RESULTS[flags & RESULT_BITS];
    const context = contexts[numbers[at + 3]];
    if (result === undefined || context === undefined) throw new Error('A saved vote is damaged.');
    time += numbers[at + 4];
    return {
      id: withDashes(ids.slice(index * ID_DIGITS, (index + 1) * ID_DIGITS)),
      leftId: unpackTitleId(numbers[at]),
      rightId: unpackTitleId(numbers[at + 1]),
      result,
      context,
      createdAt: new Date(time).toISOString(),
      retracted: (flags & RETRACTED) !== 0,
      synced: (flags & SYNCED) !== 0,
    };
  });
}

export const votesShelf: Shelf<'votes', SavedVote[]> = {
  name: 'votes',
  split: ({ pages }) => Object.fromEntries(Object.entries(pages).filter(([, page]) => page.length > 0)),
  join(parts) {
    const length = Math.max(...Object.keys(parts).map(Number)) + 1;
    return { pages: withoutRepeats(Array.from({ length }, (_, page) => parts[page] ?? [])), revision: 0 };
  },
  encode: encodePage,
  decode: decodePage,
  merge: (older, newer) => [...older, ...newer],
  adopt: (own, guest) => ({ pages: mergeVotes(own?.pages ?? [], guest.pages.flat()).pages, revision: 0 }),
};

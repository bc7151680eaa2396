import { titleSchema, uuidSchema } from '@reelbout/core';
import * as z from 'zod';
import { reelsSchema } from '../slices/reels';
import { importShelf } from './importShelf';
import { marksShelf } from './marksShelf';
import { outboxShelf } from './outboxShelf';
import { preferencesShelf } from './preferencesShelf';
import { sessionShelf } from './sessionShelf';
import { wholeShelf, type Shelf } from './shelf';
import { syncShelf } from './syncShelf';
import { votesShelf } from './votesShelf';
import { waitingInviteShelf } from './waitingInviteShelf';
import { deckShelf, watchFactsShelf } from './watchShelves';

/** Saved apart for the guest and for each account, in this order: what depends on a shelf comes after it. */
export const OWNER_SHELVES: Shelf[] = [
  marksShelf,
  votesShelf,
  syncShelf,
  outboxShelf,
  preferencesShelf,
  importShelf,
  waitingInviteShelf,
  wholeShelf('recentTitles', z.array(titleSchema)),
  deckShelf,
  watchFactsShelf,
  wholeShelf('reels', reelsSchema),
];

/** Saved once for the device, whoever uses it. */
export const DEVICE_SHELVES: Shelf[] = [
  sessionShelf,
  wholeShelf('device', z.object({ id: uuidSchema.optional() })),
  wholeShelf('onboarding', z.object({ finished: z.boolean() })),
];

import { deckDaySchema, type DeckDay } from '../slices/deck';
import { factSheetSchema, type FactSheet } from '../watch/factSheet';
import type { Shelf } from './shelf';

export const deckShelf: Shelf<'deck', DeckDay> = {
  name: 'deck',
  split: ({ day }) => ({ ...(day && { day }) }),
  join: ({ day }) => ({ day }),
  decode: (saved) => deckDaySchema.parse(saved),
};

export const watchFactsShelf: Shelf<'watchFacts', FactSheet> = {
  name: 'watchFacts',
  split: ({ sheet }) => ({ ...(sheet && { sheet }) }),
  join: ({ sheet }) => ({ sheet }),
  decode: (saved) => factSheetSchema.parse(saved),
};

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { titleIdSchema, titleSchema, titleStatusSchema } from '@reelbout/core';
import * as z from 'zod';
import type { ApiFailure } from '../../services/http';

const cardSchema = z.object({ title: titleSchema, reason: z.string(), overview: z.string() });
const swipeSchema = z.object({ titleId: titleIdSchema, answer: titleStatusSchema.exclude(['unseen']) });

export const deckDaySchema = z.object({
  date: z.iso.date(),
  cards: z.array(cardSchema),
  /** True while a failure has left it with fewer cards than there could be. */
  short: z.boolean(),
  /** Oldest first. */
  swipes: z.array(swipeSchema),
});

export type DeckCard = z.infer<typeof cardSchema>;
export type DeckDay = z.infer<typeof deckDaySchema>;
type Swipe = z.infer<typeof swipeSchema>;
export type DeckAnswer = Swipe['answer'];
type Deal = Omit<DeckDay, 'swipes'>;

/** Only `day` is saved. */
interface DeckState {
  day?: DeckDay;
  dealing?: boolean;
  failure?: ApiFailure;
  /** While a finger holds a card, the deck stays as it is. */
  held?: boolean;
}

export const deckSlice = createSlice({
  name: 'deck',
  initialState: {} as DeckState,
  reducers: {
    dealStarted(state) {
      state.dealing = true;
    },
    dealEnded(state, { payload: { deal, failure } }: PayloadAction<{ deal?: Deal; failure?: ApiFailure }>) {
      state.dealing = false;
      state.failure = failure;
      if (!deal || state.held) return;
      state.day = { ...deal, swipes: state.day?.date === deal.date ? state.day.swipes : [] };
    },
    cardHeld(state, { payload }: PayloadAction<boolean>) {
      state.held = payload;
    },
    cardSwiped({ day }, { payload }: PayloadAction<Swipe>) {
      day?.swipes.push(payload);
    },
    swipeUndone({ day }, { payload }: PayloadAction<string>) {
      if (day) day.swipes = day.swipes.filter(({ titleId }) => titleId !== payload);
    },
  },
});

export const { dealStarted, dealEnded, cardHeld, cardSwiped, swipeUndone } = deckSlice.actions;

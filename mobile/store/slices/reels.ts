import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { reelSchema, titleIdSchema, type Reel } from '@reelbout/core';
import * as z from 'zod';

const MAX_SHOWN = 500;

export const reelsSchema = z.object({
  /** The titles last shown, oldest first, which are not dealt again. */
  shown: z.array(titleIdSchema),
  /** The rest of the last feed, for a launch with no server. */
  waiting: z.array(reelSchema),
});

const initialState: z.infer<typeof reelsSchema> = { shown: [], waiting: [] };

export const reelsSlice = createSlice({
  name: 'reels',
  initialState,
  reducers: {
    /** Takes the feed from the reel that is showing onwards. */
    reelReached(draft, { payload: [reel, ...ahead] }: PayloadAction<Reel[]>) {
      const earlier = (original(draft.shown) as string[]).filter((id) => id !== reel.id);
      return { shown: [...earlier, reel.id].slice(-MAX_SHOWN), waiting: ahead.length > 0 ? ahead : [reel] };
    },
    shownReelsForgotten: () => initialState,
  },
});

export const { reelReached, shownReelsForgotten } = reelsSlice.actions;

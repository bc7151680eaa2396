import * as z from 'zod';
import { titleDetailsSchema } from '../titles/title';

/** A title in the trailer feed, with why it was chosen. */
export const reelSchema = titleDetailsSchema.omit({ offers: true }).extend({ reason: z.string() });
export type Reel = z.infer<typeof reelSchema>;

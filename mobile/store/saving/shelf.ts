import type * as z from 'zod';
import type { RootState } from '../types';

/** How one slice is saved: as named parts, each under a key of its own. */
export interface Shelf<Name extends keyof RootState = keyof RootState, Part = unknown> {
  name: Name;
  /** A part is written again only when it is no longer the same object. */
  split(slice: RootState[Name]): Record<string, Part>;
  join(parts: Record<string, Part>): RootState[Name];
  encode?(part: Part): unknown;
  /** Throws if the saved data is not valid. */
  decode(saved: unknown): Part;
  /** Joins two copies of a part, left by a key that could not be read for a time. By default the newer stands. */
  merge?(older: Part, newer: Part): Part;
}

/** For a slice small enough to be saved whole. */
export function wholeShelf<Name extends keyof RootState>(
  name: Name,
  schema: z.ZodType<RootState[Name]>,
): Shelf<Name, RootState[Name]> {
  return {
    name,
    split: (all) => ({ all }),
    join: (parts) => parts.all,
    decode: (saved) => schema.parse(saved),
  };
}

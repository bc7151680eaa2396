import type { User } from '@reelbout/core';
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
  /**
   * Brings the guest's slice into an account's at sign-in, and again if a crash cut that short.
   * By default the account keeps its own, and takes the guest's only if it has none.
   */
  adopt?(own: RootState[Name] | undefined, guest: RootState[Name], user: User): RootState[Name];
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

export function adoptGuest(
  shelves: Shelf[],
  account: Partial<RootState>,
  guest: Partial<RootState>,
  user: User,
): Partial<RootState> {
  return Object.fromEntries(
    shelves.map((shelf) => {
      const [own, guests] = [account[shelf.name], guest[shelf.name]];
      return [
        shelf.name,
        shelf.adopt && guests !== undefined ? shelf.adopt(own, guests, user) : (own ?? guests),
      ];
    }),
  );
}

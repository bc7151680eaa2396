import { userSchema, type User } from '@reelbout/core';
import type { Shelf } from './shelf';

/** Says whose data opens at launch. The token is left out: it belongs in the vault. */
export const sessionShelf: Shelf<'session', User | null> = {
  name: 'session',
  split: ({ user }) => ({ user }),
  join: ({ user }) => ({ user, token: null }),
  decode: (saved) => userSchema.nullable().parse(saved),
};

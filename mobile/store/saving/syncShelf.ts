import * as z from 'zod';
import { NEVER_SYNCED } from '../slices/sync';
import type { Shelf } from './shelf';

export const syncShelf: Shelf<'sync', number> = {
  name: 'sync',
  split: ({ cursor, clockOffset }) => ({ cursor, clockOffset }),
  join: (parts) => ({ ...NEVER_SYNCED, ...parts }),
  decode: (saved) => z.int().parse(saved),
  adopt: (own) => own ?? NEVER_SYNCED,
};

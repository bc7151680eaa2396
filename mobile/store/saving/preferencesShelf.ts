import { countrySchema } from '@reelbout/core';
import * as z from 'zod';
import { PREFERENCE_NAMES, withChange, withUser } from '../slices/preferences';
import { wholeShelf, type Shelf } from './shelf';

const schema = z.object({
  country: countrySchema.nullable(),
  services: z.array(z.string()),
  unsent: z.array(z.enum(PREFERENCE_NAMES)),
});

export const preferencesShelf: Shelf<'preferences'> = {
  ...wholeShelf('preferences', schema),
  /** The guest's choices fill in what the account has not chosen. */
  adopt(own, guest, user) {
    const account = withUser(own, user);
    return withChange(account, {
      country: account.country === null ? (guest.country ?? undefined) : undefined,
      services: account.services.length === 0 && guest.services.length > 0 ? guest.services : undefined,
    });
  },
};

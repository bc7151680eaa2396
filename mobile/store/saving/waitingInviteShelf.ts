import * as z from 'zod';
import { wholeShelf, type Shelf } from './shelf';

export const waitingInviteShelf: Shelf<'waitingInvite'> = {
  ...wholeShelf('waitingInvite', z.object({ code: z.string().nullable() })),
  adopt: (own, guest) => ({ code: guest.code ?? own?.code ?? null }),
};

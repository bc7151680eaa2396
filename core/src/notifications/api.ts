import * as z from 'zod';
import { defineChannel } from '../api/channel';
import { noFields, uuidSchema } from '../api/fields';

/** The key under which news for all members is announced once, in place of once for each. */
export const EVERY_INBOX = 'everyone';

/** Says that an inbox has changed. Its key is the member's uid, or EVERY_INBOX. */
export const inboxChannel = defineChannel({
  name: 'inbox',
  key: z.union([z.literal(EVERY_INBOX), uuidSchema]),
  message: noFields,
});

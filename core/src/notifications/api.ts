import * as z from 'zod';
import { defineChannel } from '../api/channel';
import { defineEndpoint } from '../api/endpoint';
import { noFields, uuidSchema } from '../api/fields';
import { inboxItemIdSchema, inboxItemSchema, notificationKindSchema } from './notification';
import { pushAddressSchema } from './push';

export const INBOX_PAGE_SIZE = 30;
/** The bell says "99+" from here on. */
export const MAX_UNREAD_COUNTED = 100;

const togglesSchema = z.record(notificationKindSchema, z.boolean());
export type NotificationToggles = z.infer<typeof togglesSchema>;

export const notificationEndpoints = {
  inbox: defineEndpoint({
    method: 'GET',
    path: '/notifications',
    summary: "A page of my inbox, newest first. An answer's cursor gives the next page",
    access: 'member',
    input: z.object({
      cursor: z.coerce
        .number<number>('Use the cursor of an earlier page.')
        .pipe(inboxItemIdSchema)
        .optional(),
    }),
    answer: z.object({ items: z.array(inboxItemSchema), cursor: inboxItemIdSchema.nullable() }),
  }),
  unread: defineEndpoint({
    method: 'GET',
    path: '/notifications/unread',
    summary: `The ids of my newest unread items, up to ${MAX_UNREAD_COUNTED}`,
    access: 'member',
    input: noFields,
    answer: z.object({ ids: z.array(inboxItemIdSchema) }),
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark one of my items as read',
    access: 'member',
    input: z.object({ id: inboxItemIdSchema }),
    answer: noFields,
  }),
  markAllRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/read-all',
    summary: 'Mark an item and all older ones as read. Newer ones stay unread, so a late replay is harmless',
    access: 'member',
    input: z.object({ throughId: inboxItemIdSchema }),
    answer: noFields,
  }),
  toggles: defineEndpoint({
    method: 'GET',
    path: '/notifications/settings',
    summary: 'Which kinds of notification I get',
    access: 'member',
    input: noFields,
    answer: togglesSchema,
  }),
  setToggle: defineEndpoint({
    method: 'PUT',
    path: '/notifications/settings/:kind',
    summary: 'Turn a kind of notification on or off, for the inbox and for push',
    access: 'member',
    input: z.object({ kind: notificationKindSchema, enabled: z.boolean() }),
    answer: noFields,
  }),
  registerPush: defineEndpoint({
    method: 'PUT',
    path: '/me/push-token',
    summary: "Set this session's push token, and take it from any other session",
    access: 'member',
    input: pushAddressSchema,
    answer: noFields,
  }),
};

/** The key under which news for all members is announced once, in place of once for each. */
export const EVERY_INBOX = 'everyone';

/** Says that an inbox has changed. Its key is the member's uid, or EVERY_INBOX. */
export const inboxChannel = defineChannel({
  name: 'inbox',
  key: z.union([z.literal(EVERY_INBOX), uuidSchema]),
  message: noFields,
});

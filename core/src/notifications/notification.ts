import * as z from 'zod';

export const NOTIFICATION_KINDS = ['follower', 'request', 'showdown', 'tonight'] as const;
export const notificationKindSchema = z.enum(NOTIFICATION_KINDS);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

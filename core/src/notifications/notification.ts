import * as z from 'zod';
import { instantSchema } from '../api/fields';
import { personSchema, profilePath, type Person } from '../people/person';

export const NOTIFICATION_KINDS = ['follower', 'request', 'showdown', 'tonight'] as const;
export const notificationKindSchema = z.enum(NOTIFICATION_KINDS);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** A newer item has a higher id. */
export const inboxItemIdSchema = z.int().positive();

export const inboxItemSchema = z.object({
  id: inboxItemIdSchema,
  kind: notificationKindSchema,
  /** Who followed, or asked to. */
  actor: personSchema.nullable(),
  /** The tournament's theme, or the name of the pick. */
  subject: z.string().nullable(),
  titleId: z.string().nullable(),
  posterPath: z.string().nullable(),
  /** The member's service that streams the pick. */
  service: z.string().nullable(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

interface News extends Partial<Pick<InboxItem, 'subject' | 'titleId' | 'service'>> {
  kind: NotificationKind;
  actor?: Pick<Person, 'handle' | 'displayName'> | null;
}

/** What the inbox and a push both say, and the app's link to the subject. */
export function describeNews({ kind, actor, subject, titleId, service }: News): {
  title: string;
  body: string;
  path: string;
} {
  const who = `${actor?.displayName} (@${actor?.handle})`;
  switch (kind) {
    case 'follower':
      return {
        title: 'New follower',
        body: `${who} started following you`,
        path: profilePath(actor?.handle ?? ''),
      };
    case 'request':
      return { title: 'Follow request', body: `${who} wants to follow you`, path: '/requests' };
    case 'showdown':
      return { title: 'Weekly Showdown', body: `Voting is open: ${subject}`, path: '/showdown' };
    case 'tonight':
      return {
        title: "Tonight's pick",
        body: `${subject}, ${service ? `on ${service}` : 'from your watchlist'}`,
        path: `/title/${titleId}`,
      };
  }
}

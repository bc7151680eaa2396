import * as z from 'zod';
import { textLine, uuidSchema } from '../api/fields';
import { TIERS } from '../ranking/canon';
import { titleIdSchema, titleSchema } from '../titles/title';

/** A member as others see them. */
export const personSchema = z.object({
  uid: uuidSchema,
  handle: z.string(),
  displayName: z.string(),
  /** Null too where the viewer may see only the name. */
  avatarId: uuidSchema.nullable(),
  private: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

export const followStateSchema = z.enum(['pending', 'active']);
export type FollowState = z.infer<typeof followStateSchema>;

/** With the viewer's follow of them, if there is one. */
const listedPersonSchema = personSchema.extend({ follow: followStateSchema.nullable() });
export type ListedPerson = z.infer<typeof listedPersonSchema>;

export const peoplePageSchema = z.object({
  people: z.array(listedPersonSchema),
  /** For the next page. Null on the last. */
  cursor: z.int().nullable(),
});
export type PeoplePage = z.infer<typeof peoplePageSchema>;

export const profileSchema = listedPersonSchema.extend({
  /** Their follow of the viewer. */
  followOfMe: followStateSchema.nullable(),
  /** Null where the viewer may see only the name. `requests` goes to the owner alone. */
  counts: z.object({ followers: z.int(), following: z.int(), requests: z.int().optional() }).nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

/** What a canon's row shows of an entry. */
export const shownEntrySchema = z.object({
  titleId: titleIdSchema,
  title: titleSchema,
  rank: z.int(),
  displayScore: z.number(),
  votes: z.int(),
  wins: z.int(),
  draws: z.int(),
  confidence: z.number(),
  tier: z.enum(TIERS).nullable(),
});
export type ShownEntry = z.infer<typeof shownEntrySchema>;

/** The titles that someone has voted on, best first. */
export const votedOrderSchema = z.object({
  titleIds: z.array(titleIdSchema),
  /** Each one's rank in their canon. Equal scores share the first of theirs. */
  ranks: z.array(z.int()),
});
export type VotedOrder = z.infer<typeof votedOrderSchema>;

export const MAX_REPORT_NOTE_LENGTH = 500;
export const REPORT_REASONS = ['offensive', 'harassment', 'impersonation', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note: z
    .string()
    .overwrite((typed) => typed.replace(/\s+/g, ' ').trim())
    .pipe(textLine(MAX_REPORT_NOTE_LENGTH).or(z.literal('')))
    .optional(),
});
export type ReportForm = z.infer<typeof reportFormSchema>;

export function profilePath(handle: string): string {
  return `/u/${handle}`;
}

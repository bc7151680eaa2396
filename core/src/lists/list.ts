import * as z from 'zod';
import { textLine, uuidSchema } from '../api/fields';
import { personSchema } from '../people/person';
import { titleIdSchema, titleSchema, typeOfTitleId } from '../titles/title';

export const MAX_LIST_NAME_LENGTH = 40;
export const MAX_LIST_MEMBERS = 50;
export const MAX_LIST_TITLES = 300;

export const listNameSchema = textLine(MAX_LIST_NAME_LENGTH);
export const listKindSchema = z.enum(['film', 'tv', 'both']);
export type ListKind = z.infer<typeof listKindSchema>;

/** What one member makes of a list's titles. */
export const opinionSchema = z.object({
  uid: uuidSchema,
  /** Displayed scores in the order of the list's `titleIds`. Null where they have not voted. */
  scores: z.array(z.number().nullable()),
  /** The titles that they have not seen, whose votes rest. */
  unseenIds: z.array(titleIdSchema),
});
export type Opinion = z.infer<typeof opinionSchema>;

const listMemberSchema = opinionSchema.extend({
  /** Null for someone whom the viewer may not know of. Their votes still count. */
  person: personSchema.nullable(),
});
export type ListMember = z.infer<typeof listMemberSchema>;

const listHeadSchema = z.object({ id: uuidSchema, name: z.string(), kind: listKindSchema });

export const sharedListSchema = listHeadSchema.extend({
  ownerUid: uuidSchema,
  /** Only the owner gets it. */
  inviteCode: z.string().optional(),
  memberUids: z.record(uuidSchema, z.literal(true)),
  /** In the order that they were added. */
  titleIds: z.array(titleIdSchema),
  titles: z.array(titleSchema),
  /** The titles that the viewer added. */
  ownTitleIds: z.array(titleIdSchema),
  /** Longest-standing first. */
  members: z.array(listMemberSchema),
  /** Rises by one with every change. */
  version: z.int(),
  /** The key of the list's live feed. It changes whenever someone leaves. */
  feedKey: uuidSchema,
});
export type SharedList = z.infer<typeof sharedListSchema>;

/** A list as the index and an invite show it. */
export const listSummarySchema = listHeadSchema.extend({
  memberCount: z.int(),
  titleCount: z.int(),
  /** Its first few titles. */
  covers: z.array(titleSchema),
});
export type ListSummary = z.infer<typeof listSummarySchema>;

export const inviteSchema = listSummarySchema.extend({
  ownerName: z.string().nullable(),
  /** Whether the viewer is a member already. */
  joined: z.boolean(),
});
export type Invite = z.infer<typeof inviteSchema>;

/** A change, told live. Without an opinion, the list must be read again. */
export const listUpdateSchema = z.object({ version: z.int(), opinion: opinionSchema.optional() });
export type ListUpdate = z.infer<typeof listUpdateSchema>;

/** The list after these updates, or null if they do not tell the whole story. */
export function withUpdates(list: SharedList, updates: readonly ListUpdate[]): SharedList | null {
  let latest = list;
  for (const { version, opinion } of [...updates].sort((a, b) => a.version - b.version)) {
    if (version <= latest.version) continue;
    if (version > latest.version + 1 || !opinion) return null;
    const members = latest.members.map((member) =>
      member.uid === opinion.uid ? { ...member, ...opinion } : member,
    );
    latest = { ...latest, version, members };
  }
  return latest;
}

export function fitsKind(titleId: string, kind: ListKind): boolean {
  return kind === 'both' || typeOfTitleId(titleId) === kind;
}

export function invitePath(code: string): string {
  return `/join/${code}`;
}

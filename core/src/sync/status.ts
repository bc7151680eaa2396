import * as z from 'zod';
import { titleSchema, titleStatusSchema, typeOfTitleId, type TitleStatus } from '../titles/title';

/** Of two edits with the same stamp, the status later in this list wins. */
export const STATUS_TIE_ORDER: readonly TitleStatus[] = ['unseen', 'dismissed', 'want', 'seen'];

const END_OF_YEAR_9999 = 253_402_300_799_999;

/** What someone has said about a title, with the summary that draws it offline. */
export const statusEditSchema = z.object({
  title: titleSchema.refine(({ id, type }) => type === typeOfTitleId(id), "The type doesn't match the id."),
  status: titleStatusSchema,
  /** Milliseconds since 1970. */
  updatedAt: z.int().min(0).max(END_OF_YEAR_9999),
});

export type StatusEdit = z.infer<typeof statusEditSchema>;

/** Positive when `a` replaces `b`, negative when `b` stands, and 0 when they are the same edit. */
export function compareEdits(a: StatusEdit, b: StatusEdit): number {
  return a.updatedAt - b.updatedAt || STATUS_TIE_ORDER.indexOf(a.status) - STATUS_TIE_ORDER.indexOf(b.status);
}

import * as z from 'zod';
import { uuidSchema } from '../api/fields';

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

export const REPORT_REASONS = ['offensive', 'harassment', 'impersonation', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export function profilePath(handle: string): string {
  return `/u/${handle}`;
}

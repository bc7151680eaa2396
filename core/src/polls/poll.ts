import * as z from 'zod';
import { instantSchema, uuidSchema } from '../api/fields';
import { titleIdSchema, titleSchema } from '../titles/title';

export const MAX_POLLS_PER_MEMBER = 500;

export const pollSideSchema = z.enum(['left', 'right']);

/** A member's poll, or one of the operator's debates. */
export const pollSchema = z.object({
  id: uuidSchema,
  leftId: titleIdSchema,
  rightId: titleIdSchema,
  /** Left, then right. */
  titles: z.tuple([titleSchema, titleSchema]),
  createdAt: instantSchema,
  debate: z.boolean(),
  open: z.boolean(),
  question: z.string().nullable(),
  myVote: pollSideSchema.nullable(),
  /** The counts are left out until the viewer has voted, or the debate has closed. */
  votesLeft: z.int().optional(),
  votesRight: z.int().optional(),
});

export type Poll = z.infer<typeof pollSchema>;
export type PollSide = z.infer<typeof pollSideSchema>;

export interface PollResult extends Record<PollSide, { votes: number; percent: number }> {
  total: number;
  /** Null for a tie. */
  leader: PollSide | null;
}

export const pollPath = (id: string): string => `/poll/${id}`;

export const pollName = ({ titles: [left, right] }: Pick<Poll, 'titles'>): string =>
  `${left.name} vs ${right.name}`;

export const pollQuestion = ({ question }: Poll): string => question ?? 'Which is better?';

/** Undefined while the counts are withheld. Once anyone has voted, the two percentages add up to 100. */
export function pollResult({
  votesLeft,
  votesRight,
}: Pick<Poll, 'votesLeft' | 'votesRight'>): PollResult | undefined {
  if (votesLeft === undefined || votesRight === undefined) return undefined;
  const total = votesLeft + votesRight;
  const percent = total && Math.round((100 * votesLeft) / total);
  const ahead = votesLeft > votesRight ? 'left' : 'right';
  return {
    left: { votes: votesLeft, percent },
    right: { votes: votesRight, percent: total && 100 - percent },
    total,
    leader: votesLeft === votesRight ? null : ahead,
  };
}

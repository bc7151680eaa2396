import * as z from 'zod';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const PRINTABLE = /^[^\u0000-\u001f\u007f\ud800-\udfff]*$/u;

/** One trimmed line of a person's text. */
export function textLine(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, "This can't be empty.")
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .regex(PRINTABLE, 'Leave out line breaks and control characters.');
}

/** Lower-cased, as PostgreSQL gives it back. */
export const uuidSchema = z.guid().toLowerCase();

/** An ISO 8601 instant from 1970 on. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((text) => Date.parse(text) >= 0, 'Use a date from 1970 on.');

export const noFields = z.object({});

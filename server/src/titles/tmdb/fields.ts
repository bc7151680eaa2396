import { imagePathSchema } from '@reelbout/core';
import * as z from 'zod';

const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu;
const HALF_CHARACTERS = /\p{Cs}/gu;

/** One line that PostgreSQL and our own schemas accept. Anything but text reads as empty. */
export function tidyText(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .catch('')
    .transform((text) =>
      text.replace(SPACES_AND_CONTROLS, ' ').slice(0, maxLength).replace(HALF_CHARACTERS, '').trim(),
    );
}

/** The rows that fit `row`, so that an untidy one never spoils the rest. */
export function usableRows<Row>(row: z.ZodType<Row | null>): z.ZodType<Row[]> {
  return z.array(row.catch(null)).transform((rows) => rows.filter((each) => each !== null));
}

export const tmdbId = z.int().min(1).max(999_999_999);
export const imagePathOrNull = imagePathSchema.nullable().catch(null);
export const countOrNull = z.int32().positive().nullable().catch(null);

import { textLine, titleIdSchema, weekIdSchema } from '@reelbout/core';
import * as z from 'zod';

const WEEK = /^(\d{4})[\s\p{Pd}]*w?\s*(\d\d?)$/iu;
const TITLE_ID = /^(movie|tv)\s*[:/ ]\s*(\d+)$/;
const TMDB_LINK = /^(?:https?:\/\/)?(?:www\.)?themoviedb\.org\/(movie|tv)\/(\d+)/;

const asText = (typed: unknown): string => (typeof typed === 'object' ? '' : String(typed ?? '').trim());

export const weekField = z.preprocess((typed) => {
  const [, year, week] = WEEK.exec(asText(typed)) ?? [];
  return week ? `${year}-W${week.padStart(2, '0')}` : '';
}, weekIdSchema);

export const titleField = z.preprocess((typed) => {
  // With a space after the colon, YAML reads `movie: 603` as a map.
  const parts = typed && typeof typed === 'object' ? Object.entries(typed).flat() : [typed];
  const text = parts.map(asText).join(':').toLowerCase();
  return (TITLE_ID.exec(text) ?? TMDB_LINK.exec(text))?.slice(1).join(':') ?? '';
}, titleIdSchema);

/** YAML reads a theme such as 1999 as a number. */
export const themeField = z.preprocess(asText, textLine(60));

export const questionField = z.preprocess(
  (typed) => (typeof typed === 'string' ? typed.trim() || undefined : (typed ?? undefined)),
  textLine(120).optional(),
);

export const openField = z.preprocess(
  (typed) => asText(typed ?? true),
  z.stringbool({ error: 'Use true or false.' }),
);

export const listField = z.preprocess((typed) => typed ?? [], z.array(z.unknown(), 'This must be a list.'));

import * as z from 'zod';
import { instantSchema, textLine } from '../api/fields';

export const MAX_TITLE_NAME_LENGTH = 300;

/** TMDB's film and TV ids overlap, so an id always carries its type. */
export const titleIdSchema = z
  .string()
  .regex(/^(movie|tv):[1-9]\d{0,8}$/, 'A title id looks like movie:603 or tv:1399.');
export const titleTypeSchema = z.enum(['film', 'tv']);
export const imagePathSchema = z.string().regex(/^\/[\w-]{1,80}\.(jpg|jpeg|png|webp|svg)$/);
export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'A country is two letters, such as US.');

/** The summary that is saved beside a status: enough to draw and rank a title offline. */
export const titleSchema = z.object({
  id: titleIdSchema,
  type: titleTypeSchema,
  name: textLine(MAX_TITLE_NAME_LENGTH),
  year: z.int().min(0).max(9999).nullish(),
  posterPath: imagePathSchema.nullish(),
  genres: z.array(z.int32()).max(30),
  popularity: z.number(),
  cachedAt: instantSchema,
  /** TMDB's average out of 10 and its count. They steer picks and are never shown. */
  crowdAverage: z.number().optional(),
  crowdVotes: z.int32().optional(),
});

/** A title as lists carry it. */
export const titleCardSchema = titleSchema.extend({
  overview: z.string(),
  backdropPath: imagePathSchema.nullable(),
  releaseDate: z.iso.date().nullable(),
});

/** A streaming service or shop. `id` stands for all of its TMDB provider ids. */
export const providerSchema = z.object({
  id: z.string(),
  name: z.string(),
  logoPath: imagePathSchema.nullable(),
});

/** One country's offers. `stream` holds subscription, free and ad-supported ones. */
export const offersSchema = z.object({
  link: z.string().nullable(),
  stream: z.array(providerSchema),
  rent: z.array(providerSchema),
  buy: z.array(providerSchema),
});

export const trailerSchema = z.object({
  youtubeKey: z.string(),
  name: z.string(),
  publishedAt: z.string().nullable(),
});

export const titleDetailsSchema = titleCardSchema.extend({
  /** Minutes: the film's, or one episode's. */
  runtime: z.int().nullable(),
  seasons: z.int().nullable(),
  /** Best first. */
  trailers: z.array(trailerSchema),
  /** Null when they could not be loaded, which is not the same as none. */
  offers: offersSchema.nullable(),
});

export type TitleType = z.infer<typeof titleTypeSchema>;
export type TypeFilter = TitleType | 'all';
export type Title = z.infer<typeof titleSchema>;
export type TitleCard = z.infer<typeof titleCardSchema>;
export type TitleDetails = z.infer<typeof titleDetailsSchema>;
export type Provider = z.infer<typeof providerSchema>;
export type Offers = z.infer<typeof offersSchema>;
export type Trailer = z.infer<typeof trailerSchema>;

export const titleStatusSchema = z.enum(['unseen', 'seen', 'want', 'dismissed']);
export type TitleStatus = z.infer<typeof titleStatusSchema>;

export function typeOfTitleId(id: string): TitleType {
  return id.startsWith('tv:') ? 'tv' : 'film';
}

export function matchesType(title: Pick<Title, 'type'>, filter: TypeFilter): boolean {
  return filter === 'all' || title.type === filter;
}

/** Drops what a card or details add, so that only the summary is saved or sent. */
export function summaryOf(title: Title): Title {
  const { id, type, name, year, posterPath, genres, popularity, cachedAt, crowdAverage, crowdVotes } = title;
  return { id, type, name, year, posterPath, genres, popularity, cachedAt, crowdAverage, crowdVotes };
}

/** A name without case, accents or punctuation, for comparing what people type. */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/&/g, ' and ')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

import { titleIdSchema, titleStatusSchema, typeOfTitleId } from '@reelbout/core';
import * as z from 'zod';
import { marksMerged, marksSlice, type Mark, type MarkBucket } from '../slices/marks';
import type { Shelf } from './shelf';

const maybeNumber = z.number().nullable();
const rowSchema = z.tuple([
  titleIdSchema,
  titleStatusSchema,
  z.number(),
  z.boolean(),
  z.string(),
  maybeNumber,
  z.string().nullable(),
  z.array(z.number()),
  z.number(),
  z.string(),
  maybeNumber,
  maybeNumber,
]);
const bucketSchema = z.array(rowSchema);
type Row = z.infer<typeof rowSchema>;

function toRow({ title, status, updatedAt, synced }: Mark): Row {
  const { id, name, year = null, posterPath = null, genres, popularity, cachedAt } = title;
  const { crowdAverage: average = null, crowdVotes: count = null } = title;
  return [
    id,
    status,
    updatedAt,
    synced,
    name,
    year,
    posterPath,
    genres,
    popularity,
    cachedAt,
    average,
    count,
  ];
}

function fromRow([id, status, updatedAt, synced, ...summary]: Row): Mark {
  const [name, year, posterPath, genres, popularity, cachedAt, average, count] = summary;
  const [crowdAverage, crowdVotes] = [average ?? undefined, count ?? undefined];
  const type = typeOfTitleId(id);
  const title = { id, type, name, year, posterPath, genres, popularity, cachedAt, crowdAverage, crowdVotes };
  return { title, status, updatedAt, synced };
}

export const marksShelf: Shelf<'marks', MarkBucket> = {
  name: 'marks',
  split: (slice) => slice.buckets,
  join: (buckets) => ({ buckets, seenRevision: 0 }),
  encode: (bucket) => Object.values(bucket).map(toRow),
  decode: (saved) => Object.fromEntries(bucketSchema.parse(saved).map((row) => [row[0], fromRow(row)])),
  merge: (older, newer) => ({ ...older, ...newer }),
  adopt: (own, guest) =>
    marksSlice.reducer(
      own,
      marksMerged(Object.values(guest.buckets).flatMap((bucket) => Object.values(bucket))),
    ),
};

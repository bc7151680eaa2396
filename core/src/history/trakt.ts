import * as z from 'zod';
import { entryOf, statusInFileName, type Entry } from './rows';

const text = z.union([z.string(), z.number().transform(String)]).catch('');
const traktTitle = z
  .object({
    title: text,
    year: text,
    ids: z.object({ imdb: text, tmdb: text }).catch({ imdb: '', tmdb: '' }),
  })
  .nullish();
const anything = z.unknown().optional();
const traktRow = z.object({
  movie: traktTitle,
  show: traktTitle,
  season: anything,
  episode: anything,
  person: anything,
  rating: anything,
  plays: anything,
  watched_at: anything,
  last_watched_at: anything,
});

/** A user's own lists and the titles hidden from their progress can be named like anything. */
const SIDE_FILE = /(^|[/-])(hidden|list)[/-]/i;

/** Null unless the JSON is a list of Trakt's rows. */
export function readTrakt(path: string, json: unknown): Entry[] | null {
  if (!Array.isArray(json)) return null;
  if (json.length > 0 && !json.some((row) => row?.movie || row?.show)) return null;
  const fileStatus = SIDE_FILE.test(path) ? null : statusInFileName(path);
  return json.map((item): Entry => {
    const row = item?.movie || item?.show || item?.person ? traktRow.safeParse(item).data : undefined;
    if (!row) return 'nameless';
    if (row.episode || row.season) return 'episode';
    const found = row.movie ?? row.show;
    if (!found) return 'notTitle';
    const { title, year, ids } = found;
    const titleId = ids.tmdb && `${row.movie ? 'movie' : 'tv'}:${ids.tmdb}`;
    const seen = row.rating || row.plays || row.watched_at || row.last_watched_at;
    return entryOf(
      { name: title, year, type: row.movie ? 'film' : 'tv', imdbId: ids.imdb, titleId },
      seen ? 'seen' : fileStatus,
    );
  });
}

import type { CatalogueTitle } from './catalogue';
import { OFFER_KINDS } from './providers';
import { releaseDateOf, type Query } from './rows';

type Test = (title: CatalogueTitle) => boolean;
type Measure = (title: CatalogueTitle) => number;

const releaseTime: Measure = (title) => Date.parse(releaseDateOf(title));

const MEASURES: Record<string, Measure> = {
  popularity: (title) => title.popularity,
  vote_count: (title) => title.voteCount,
  vote_average: (title) => title.voteAverage,
  with_runtime: (title) => title.runtime,
  release_date: releaseTime,
  primary_release_date: releaseTime,
  first_air_date: releaseTime,
};

/** A comma means "and", and a pipe means "or". */
function listTest(list: string, valuesOf: (title: CatalogueTitle) => (string | number)[]): Test {
  const groups = list.split(',').map((group) => new Set(group.split('|')));
  return (title) => groups.every((group) => valuesOf(title).some((value) => group.has(String(value))));
}

function* rangeTests(query: Query): Generator<Test> {
  for (const [name, measure] of Object.entries(MEASURES)) {
    const read = name.endsWith('_date') ? Date.parse : Number;
    const [least, most] = [query[`${name}.gte`], query[`${name}.lte`]];
    if (least) yield (title) => measure(title) >= read(least);
    if (most) yield (title) => measure(title) <= read(most);
  }
}

function* watchTests(query: Query): Generator<Test> {
  const {
    watch_region: region,
    with_watch_providers: providers,
    with_watch_monetization_types: types,
  } = query;
  if (!region) return;
  const kinds = OFFER_KINDS.filter((kind) => !types || types.includes(kind));
  if (types) yield listTest(types, ({ offers }) => kinds.filter((kind) => offers[region]?.[kind]?.length));
  if (providers)
    yield listTest(providers, ({ offers }) => kinds.flatMap((kind) => offers[region]?.[kind] ?? []));
}

function* factTests(query: Query): Generator<Test> {
  const unwanted = query.without_genres?.split(/[,|]/).map(Number);
  if (unwanted) yield ({ genres }) => !genres.some((genre) => unwanted.includes(genre));
  if (query.with_genres) yield listTest(query.with_genres, ({ genres }) => genres);
  if (query.with_original_language) yield ({ language }) => language === query.with_original_language;
}

/** Highest first, measuring each title once. */
export function sortedBy(titles: readonly CatalogueTitle[], measure: Measure): CatalogueTitle[] {
  return titles
    .map((title) => ({ title, value: measure(title) || 0 }))
    .sort((a, b) => b.value - a.value)
    .map(({ title }) => title);
}

/** Like TMDB, it ignores parameters that it does not know. */
export function discover(titles: readonly CatalogueTitle[], query: Query): CatalogueTitle[] {
  const tests = [...factTests(query), ...rangeTests(query), ...watchTests(query)];
  const [field, direction] = (query.sort_by ?? '').split('.');
  const matches = titles.filter((title) => tests.every((test) => test(title)));
  const sorted = sortedBy(matches, MEASURES[field] ?? MEASURES.popularity);
  return direction === 'asc' ? sorted.reverse() : sorted;
}

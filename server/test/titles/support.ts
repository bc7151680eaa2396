import { createServer } from 'node:http';
import { add } from 'date-fns';
import { afterAll, beforeEach, onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../../dev/ports';
import { catalogueTitle } from '../../../dev/tmdb';
import { createTitleCatalog } from '../../src/titles/catalog';
import { fixedClock, stackForFile } from '../support';

export const UNAVAILABLE = { status: 503, code: 'titles_unavailable' };

export const idsOf = (titles) => titles.map((title) => title.id);

/** Films and shows from 1965 to 2024. Earlier ones have more votes. */
export function manyTitles(count) {
  return Array.from({ length: count }, (_, index) =>
    catalogueTitle({
      id: `${index % 7 < 2 ? 'tv' : 'movie'}:${10_000 + index}`,
      name: `Story ${index}`,
      year: 1965 + ((index * 13) % 60),
      voteCount: 50_000 - index,
    }),
  );
}

/** A stack in which every test starts with a healthy TMDB and nothing cached. */
export async function titleStack(catalogue) {
  const clock = fixedClock('2027-01-07T12:00:00Z');
  const environment = { TMDB_CALLS_PER_SECOND: '200' };
  const stack = await stackForFile({ catalogue, environment, services: { now: clock.now } });
  const { db, pool, logger, settings } = stack.server.context;
  const pass = (duration) => clock.set(add(clock.now(), duration));

  beforeEach(async () => {
    pass({ years: 1 });
    await pool.query('truncate titles, tmdb_answers');
    stack.tmdb.behave('normal');
    stack.tmdb.delay(0);
    stack.tmdb.calls.length = 0;
  });

  /** As another process would have: the same database, and an empty memory. */
  const newCatalog = (changes = {}) => {
    const catalog = createTitleCatalog({ db, logger, now: clock.now, settings: { ...settings, ...changes } });
    onTestFinished(catalog.stop);
    return catalog;
  };
  return { ...stack, pool, pass, newCatalog };
}

/** A loopback server whose answers the test writes. */
export async function scriptedServer() {
  const scripted = {
    url: '',
    requests: [],
    handle: (_request, response) => response.end(),
    answer(body, status = 200, headers = {}) {
      scripted.handle = (_request, response) =>
        response
          .writeHead(status, { 'Content-Type': 'application/json', ...headers })
          .end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
    },
  };
  const server = createServer((request, response) => {
    scripted.requests.push(request);
    scripted.handle(request, response);
  });
  scripted.url = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  beforeEach(() => void (scripted.requests.length = 0));
  afterAll(() => server.close().closeAllConnections());
  return scripted;
}

import {
  ALREADY_VOTED_IN_MATCH,
  matchesInRound,
  playBracket,
  roundAt,
  roundClosesAt,
  weekIdAt,
  type Showdown,
} from '@reelbout/core';
import { ApiError, notFound } from '../platform/errors';
import { createSingleFlight } from '../titles/waiting';
import { advance, isBehind, type ShowdownParts } from './advance';
import { prepareQueries, type Ballot, type Standing } from './queries';

/** Every call first brings its Showdown up to the clock, so no answer depends on a job having run. */
export interface Tournaments {
  /** This week's, or else the last one. */
  current(uid: string | null): Promise<Showdown | null>;
  read(id: string, uid: string | null): Promise<Showdown>;
  vote(ballot: Ballot, uid: string): Promise<Showdown>;
}

function present({ id, theme, titles, results, openCounts, picks }: Standing): Showdown {
  const rounds = playBracket(titles, openCounts ? [...results, openCounts] : results, results.length);
  const round = rounds.length;
  return {
    id,
    theme,
    state: openCounts ? 'open' : 'closed',
    titleIds: titles.map((title) => title.id),
    titles,
    round,
    matches: rounds[round - 1],
    closesAt: new Date(roundClosesAt(id, round)).toISOString(),
    rounds,
    picks,
  };
}

function refusalOf({ round, match, side, titleId }: Ballot, showdown: Showdown): ApiError | undefined {
  // First, so that a ballot sent again after its round has closed is still known to have counted.
  if (showdown.picks.some((pick) => pick.round === round && pick.match === match))
    return new ApiError(409, 'already_voted', ALREADY_VOTED_IN_MATCH);
  if (round > showdown.round) return new ApiError(409, 'round_not_open', "That round hasn't opened yet.");
  if (round < showdown.round || showdown.state === 'closed')
    return new ApiError(409, 'round_closed', 'That round has closed.');
  if (titleId && titleId !== showdown.matches[match][side === 'left' ? 'a' : 'b'])
    return new ApiError(409, 'match_changed', 'The titles in that match have changed. Vote again.');
}

export function createTournaments(parts: ShowdownParts): Tournaments {
  const { db, now } = parts;
  const queries = prepareQueries(db);
  const advanceOnce = createSingleFlight<void>();

  async function latest(weekId: string, uid: string | null): Promise<Showdown | null> {
    const standing = await queries.latest(weekId, uid);
    if (!standing) return null;
    if (!isBehind(standing, now())) return standing.opened ? present(standing) : null;
    await advanceOnce(standing.id, () => advance(parts, standing));
    return latest(weekId, uid);
  }

  async function read(id: string, uid: string | null): Promise<Showdown> {
    const showdown = await latest(id, uid);
    if (showdown?.id !== id) throw notFound('There is no Showdown for that week.');
    return showdown;
  }

  /** Null if the ballot was not counted. */
  async function cast(ballot: Ballot, uid: string): Promise<Showdown | null> {
    const { id, round, match, side } = ballot;
    if (roundAt(id, now().getTime()) > round) return null;
    const standing = await queries.cast(ballot, uid);
    if (!standing?.openCounts) return null;
    standing.openCounts[match][side === 'left' ? 0 : 1]++;
    standing.picks.push({ round, match, side });
    return present(standing);
  }

  return {
    current: (uid) => latest(weekIdAt(now().getTime()), uid),
    read,
    async vote(ballot, uid) {
      if (ballot.match >= matchesInRound(ballot.round))
        throw new ApiError(400, 'bad_input', 'match: That round has no such match.');
      // The first ballot of a round can come before its boxes, which the read then sets out.
      for (let attempt = 0; attempt < 2; attempt++) {
        const showdown = await cast(ballot, uid);
        if (showdown) return showdown;
        const refusal = refusalOf(ballot, await read(ballot.id, uid));
        if (refusal) throw refusal;
      }
      throw new Error('An open round has no ballot box.');
    },
  };
}

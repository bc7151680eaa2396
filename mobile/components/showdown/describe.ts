import type { Showdown, ShowdownMatch, Title } from '@reelbout/core';
import type { Side } from '../ranking/Matchup';

export const ROUND_NAMES = ['Round of 16', 'Quarter-finals', 'Semi-finals', 'Final'];

export const SIDES: Side[] = ['left', 'right'];

/** One side of a match. */
export interface Entrant {
  title: Title;
  seed: number;
  votes: number;
  outcome?: 'won' | 'lost';
}

export function entrantOf({ titles, titleIds }: Showdown, match: ShowdownMatch, side: Side): Entrant {
  const [id, votes] = side === 'left' ? [match.a, match.votesA] : [match.b, match.votesB];
  const position = titleIds.indexOf(id);
  const result = match.winner === id ? 'won' : 'lost';
  return { title: titles[position], seed: position + 1, votes, outcome: match.winner ? result : undefined };
}

export const winnerOf = ({ titles, matches }: Showdown): Title | undefined =>
  titles.find(({ id }) => id === matches[0].winner);

/** Those that have gone furthest come first, and then the better seeds. */
export function frontRunners({ titles, rounds }: Showdown): Title[] {
  const wins = ({ id }: Title): number => rounds.flat().filter(({ winner }) => winner === id).length;
  return [...titles].sort((a, b) => wins(b) - wins(a));
}

export const weekName = ({ id }: Showdown): string => `Week ${Number(id.slice(-2))}`;

/** "1d 04:09:30". */
export function clockFace(seconds: number): string {
  const days = Math.floor(seconds / 86_400);
  const time = new Date(seconds * 1000).toISOString().slice(11, 19);
  return days > 0 ? `${days}d ${time}` : time;
}

/** At most five characters, to fit a bracket. */
export const shortCount = (votes: number): string =>
  votes < 100_000 ? String(votes) : `${Math.floor(votes / 1000)}k`;

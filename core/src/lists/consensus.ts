import { AVERAGE_SCORE } from '../ranking/scores';
import type { Title } from '../titles/title';
import type { Opinion } from './list';

const DISAGREEMENT_PERCENT = 40;
const AGREEMENT_PERCENT = 20;

type Scores = Opinion['scores'];

/** A title's place in a list's consensus. */
export interface Standing {
  title: Title;
  /** Its index in the list's titles, and in each member's scores. */
  slot: number;
  /** Null, like the score, until someone votes on it. Equal scores share a rank. */
  rank: number | null;
  /** The mean over its voters. */
  score: number | null;
  voters: number;
  /** The best and the worst rank that a voter gives it. Zero with no voters. */
  best: number;
  worst: number;
  disputed: boolean;
}

// A vote replaces one member's scores, so the others' ranks need no second sort.
const knownRanks = new WeakMap<Scores, Scores>();

/**
 * One member's rank for each title that they have voted on. The other titles stand at the average
 * score, so that ranks run over the whole list and can be compared between members.
 */
export function ranksFrom(scores: Scores): Scores {
  const known = knownRanks.get(scores);
  if (known) return known;
  const ascending = Float64Array.from(scores, (score) => score ?? AVERAGE_SCORE).sort();
  const rankOfScore = new Map(Array.from(ascending, (score, index) => [score, scores.length - index]));
  const ranks = scores.map((score) => (score === null ? null : rankOfScore.get(score)!));
  knownRanks.set(scores, ranks);
  return ranks;
}

/** Each member's rank for one title: the keenest first, and those who have not voted on it last. */
export function membersByRank<Member extends Pick<Opinion, 'scores'>>(
  members: readonly Member[],
  slot: number,
): { member: Member; rank: number | null }[] {
  return members
    .map((member) => ({ member, rank: ranksFrom(member.scores)[slot] }))
    .sort((a, b) => (a.rank ?? Number.MAX_VALUE) - (b.rank ?? Number.MAX_VALUE));
}

/** The list's titles, best first, and then those that nobody has voted on. */
export function consensusOf(
  titles: readonly Title[],
  members: readonly Pick<Opinion, 'scores'>[],
): Standing[] {
  const ranks = members.map(({ scores }) => ranksFrom(scores));
  const standings = titles.map((title, slot): Standing => {
    let [voters, hundredths, best, worst] = [0, 0, 0, 0];
    for (let member = 0; member < members.length; member++) {
      const rank = ranks[member][slot];
      if (!rank) continue;
      // Whole numbers add up alike in any order, so mirrored opinions tie exactly.
      hundredths += Math.round(members[member].scores[slot]! * 100);
      if (voters++ === 0 || rank < best) best = rank;
      if (rank > worst) worst = rank;
    }
    const score = voters > 0 ? hundredths / (100 * voters) : null;
    const disputed = (worst - best) * 100 > DISAGREEMENT_PERCENT * titles.length;
    return { title, slot, rank: null, score, voters, best, worst, disputed };
  });

  const voted = standings
    .filter(({ voters }) => voters > 0)
    .sort((a, b) => b.score! - a.score! || b.voters - a.voters || a.slot - b.slot);
  voted.forEach((standing, index) => {
    standing.rank = standing.score === voted[index - 1]?.score ? voted[index - 1].rank : index + 1;
  });
  return [...voted, ...standings.filter(({ voters }) => voters === 0)];
}

const spreadOf = ({ best, worst }: Standing): number => worst - best;

/** The titles that members rank most alike. The same spread says more among many voters than among two. */
export function agreements(standings: readonly Standing[]): Standing[] {
  const looseness = (standing: Standing): number => (spreadOf(standing) + 1) / (standing.voters - 1);
  return standings
    .filter(
      (standing) => standing.voters >= 2 && spreadOf(standing) * 100 <= AGREEMENT_PERCENT * standings.length,
    )
    .sort((a, b) => looseness(a) - looseness(b) || a.rank! - b.rank!);
}

/** The disputed titles, the widest spread first. */
export function disagreements(standings: readonly Standing[]): Standing[] {
  return standings
    .filter(({ disputed }) => disputed)
    .sort((a, b) => spreadOf(b) - spreadOf(a) || a.rank! - b.rank!);
}

import type { PairTable } from './tally';

/** How often slots have met: as of the last fit, and since. A tap copies only the second, small part. */
export interface Meetings {
  fitted: Pick<PairTable, 'high' | 'votes' | 'starts'>;
  since: ReadonlyMap<number, number>;
}

const none = new Int32Array(0);
export const NO_MEETINGS: Meetings = { fitted: { high: none, votes: none, starts: none }, since: new Map() };

function pairKey(a: number, b: number): number {
  return a < b ? (b * (b - 1)) / 2 + a : (a * (a - 1)) / 2 + b;
}

export function timesMet({ fitted, since }: Meetings, a: number, b: number): number {
  const recent = since.get(pairKey(a, b)) ?? 0;
  const low = Math.min(a, b);
  const high = Math.max(a, b);
  const addedSinceFit = high + 1 >= fitted.starts.length;
  if (addedSinceFit) return recent;
  for (let pair = fitted.starts[low]; pair < fitted.starts[low + 1]; pair++) {
    if (fitted.high[pair] === high) return recent + fitted.votes[pair];
  }
  return recent;
}

export function withMeeting({ fitted, since }: Meetings, a: number, b: number): Meetings {
  const key = pairKey(a, b);
  return { fitted, since: new Map(since).set(key, (since.get(key) ?? 0) + 1) };
}

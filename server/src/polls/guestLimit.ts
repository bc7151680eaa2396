import { LRUCache } from 'lru-cache';
import { ApiError } from '../platform/errors';

export const GUEST_BALLOTS_PER_DAY = 1_000_000;
const ADDRESSES_REMEMBERED = 20_000;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Bounds the rows that one address can add. It counts in this process, so a ballot stays one round trip. */
export function createGuestLimit(): (address: string) => void {
  const ballots = new LRUCache<string, number>({ max: ADDRESSES_REMEMBERED, ttl: DAY_MS, noUpdateTTL: true });
  return (address) => {
    const count = ballots.get(address) ?? 0;
    if (count >= GUEST_BALLOTS_PER_DAY)
      throw new ApiError(429, 'rate_limited', 'Too many votes came from this network. Sign in to vote.');
    ballots.set(address, count + 1);
  };
}

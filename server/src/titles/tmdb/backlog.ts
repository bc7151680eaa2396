import { LRUCache } from 'lru-cache';

/** Best first, each with the seconds of work that fill it. */
const LANE_SECONDS = {
  /** A person waits for this very call. */
  urgent: 4,
  /** One of many, as for a watchlist or an import. */
  bulk: 20,
  /** Renews a copy that is still good enough to serve. */
  idle: 20,
};
export type Lane = keyof typeof LANE_SECONDS;

/** No person asks for more, so beyond this a client's calls count as bulk. */
const URGENT_SECONDS_PER_WINDOW = 4;
const WINDOW_MS = 30_000;
const CLIENTS_REMEMBERED = 10_000;

/** The calls that wait for TMDB. Within a lane clients take turns, so one client's flood delays only itself. */
export interface Backlog<Call> {
  /** False when the lane is full and the client already has its share of it. */
  add(call: Call, client: string, lane: Lane): boolean;
  /** Moves a waiting call to the urgent lane, on this client's account. */
  hurry(call: Call, client: string): void;
  next(): Call | undefined;
}

export function createBacklog<Call>(callsPerSecond: number): Backlog<Call> {
  const newLane = (seconds: number): { size: number; capacity: number; turns: Map<string, Set<Call>> } => ({
    size: 0,
    capacity: seconds * callsPerSecond,
    turns: new Map(),
  });
  const { urgent, bulk, idle } = LANE_SECONDS;
  const lanes = { urgent: newLane(urgent), bulk: newLane(bulk), idle: newLane(idle) };
  const places = new Map<Call, { client: string; lane: Lane }>();
  const urgentCalls = new LRUCache<string, number>({
    max: CLIENTS_REMEMBERED,
    ttl: WINDOW_MS,
    noUpdateTTL: true,
  });

  const mayBeUrgent = (client: string): boolean =>
    (urgentCalls.get(client) ?? 0) < URGENT_SECONDS_PER_WINDOW * callsPerSecond;

  function hasRoom(client: string, lane: Lane): boolean {
    const { size, capacity, turns } = lanes[lane];
    return size < capacity || (turns.get(client)?.size ?? 0) < Math.floor(capacity / turns.size);
  }

  function put(call: Call, client: string, lane: Lane): void {
    const { turns } = lanes[lane];
    turns.set(client, (turns.get(client) ?? new Set<Call>()).add(call));
    places.set(call, { client, lane });
    lanes[lane].size += 1;
    if (lane === 'urgent') urgentCalls.set(client, (urgentCalls.get(client) ?? 0) + 1);
  }

  /** Also sends the call's client to the back of its lane. */
  function take(call: Call): Call {
    const { client, lane } = places.get(call)!;
    const { turns } = lanes[lane];
    const calls = turns.get(client)!;
    calls.delete(call);
    turns.delete(client);
    if (calls.size > 0) turns.set(client, calls);
    places.delete(call);
    lanes[lane].size -= 1;
    return call;
  }

  return {
    add(call, client, askedLane) {
      const lane = askedLane === 'urgent' && !mayBeUrgent(client) ? 'bulk' : askedLane;
      if (!hasRoom(client, lane)) return false;
      put(call, client, lane);
      return true;
    },
    hurry(call, client) {
      if (places.get(call)?.lane !== 'urgent' && mayBeUrgent(client) && hasRoom(client, 'urgent'))
        put(take(call), client, 'urgent');
    },
    next() {
      const [calls = []] =
        Object.values(lanes)
          .find(({ size }) => size > 0)
          ?.turns.values() ?? [];
      const [call] = calls;
      return call && take(call);
    },
  };
}

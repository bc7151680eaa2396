import PQueue from 'p-queue';
import { ApiError } from '../platform/errors';

const MAX_WAITING_PER_LIST = 500;

/**
 * Runs one task at a time for each list. The row lock alone would be right, but every call that
 * waited for it would hold a connection, and one busy list would starve the rest of the server.
 */
export function createTurns(): <Result>(listId: string, task: () => Promise<Result>) => Promise<Result> {
  const queues = new Map<string, PQueue>();
  return (listId, task) => {
    const queue =
      queues.get(listId) ?? new PQueue({ concurrency: 1 }).on('idle', () => queues.delete(listId));
    if (queue.size >= MAX_WAITING_PER_LIST)
      throw new ApiError(429, 'rate_limited', 'This list is busy. Try again in a moment.');
    queues.set(listId, queue);
    return queue.add(task);
  };
}

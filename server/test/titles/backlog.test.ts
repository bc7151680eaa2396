import { expect, test } from 'vitest';
import { createBacklog } from '../../src/titles/tmdb/backlog';

function flood(backlog, client, lane) {
  let count = 0;
  while (backlog.add(`${client} ${lane} ${count}`, client, lane)) count++;
  return count;
}

const nextCalls = (backlog, length) => Array.from({ length }, backlog.next);

test('a client that has filled a lane keeps nobody out, and takes turns with them', () => {
  const backlog = createBacklog(30);
  expect(flood(backlog, 'greedy', 'bulk')).toBe(600);
  expect(flood(backlog, 'import', 'bulk')).toBe(300);
  expect(nextCalls(backlog, 4)).toEqual(['greedy bulk 0', 'import bulk 0', 'greedy bulk 1', 'import bulk 1']);
});

test('a flood of searches goes ahead of an import for four seconds only', () => {
  const backlog = createBacklog(30);
  backlog.add('row', 'import', 'bulk');
  flood(backlog, 'greedy', 'urgent');
  backlog.hurry('greedy urgent 500', 'greedy');
  expect(nextCalls(backlog, 200).indexOf('row')).toBe(120);
});

test('a lane stays bounded however many clients flood it', () => {
  const backlog = createBacklog(1);
  const admitted = Array.from({ length: 1_000 }, (_, client) => flood(backlog, `${client}`, 'bulk'));
  const total = admitted.reduce((sum, count) => sum + count);
  expect(total).toBeLessThan(100);
  expect(nextCalls(backlog, total + 1).indexOf(undefined)).toBe(total);
});

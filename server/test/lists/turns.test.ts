import { expect, it } from 'vitest';
import { createTurns } from '../../src/lists/turns';

it('refuses a pile-up on one list without holding up another, and recovers', async () => {
  const inTurn = createTurns();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const waiting = Array.from({ length: 501 }, () => inTurn('busy', () => held));
  expect(() => inTurn('busy', async () => 'late')).toThrow('This list is busy');
  expect(await inTurn('quiet', async () => 'served')).toBe('served');
  release();
  await Promise.all(waiting);
  expect(await inTurn('busy', async () => 'served')).toBe('served');
});

import { expect, it, vi } from 'vitest';
import { buildCanon, buildCanonInSteps, runInSlices } from '../../src';
import { numberedTitles, roundRobin } from './support';

/** Work whose every step takes a millisecond on its own clock. */
function timedWork(length) {
  let time = 0;
  function* steps() {
    while (++time < length) yield;
    return 'done';
  }
  return { steps: steps(), now: () => time };
}

it('pauses after each slice', async () => {
  const { steps, now } = timedWork(35);
  const pauses = [];
  expect(await runInSlices(steps, { now, pause: async () => pauses.push(now()), sliceMs: 10 })).toBe('done');
  expect(pauses).toEqual([10, 20, 30]);
});

it('does no more work once aborted', async () => {
  const { steps, now } = timedWork(35);
  const controller = new AbortController();
  const pause = async () => controller.abort(new Error('Outdated'));
  await expect(runInSlices(steps, { now, pause, sliceMs: 10, signal: controller.signal })).rejects.toThrow(
    'Outdated',
  );
  expect(now()).toBe(10);
});

it('builds the same canons in interleaved slices as in one go', async () => {
  const titles = numberedTitles(150);
  const voteSets = [roundRobin(titles), roundRobin(titles.toReversed())];
  const options = { now: () => 0, pause: vi.fn(async () => {}), sliceMs: 0 };
  const canons = await Promise.all(
    voteSets.map((votes) => runInSlices(buildCanonInSteps(titles, votes.values()), options)),
  );
  expect(canons).toEqual(voteSets.map((votes) => buildCanon(titles, votes)));
  expect(options.pause.mock.calls.length).toBeGreaterThan(100);
});

import { showdownEndpoints } from '@reelbout/core';
import { expect, test } from 'vitest';
import { addMember, fixedClock, stackForFile } from '../../server/test/support';
import { demoClock } from '../clock';
import { seedShowdown } from '../demo/showdown';

const wallClock = fixedClock('2027-01-04T00:00Z');
const stack = await stackForFile({ services: { now: () => demoClock(wallClock.now().getTime()) } });

test.for([
  ['2027-01-04T00:00Z', 1, 0],
  ['2027-01-07T20:00Z', 3, 4],
  ['2027-01-10T20:00Z', 1, 0],
  ['2027-01-24T19:59Z', 4, 14],
])('the demo has an open Showdown with votes at %s', async ([time, round, pickCount]) => {
  const member = await addMember(stack);
  const look = async () => (await member.call(showdownEndpoints.current, {})).showdown;
  wallClock.set(time);
  await seedShowdown(stack, [member]);
  const showdown = await look();

  expect(showdown).toMatchObject({ state: 'open', round });
  expect(showdown.picks).toHaveLength(pickCount);
  expect(showdown.rounds.flat().every(({ votesA, votesB }) => votesA > 0 && votesB > 0)).toBe(true);
  await seedShowdown(stack, [member]);
  expect(await look()).toEqual(showdown);
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addMember, stackForFile } from '../../../server/test/support';
import { setStatus } from '../../store/slices/marks';
import { voteRetracted } from '../../store/slices/votes';
import { networks, openDevice, serverVoteIds } from './devices';
import { fittedCanon, titleNumbered } from './support';

const stack = await stackForFile();
const titles = [1, 2, 3, 4, 5].map(titleNumbered);
const YEAR_MS = 365 * 86_400_000;

const STEPS = {
  vote: (device, number, { standing }) =>
    standing.add(device.vote(titles[number % 5], titles[(number + 1 + (number % 4)) % 5]).id),
  undo(device, number, { standing }) {
    const ids = [...standing].filter((id) => device.voteIds().includes(id));
    if (ids.length > 0) standing.delete(device.dispatch(voteRetracted(ids[number % ids.length])).payload);
  },
  mark: (device, number) =>
    device.dispatch(setStatus([titles[number % 5]], ['seen', 'want', 'dismissed', 'unseen'][number % 4])),
  network: (device, number) => (device.network = Object.values(networks)[number % 4]),
  clock: (device, number) => (device.clockError = ((number % 5) - 2) * YEAR_MS),
  startSync: (device) => void device.sync(),
  sync: (device) => device.sync(),
  restart: (device) => device.restart(),
  signIn: (device, _number, { member }) => device.signIn(member),
};

const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS), 'vote', 'vote', 'mark'), fc.nat(2), fc.nat(999));

it('three devices always end with the same canon, and no vote is lost or doubled', async () => {
  const converges = async (steps) => {
    const world = { member: await addMember(stack), standing: new Set() };
    const devices = await Promise.all([0, 1, 2].map(() => openDevice(stack)));
    try {
      devices[0].dispatch(setStatus(titles, 'seen'));
      // The third starts as a guest.
      for (const device of devices.slice(0, 2)) await device.signIn(world.member);
      for (const [name, index, number] of steps) await STEPS[name](devices[index], number, world);

      for (const device of devices) device.network = networks.working;
      await devices[2].signIn(world.member);
      for (const device of [...devices, ...devices]) await device.sync();

      const expected = [...world.standing].sort();
      expect(await serverVoteIds(world.member)).toEqual(expected);
      const canonOf = async ({ store }) =>
        (await fittedCanon(store)).entries.map(({ titleId, votes, tier, displayScore }) => [
          titleId,
          votes,
          tier,
          displayScore.toFixed(2),
        ]);
      for (const device of devices) {
        expect(device.voteIds()).toEqual(expected);
        expect(device.statuses()).toEqual(devices[0].statuses());
        expect(await canonOf(device)).toEqual(await canonOf(devices[0]));
      }
    } finally {
      for (const device of devices) device.kill();
    }
  };
  const steps = fc.noBias(fc.array(step, { minLength: 60, maxLength: 90 }));
  await fc.assert(fc.asyncProperty(steps, converges), { seed: 3, numRuns: 12, endOnFailure: true });
});

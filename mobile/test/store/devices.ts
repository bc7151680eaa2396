import { accountEndpoints, syncEndpoints } from '@reelbout/core';
import axios from 'axios';
import { expect, onTestFinished } from 'vitest';
import { openSession } from '@reelbout/server/accounts/sessions';
import { signIn } from '../../store/account';
import { selectMarks } from '../../store/slices/marks';
import { castVote, standingVotes } from '../../store/slices/votes';
import { selectSyncPhase } from '../../store/sync/status';
import { launch, memoryStorage } from './support';

const idsOf = (votes) => [...votes].map((vote) => vote.id).sort();

/** What can happen to a call. Each is given the way to really send it. */
export const networks = {
  working: (send) => send(),
  offline: () => Promise.reject(new Error('no network')),
  losingReplies: (send) => send().then(networks.offline),
  repeating: (send) => send().then(send),
};

/** Holds every reply back until `release`. */
export function slowNetwork() {
  const slow = { held: 0 };
  const released = new Promise((resolve) => (slow.release = resolve));
  slow.network = (send) => send().finally(() => (slow.held++, released));
  return slow;
}

/** The app's real store and sync code on a real server, with a network and a clock that a test can spoil. */
export async function openDevice(stack, storage = memoryStorage()) {
  const realAdapter = axios.getAdapter('http');
  let stop = () => {};
  const device = {
    storage,
    network: networks.working,
    clockError: 0,
    dispatch: (action) => device.store.dispatch(action),
    select: (selector, ...args) => selector(device.store.getState(), ...args),
    vote: (winner, loser) =>
      device.dispatch(castVote({ leftId: winner.id, rightId: loser.id, reason: 'Both dramas' }, 'left')),
    voteIds: () => idsOf(standingVotes(device.store.getState().votes.pages)),
    statuses: () =>
      Object.fromEntries(device.select(selectMarks).map((mark) => [mark.title.id, mark.status])),
    save: () => device.store.tools.saver.flush(),
    sync: () => device.store.tools.sync.wake(),
    synced: () => expect.poll(() => device.select(selectSyncPhase), { interval: 10 }).toBe('synced'),
    async signIn(member) {
      const token = await openSession(stack.server.context.db, member.uid, stack.server.context.now());
      await device.dispatch(signIn({ token, user: await member.call(accountEndpoints.me, {}) }));
      return token;
    },
    kill() {
      stop();
      device.store?.tools.saver.close();
    },
    async restart() {
      await device.store?.tools.saver.flush();
      device.kill();
      await device.store?.tools.saver.flush();
      device.store = await launch(storage, {
        serverUrl: stack.url,
        now: () => Date.now() + device.clockError,
      });
      device.store.tools.http.defaults.proxy = false;
      device.store.tools.http.defaults.adapter = (call) => device.network(() => realAdapter(call), call);
      stop = device.store.tools.sync.start();
    },
  };
  onTestFinished(device.kill);
  await device.restart();
  return device;
}

export const serverVoteIds = async (member) => idsOf((await member.call(syncEndpoints.pull, {})).votes);

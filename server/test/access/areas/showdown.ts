import { showdownChannel, showdownEndpoints as calls } from '@reelbout/core';
import { addShowdown, openRound } from '../../../../dev/showdown';
import { ANYONE, call, everyone, feed, MEMBERS } from '../rules';

const ballot = { round: 1, match: 0, side: 'left' };

async function scheduled({ stack }) {
  await addShowdown(stack, '2999-W02');
  return { id: '2999-W02', ...ballot };
}

async function open({ stack }) {
  await addShowdown(stack, '2999-W01');
  await openRound(stack, '2999-W01', 1);
  return { id: '2999-W01', ...ballot };
}

export const rules = [
  call(calls.current, ANYONE),
  call(calls.read, ANYONE, open),
  call(calls.read, everyone('not_found'), scheduled),
  call(calls.vote, MEMBERS, open),
  call(calls.vote, { ...everyone('not_found'), guest: 'not_signed_in' }, scheduled),
  feed(showdownChannel, ANYONE, async (scene) => (await open(scene)).id),
];

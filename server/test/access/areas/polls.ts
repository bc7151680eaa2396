import { randomUUID } from 'node:crypto';
import { pollEndpoints as calls } from '@reelbout/core';
import { addPoll, ALIEN, setDebate, THE_THING } from '../../../../dev/polls';
import { ANYONE, call, MEMBERS, onlyOwner } from '../rules';

const inPoll = async ({ owner }) => ({ id: (await addPoll(owner)).id });
const ballot = ({ id }) => ({ id, side: 'left', deviceId: randomUUID() });

export const rules = [
  call(calls.create, MEMBERS, () => ({ id: randomUUID(), leftId: ALIEN, rightId: THE_THING })),
  call(calls.mine, MEMBERS),
  call(calls.read, ANYONE, inPoll),
  call(calls.vote, ANYONE, async (scene) => ballot(await inPoll(scene))),
  call(calls.vote, MEMBERS, async ({ stack }) => ballot(await setDebate(stack))),
  call(calls.delete, onlyOwner('forbidden'), inPoll),
  call(calls.debates, ANYONE),
];

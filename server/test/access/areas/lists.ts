import { randomUUID } from 'node:crypto';
import { listChannel, listEndpoints as calls } from '@reelbout/core';
import { addList, FILMS } from '../../lists/support';
import { ANYONE, call, feed, MEMBERS, onlyOwner } from '../rules';

const [leftId, rightId] = FILMS;
const INSIDERS = onlyOwner('forbidden');

const listOf = ({ owner }) => addList(owner, { titleIds: [leftId, rightId] });
const inList =
  (fields = {}) =>
  async (scene) => ({ id: (await listOf(scene)).id, ...fields });
const invite = async (scene) => {
  const { id, inviteCode } = await listOf(scene);
  return { id, inviteCode };
};

export const rules = [
  call(calls.index, MEMBERS),
  call(calls.create, MEMBERS, () => ({ id: randomUUID(), name: 'Film club', kind: 'both' })),
  call(calls.invite, { ...ANYONE, blocked: 'dead_invite' }, invite),
  call(calls.join, { ...MEMBERS, blocked: 'dead_invite' }, invite),
  call(calls.leave, MEMBERS, inList()),
  call(calls.read, INSIDERS, inList()),
  call(calls.rename, INSIDERS, inList({ name: 'Sundays' })),
  call(calls.delete, INSIDERS, inList()),
  call(calls.renewInvite, INSIDERS, inList()),
  call(calls.removeMember, INSIDERS, inList({ uid: randomUUID() })),
  call(calls.addTitles, INSIDERS, inList({ titleIds: [leftId] })),
  call(calls.removeTitle, INSIDERS, inList({ titleId: leftId })),
  call(calls.markSeen, INSIDERS, inList({ titleId: leftId, seen: false })),
  call(calls.myVotes, INSIDERS, inList()),
  call(calls.vote, INSIDERS, inList({ voteId: randomUUID(), leftId, rightId, result: 'left' })),
  call(calls.undoVote, INSIDERS, inList({ voteId: randomUUID() })),
  feed(listChannel, { ...INSIDERS, guest: 'forbidden' }, async (scene) => (await listOf(scene)).feedKey),
];

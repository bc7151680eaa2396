import { randomUUID } from 'node:crypto';
import {
  listChannel,
  listEndpoints,
  type ListKind,
  type ListUpdate,
  type SharedList,
  type VoteResult,
  type WatchReply,
} from '@reelbout/core';
import type { Socket } from 'socket.io-client';
import type { Client } from './client';

interface ListPlan {
  id?: string;
  name?: string;
  kind?: ListKind;
  titleIds?: string[];
  /** Who joins, besides the owner. */
  members?: Client[];
}

/** Makes a shared list through the real API, and gives it as its owner sees it. */
export async function addList(
  owner: Client,
  { id = randomUUID(), name = 'Film club', kind = 'both', titleIds = [], members = [] }: ListPlan = {},
): Promise<Required<SharedList>> {
  const { inviteCode = '' } = await owner.call(listEndpoints.create, { id, name, kind });
  await owner.call(listEndpoints.addTitles, { id, titleIds });
  for (const member of members) await member.call(listEndpoints.join, { id, inviteCode });
  return { ...(await owner.call(listEndpoints.read, { id })), inviteCode };
}

/** Gives the vote's id. */
export async function voteInList(
  member: Client,
  id: string,
  leftId: string,
  rightId: string,
  result: VoteResult = 'left',
): Promise<string> {
  const voteId = randomUUID();
  await member.call(listEndpoints.vote, { id, voteId, leftId, rightId, result });
  return voteId;
}

/** Votes each title over the next, which ranks them in this order. */
export async function rankInList(member: Client, id: string, bestFirst: string[]): Promise<void> {
  for (let place = 1; place < bestFirst.length; place++)
    await voteInList(member, id, bestFirst[place - 1], bestFirst[place]);
}

export async function watchList(
  member: Client,
  feedKey: string,
  onUpdate: (update: ListUpdate) => void,
): Promise<Socket> {
  const socket = await member.connect();
  socket.on(listChannel.name, (_key: string, update: ListUpdate) => onUpdate(update));
  const { error }: WatchReply = await socket.emitWithAck('watch', {
    channel: listChannel.name,
    key: feedKey,
  });
  if (!error) return socket;
  socket.close();
  throw new Error(error.message);
}

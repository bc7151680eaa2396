import { randomUUID } from 'node:crypto';
import { pollEndpoints, titleEndpoints, type Poll } from '@reelbout/core';
import { saveDebates } from '@reelbout/server/polls/debates';
import type { Client } from './client';
import type { Stack } from './stack';

export const ALIEN = 'movie:348';
export const THE_THING = 'movie:1091';

export function addPoll(owner: Client, leftId = ALIEN, rightId = THE_THING): Promise<Poll> {
  return owner.call(pollEndpoints.create, { id: randomUUID(), leftId, rightId });
}

interface DebateOptions {
  leftId?: string;
  rightId?: string;
  question?: string;
  open?: boolean;
}

/** Opens or closes a debate as the operator would. Gives it if it is open. */
export async function setDebate(
  { server, guest }: Stack,
  { leftId = ALIEN, rightId = THE_THING, question, open = true }: DebateOptions = {},
): Promise<Poll | undefined> {
  const ids = [leftId, rightId];
  const [left, right] = await Promise.all(ids.map((id) => guest.call(titleEndpoints.details, { id })));
  await saveDebates(server.context.db, [{ left, right, question, open }], server.context.now());
  const { polls } = await guest.call(pollEndpoints.debates, {});
  return polls.find(({ titles }) => titles.every(({ id }) => ids.includes(id)));
}

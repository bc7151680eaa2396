import { listEndpoints } from '@reelbout/core';
import { onTestFinished } from 'vitest';
import { watchList } from '../../../dev/lists';
import { DEMO_TITLES } from '../../../dev/tmdb';
import { addMember } from '../support';

export { addList, rankInList, voteInList } from '../../../dev/lists';

export const TITLE_IDS = DEMO_TITLES.map(({ id }) => id);
export const FILMS = TITLE_IDS.filter((id) => id.startsWith('movie:'));
export const SHOW = TITLE_IDS.find((id) => id.startsWith('tv:'));

export const addMembers = (stack, count) =>
  Promise.all(Array.from({ length: count }, () => addMember(stack)));
export const read = (member, id) => member.call(listEndpoints.read, { id });
export const outcome = async (member, endpoint, input) =>
  (await member.attempt(endpoint, input)).body.error?.code ?? 'ok';
export const tally = (outcomes) =>
  outcomes.reduce((counts, code) => ({ ...counts, [code]: (counts[code] ?? 0) + 1 }), {});

/** Gathers what a member's socket hears until the test ends. */
export async function listen(member, feedKey) {
  const heard = [];
  const socket = await watchList(member, feedKey, (update) => heard.push(update));
  onTestFinished(() => void socket.close());
  return { heard, socket };
}

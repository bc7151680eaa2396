import { peopleEndpoints } from '@reelbout/core';
import { addMember } from '../support';

export const addMembers = (stack, count, profile = {}) =>
  Promise.all(Array.from({ length: count }, () => addMember(stack, profile)));

export const follow = async (member, other) =>
  (await member.call(peopleEndpoints.follow, { followeeUid: other.uid })).state;

export const profileOf = (viewer, { handle }) => viewer.call(peopleEndpoints.profile, { handle });

export const countsOf = async (member) => (await profileOf(member, member)).counts;

/** The handles on every page of a list. */
export async function listed(viewer, list, { handle } = viewer) {
  const handles = [];
  let cursor;
  do {
    const page = await viewer.call(peopleEndpoints[list], { handle, cursor });
    handles.push(...page.people.map((person) => person.handle));
    cursor = page.cursor;
  } while (cursor !== null);
  return handles;
}

export const found = async (viewer, q) =>
  (await viewer.call(peopleEndpoints.search, { q })).people.map(({ handle }) => handle);

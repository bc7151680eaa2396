import { peopleEndpoints, syncEndpoints } from '@reelbout/core';
import { expect, test } from 'vitest';
import { catalogueTitle, toTitle } from '../../../dev/tmdb';
import { addMember, stackForFile } from '../support';
import { nameOfCall, nameOfFeed, ROLES } from './rules';

const stack = await stackForFile();
const rules = Object.values(import.meta.glob('./areas/*.ts', { eager: true, import: 'rules' })).flat();
const wanted = toTitle(catalogueTitle({ id: 'movie:987654321', name: 'A guilty pleasure' }));

async function setScene(role) {
  const owner = await addMember(stack, { private: true });
  await owner.call(syncEndpoints.push, { statuses: [{ title: wanted, status: 'want', updatedAt: 1 }] });
  if (role === 'guest' || role === 'owner')
    return { stack, owner, caller: role === 'guest' ? stack.guest : owner };

  const caller = await addMember(stack);
  if (role !== 'stranger') await caller.call(peopleEndpoints.follow, { followeeUid: owner.uid });
  if (role === 'follower' || role === 'blocked')
    await owner.call(peopleEndpoints.approve, { followerUid: caller.uid });
  if (role === 'blocked') await owner.call(peopleEndpoints.block, { uid: caller.uid });
  return { stack, owner, caller };
}

test('every route and feed has a rule in areas/', () => {
  const served = stack.server.features.flatMap(({ routes = [], feeds = [] }) => [
    ...routes.map(({ endpoint }) => nameOfCall(endpoint)),
    ...feeds.map(({ channel }) => nameOfFeed(channel)),
  ]);
  expect([...new Set(rules.map(({ name }) => name))].sort()).toEqual(served.sort());
});

test.for(rules)('$name', async ({ attempt, outcomes }) => {
  const met = {};
  for (const role of ROLES) {
    const scene = await setScene(role);
    const body = await attempt(scene);
    met[role] = body.error?.code ?? 'ok';
    for (const secret of role === 'owner' ? [] : [scene.owner.email, wanted.id])
      expect(JSON.stringify(body), `the answer to a ${role}`).not.toContain(secret);
  }
  expect(met).toEqual(outcomes);
});

import { accountEndpoints, peopleEndpoints as people } from '@reelbout/core';
import { expect, test } from 'vitest';
import { addMember, stackForFile } from '../support';
import { addMembers, follow, found, listed, profileOf } from './support';

const stack = await stackForFile();

test('a private profile shows only its name, everywhere, until a request is approved', async () => {
  const avatarId = crypto.randomUUID();
  const owner = await addMember(stack, { private: true, avatarId, displayName: 'Mei' });
  const [asker, star] = await addMembers(stack, 2);
  await follow(owner, star);
  await follow(asker, owner);
  const name = {
    uid: owner.uid,
    handle: owner.handle,
    displayName: 'Mei',
    private: true,
    avatarId: null,
    follow: 'pending',
  };
  expect(await profileOf(asker, owner)).toEqual({ ...name, followOfMe: null, counts: null });
  expect((await asker.call(people.search, { q: owner.handle })).people[0]).toEqual(name);
  expect((await asker.call(people.followers, { handle: star.handle })).people).toEqual([name]);

  await owner.call(people.approve, { followerUid: asker.uid });
  const opened = await profileOf(asker, owner);
  expect([opened.avatarId, opened.counts]).toEqual([avatarId, { followers: 1, following: 1 }]);
  await owner.call(people.removeFollower, { followerUid: asker.uid });
  expect((await asker.attempt(people.canon, { handle: owner.handle })).status).toBe(403);
});

test('a block hides each from the other until the blocker lifts it', async () => {
  const [blocker, pest, star] = await addMembers(stack, 3);
  for (const fan of [blocker, pest]) await follow(fan, star);
  await follow(pest, blocker);
  await blocker.call(people.block, { uid: pest.uid });
  await pest.call(people.unblock, { uid: blocker.uid });

  const missing = await pest.attempt(people.profile, { handle: 'nobody_at_all' });
  for (const [one, other] of [
    [blocker, pest],
    [pest, blocker],
  ]) {
    expect(await one.attempt(people.profile, { handle: other.handle })).toEqual(missing);
    expect(await found(one, other.handle)).not.toContain(other.handle);
    expect(await listed(one, 'followers', star)).toEqual([one.handle]);
  }
  expect([await listed(blocker, 'blocked'), await listed(pest, 'blocked')]).toEqual([[pest.handle], []]);

  await blocker.call(people.unblock, { uid: pest.uid });
  expect(await profileOf(pest, blocker)).toMatchObject({ follow: null });
});

async function addNamed(handle, displayName) {
  const member = await addMember(stack, { handle: null });
  await member.call(accountEndpoints.updateMe, { handle, displayName });
  return member;
}

test('search takes names and handles as people type them', async () => {
  await addNamed('film_buff', "Chloé O'Brien-Smith");
  await addNamed('kurosawa', '黒澤 明');
  for (const typed of ['@Film_Buff ', 'film_', 'buff', 'CHLOE', 'chloé o’b', 'obrien', 'smi'])
    expect(await found(stack.guest, typed), typed).toEqual(['film_buff']);
  expect(await found(stack.guest, '黒')).toEqual(['kurosawa']);
  for (const typed of ['%', '_', '\\', "'", 'reelbout.test'])
    expect(await found(stack.guest, typed), typed).toEqual([]);
});

test('search puts the very handle first, and forgets an old name', async () => {
  await Promise.all(Array.from({ length: 35 }, (_, index) => addNamed(`other_${index}`, 'Sam')));
  const sam = await addNamed('sam', 'Zebedee');
  const handles = await found(stack.guest, 'Sam');
  expect([handles[0], handles.length, new Set(handles).size]).toEqual(['sam', 30, 30]);

  await sam.call(accountEndpoints.updateMe, { displayName: 'Yusuf' });
  expect([await found(stack.guest, 'zeb'), await found(stack.guest, 'yus')]).toEqual([[], ['sam']]);
});

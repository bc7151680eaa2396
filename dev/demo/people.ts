import { accountEndpoints, AVATAR_PIXELS, peopleEndpoints, requestFor } from '@reelbout/core';
import { admitUser } from '@reelbout/server/accounts/users';
import { createClient } from '../client';
import type { Member } from '../members';
import type { Stack } from '../stack';
import { catalogueTitle } from '../tmdb';
import { drawBackdrop } from '../tmdb/art/pictures';
import { seedCanon } from './canon';
import { CAST, type Character } from './cast';

type DemoMember = Member & Character;

async function setUp(member: DemoMember): Promise<void> {
  const { handle, displayName, avatar } = member;
  await seedCanon(member, member);
  const scene = catalogueTitle({ id: handle, name: displayName, look: avatar });
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(await drawBackdrop(scene, 2 * AVATAR_PIXELS))]));
  await member.send({ ...requestFor(accountEndpoints.uploadAvatar, {}), data: form });
  await member.call(accountEndpoints.updateMe, { handle, displayName, private: member.private });
}

/** Signs the demo members in. Those who are new get their profile, canon and follows. */
export async function seedPeople(stack: Stack): Promise<DemoMember[]> {
  const members: DemoMember[] = [];
  const newcomers: DemoMember[] = [];
  for (const character of CAST) {
    // Mailed codes would use up the hourly limit after a few restarts.
    const { token, user } = await admitUser(stack.server.context, `${character.handle}@reelbout.test`);
    const member = {
      ...character,
      ...createClient(stack.url, token),
      uid: user.uid,
      email: user.email,
      token,
    };
    members.push(member);
    if (!user.handle) newcomers.push(member);
  }
  await Promise.all(newcomers.map(setUp));
  for (const member of newcomers) {
    for (const { uid } of members.filter(({ handle }) => member.follows.includes(handle))) {
      await member.call(peopleEndpoints.follow, { followeeUid: uid });
    }
  }
  return members;
}

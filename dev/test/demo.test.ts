import { peopleEndpoints } from '@reelbout/core';
import { expect, test } from 'vitest';
import { stackForFile } from '../../server/test/support';
import { seedDemo } from '../demo';

const stack = await stackForFile();

test('seeds members with canons, avatars and follows, once', async () => {
  const lookAt = (handle) =>
    Promise.all(
      [peopleEndpoints.profile, peopleEndpoints.canon].map((call) => stack.guest.call(call, { handle })),
    );

  expect(await seedDemo(stack)).toContain('ada@reelbout.test');
  const [profile, { entries }] = await lookAt('ada');
  expect(profile).toMatchObject({ avatarId: expect.any(String), counts: { followers: 4, following: 2 } });
  expect(entries).toHaveLength(100);
  expect(entries[0].votes).toBeGreaterThan(3);
  expect((await stack.guest.attempt(peopleEndpoints.canon, { handle: 'mei' })).status).toBe(403);

  await seedDemo(stack);
  const [profileAgain, canonAgain] = await lookAt('ada');
  expect(profileAgain).toEqual(profile);
  expect(canonAgain.entries.map(({ votes }) => votes)).toEqual(entries.map(({ votes }) => votes));
});

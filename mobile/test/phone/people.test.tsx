import { randomUUID } from 'node:crypto';
import { peopleEndpoints, syncEndpoints, titleEndpoints } from '@reelbout/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { launchApp, press } from './support/app';
import { addMember, launchAsMember } from './support/members';
import { launchByLink, openLink } from './support/system';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const rankInOrder = (member, titles) =>
  member.call(syncEndpoints.push, {
    statuses: titles.map((title) => ({ title, status: 'seen', updatedAt: 1 })),
    votes: titles.slice(1).map((loser, index) => ({
      id: randomUUID(),
      leftId: titles[index].id,
      rightId: loser.id,
      result: 'left',
      context: '',
      createdAt: loser.cachedAt,
    })),
  });

it('finds a member, matches tastes, shares their link and follows', async () => {
  const displayName = randomUUID();
  const [me, rival] = [await addMember(), await addMember({ displayName })];
  const titles = (await me.call(titleEndpoints.wellKnown, {})).titles.slice(0, 6);
  await rankInOrder(me, titles.slice(0, 5));
  await rankInOrder(rival, [...titles].reverse());
  launchByLink('reelbout://search?tab=people');
  await launchAsMember(me);

  fireEvent.changeText(await screen.findByLabelText('Search people'), displayName);
  await press(`${displayName}, @${rival.handle}`);
  await screen.findByRole('button', { name: /^1\. / });
  await press('Taste match', 'tab');
  expect(await screen.findByText('Arch rivals')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: `Want: ${titles[5].name}` })).toBeVisible();

  const androidSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share profile');
  const shared = Platform.OS === 'ios' ? shareAsync.mock.lastCall[0] : androidSheet.mock.lastCall[0].message;
  expect(shared).toContain(`${process.env.TEST_SERVER_URL}/u/${rival.handle}`);

  await press('Follow');
  await press('Followers: 1');
  expect(await screen.findByText(`@${me.handle}`)).toBeVisible();
});

it('approves a request', async () => {
  const [me, asker] = [await addMember({ private: true }), await addMember({ displayName: 'Ada' })];
  await asker.call(peopleEndpoints.follow, { followeeUid: me.uid });
  launchByLink('reelbout://requests');
  await launchAsMember(me);
  await press('Approve Ada');
  await screen.findByText(`@${asker.handle} now follows you.`);
  expect(screen.getByText('No requests')).toBeVisible();
});

it('lifts a block', async () => {
  const [me, pest] = [await addMember(), await addMember({ displayName: 'Pest' })];
  await me.call(peopleEndpoints.block, { uid: pest.uid });
  launchByLink('reelbout://settings/blocked');
  await launchAsMember(me);
  await press('Unblock Pest');
  await screen.findByText(`You unblocked @${pest.handle}.`);
  expect(screen.getByText('Nobody is blocked')).toBeVisible();
});

it("opens a profile's link from a cold and a warm start, with a working Back", async () => {
  const [ada, bruno] = [await addMember({ displayName: 'Ada' }), await addMember({ displayName: 'Bruno' })];
  launchByLink(`${process.env.TEST_SERVER_URL}/u/${ada.handle}`);
  launchApp();
  await screen.findByText('Ada');
  await press('Back');
  await screen.findByText('Discover');
  await openLink(`${process.env.TEST_SERVER_URL}/u/${bruno.handle}`);
  expect(await screen.findByText('Bruno')).toBeVisible();
});

import { listEndpoints, titleEndpoints } from '@reelbout/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Linking, Modal, Platform, Share } from 'react-native';
import { addList, rankInList } from '../../../dev/lists';
import { launchApp, press } from './support/app';
import { addMember, launchAsMember } from './support/members';
import { openLink } from './support/system';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const openWith = (path) => jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`reelbout://${path}`);

async function inviteToRankedList() {
  const owner = await addMember({ displayName: 'Ada' });
  const titles = (await owner.call(titleEndpoints.wellKnown, {})).titles.slice(0, 3);
  const titleIds = titles.map(({ id }) => id);
  const list = await addList(owner, { titleIds });
  await rankInList(owner, list.id, titleIds);
  openWith(`/join/${list.inviteCode}`);
  return list;
}

test('a guest whose app is open sees what an invite is for', async () => {
  const { inviteCode } = await inviteToRankedList();
  openWith('/welcome');
  launchApp();
  await screen.findByText('What have you seen?');
  await openLink(`${process.env.TEST_SERVER_URL}/join/${inviteCode}`);
  await screen.findByText('Ada invites you to rank');
  await press('Sign in to join');
  await screen.findByLabelText('E-mail address');
});

test('a member joins by link, votes, and gets a pick for tonight', async () => {
  const { id } = await inviteToRankedList();
  const { member } = await launchAsMember();
  await press(/^1\. .*Ada #1$/);
  await screen.findByText('#1 of 3, ranked by 1 of 2.');
  await press('Close');

  await press('Vote');
  await press('Left');
  await screen.findByText("You've voted on 2 of 3 titles");
  await waitFor(async () => expect((await member.call(listEndpoints.myVotes, { id })).votes).toHaveLength(1));
  await press('Done');

  await press('Tonight, together');
  await press('You', 'checkbox');
  await press('Pick for us');
  await screen.findByText('Ranked #1 by the only one here');
});

test('an owner makes a list, adds a title and shares the invite', async () => {
  openWith('/lists');
  await launchAsMember();
  await press('New list');
  fireEvent.changeText(await screen.findByLabelText('List name'), 'Sundays');
  await press('Create list');
  await press('Find titles');
  fireEvent.changeText(await screen.findByLabelText('Search films and shows'), 'The Matrix');
  await press('Add The Matrix');
  await press('Done');
  await screen.findByRole('button', { name: 'The Matrix, No votes yet' });
  await press('Agreement', 'tab');
  await screen.findByText('Nothing to compare yet');
  await press('Members', 'tab');
  await press('Invite friends');
  await screen.findByLabelText('QR code of the invite link');

  const sharing = Platform.OS === 'ios' ? shareAsync : jest.spyOn(Share, 'share').mockResolvedValue({});
  await press('Share link');
  if (Platform.OS === 'ios') {
    expect(sharing).not.toHaveBeenCalled();
    fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  }
  expect(JSON.stringify(sharing.mock.calls)).toContain('/join/');
});

import { pollEndpoints } from '@reelbout/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { v4 as uuid } from 'uuid';
import { launchApp, press } from './support/app';
import { addMember, askTestServer, launchAsMember } from './support/members';
import { launchByLink, openLink } from './support/system';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const linkTo = ({ id }) => `${process.env.TEST_SERVER_URL}/poll/${id}`;
const addPoll = async (leftId, rightId) =>
  (await addMember()).call(pollEndpoints.create, { id: uuid(), leftId, rightId });

it('opens a poll from a cold and a warm start, with one vote and a working Back', async () => {
  const link = linkTo(await addPoll('movie:348', 'movie:1091'));
  launchByLink(link);
  const app = launchApp();
  await press('Vote for Alien');
  await screen.findByText('Yours is the first vote');
  await press('Back');
  await screen.findByText('Discover');
  app.unmount();

  launchApp();
  await screen.findByText('What have you seen?');
  await openLink(link);
  expect(await screen.findByTestId('count-left')).toHaveTextContent(/100%.*Your\spick/);
  expect(screen.queryByRole('button', { name: /^Vote for/ })).toBeNull();
  await openLink(linkTo(await addPoll('movie:603', 'tv:1396')));
  await screen.findByRole('button', { name: 'Vote for The Matrix' });
  await press('Back');
  expect(screen.queryByText('Which is better?')).toBeNull();
});

it('makes a poll from a title, shares its link and lists it', async () => {
  const sharing = jest.spyOn(Share, 'share').mockResolvedValue({});
  launchByLink('reelbout://title/movie:348');
  const { member } = await launchAsMember();
  await press('Create poll');
  fireEvent.changeText(await screen.findByLabelText('Search for an opponent'), 'aliens');
  await waitFor(() => expect(screen.queryByText('Trending this week')).toBeNull());
  fireEvent.press(await screen.findByText('Aliens'));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());
  await press('Share');
  const [poll] = (await member.call(pollEndpoints.mine, {})).polls;
  expect(JSON.stringify((Platform.OS === 'ios' ? shareAsync : sharing).mock.calls)).toContain(linkTo(poll));

  await press('Back');
  await screen.findByRole('button', { name: 'Create poll' });
  await openLink('reelbout://polls');
  expect(await screen.findByText('Alien vs Aliens')).toBeVisible();
});

it('votes in a debate from Discover', async () => {
  await askTestServer('debate', { question: 'Scarier?' });
  await launchAsMember();
  fireEvent.press(await screen.findByText('Discover'));
  fireEvent.press(await screen.findByText('Scarier?'));
  fireEvent.press(await screen.findByLabelText('Vote for The Thing'));
  expect(await screen.findByTestId('count-right')).toHaveTextContent(/100%.*Your\spick/);
});

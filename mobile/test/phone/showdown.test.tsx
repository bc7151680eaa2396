import { countOf, showdownEndpoints as calls } from '@reelbout/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press } from './support/app';
import { addMember, launchAsMember } from './support/members';

it("votes in the Showdown from Discover, and shows another member's vote in the bracket", async () => {
  // The two platforms' runs share the server.
  const match = Platform.OS === 'ios' ? 0 : 1;
  const { member } = await launchAsMember();
  const { id, round, matches, titles } = (await member.call(calls.current, {})).showdown;
  const { name } = titles.find((title) => title.id === matches[match].a);

  fireEvent.press((await screen.findAllByText('Discover')).at(-1));
  fireEvent.press(await screen.findByLabelText(/^Weekly Showdown: /));
  fireEvent.press(await screen.findByLabelText(`Vote for ${name}`));
  expect(await screen.findByText(`Your pick: ${name}`)).toBeVisible();

  await press('Bracket', 'tab');
  await (await addMember()).call(calls.vote, { id, round, match, side: 'left' });
  const counted = `${countOf(matches[match].votesA + 2, 'vote')}, your pick`;
  expect(await screen.findByLabelText(counted, { exact: false })).toBeVisible();
});

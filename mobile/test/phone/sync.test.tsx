import { accountEndpoints, syncEndpoints, titleEndpoints } from '@reelbout/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from './support/app';
import { addMember, launchAsMember } from './support/members';

it("restores a member's titles, syncs a vote, and says when the session has lapsed", async () => {
  const member = await addMember();
  const { titles } = await member.call(titleEndpoints.trending, {});
  const statuses = titles.slice(0, 4).map((title) => ({ title, status: 'seen', updatedAt: 1 }));
  await member.call(syncEndpoints.push, { statuses });
  await launchAsMember(member);

  const vote = async () => fireEvent.press((await screen.findAllByRole('button', { name: /^Pick / }))[0]);
  await vote();
  await waitFor(async () => expect((await member.call(syncEndpoints.pull, {})).votes).toHaveLength(1));

  await member.call(accountEndpoints.signOut, {});
  // Any sooner, the next vote would count as a double tap.
  await act(() => new Promise((resolve) => setTimeout(resolve, 400)));
  await vote();
  await press('Signed out. Sign in to sync');
  expect(await screen.findByText(/changes? waiting/)).toBeOnTheScreen();
});

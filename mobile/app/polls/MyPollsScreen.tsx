import type { ReactNode } from 'react';
import { MembersOnly } from '../../components/auth/MembersOnly';
import { MyPolls } from '../../components/polls/MyPolls';
import { Screen } from '../../components/ui';

export function MyPollsScreen(): ReactNode {
  return (
    <Screen title="My polls">
      <MembersOnly reason="Sign in to turn any matchup into a poll for your friends.">
        <MyPolls />
      </MembersOnly>
    </Screen>
  );
}

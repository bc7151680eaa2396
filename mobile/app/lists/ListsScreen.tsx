import type { ReactNode } from 'react';
import { ListIndex } from '../../components/lists/ListIndex';
import { MembersOnly } from '../../components/auth/MembersOnly';
import { Screen } from '../../components/ui';

export function ListsScreen(): ReactNode {
  return (
    <Screen title="Shared lists">
      <MembersOnly reason="Sign in to make lists and rank them with friends.">
        <ListIndex />
      </MembersOnly>
    </Screen>
  );
}

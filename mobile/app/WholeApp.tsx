import type { ReactNode } from 'react';
import { WatchUpkeep } from '../components/deck/WatchUpkeep';
import { PeopleUpkeep } from '../components/people/PeopleUpkeep';
import { RootNavigator } from './RootNavigator';

/** Every screen and its upkeep. `signingIn` opens sign-in over the screen that the address names. */
export function WholeApp({ signingIn }: { signingIn?: boolean }): ReactNode {
  return (
    <>
      <WatchUpkeep />
      <PeopleUpkeep />
      <RootNavigator signingIn={signingIn} />
    </>
  );
}

import { BlockedScreen } from './BlockedScreen';
import { FollowsScreen } from './FollowsScreen';
import { PersonScreen } from './PersonScreen';
import { RequestsScreen } from './RequestsScreen';

export const peopleScreens = {
  Person: { screen: PersonScreen, linking: 'u/:handle' },
  Follows: { screen: FollowsScreen, linking: 'u/:handle/:list(followers|following)' },
  Requests: { screen: RequestsScreen, linking: 'requests' },
  Blocked: { screen: BlockedScreen, linking: 'settings/blocked' },
};

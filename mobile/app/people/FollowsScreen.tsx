import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ListedPerson } from '@reelbout/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { PagedPeople } from '../../components/people/PagedPeople';
import { PersonMenu } from '../../components/people/PersonMenu';
import { PersonRow } from '../../components/people/PersonRow';
import { EmptyState, Screen, UnderlinedTabs } from '../../components/ui';
import { useShareProfile } from '../../hooks/people/useShareProfile';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInUser } from '../../store/membership';

const LISTS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

const myFollowerRow = (person: ListedPerson): ReactElement => (
  <PersonRow person={person} trailing={<PersonMenu person={{ ...person, followOfMe: 'active' }} />} />
);

export function FollowsScreen({
  route,
}: StaticScreenProps<{ handle: string; list: 'followers' | 'following' }>): ReactNode {
  const { handle } = route.params;
  const [list, setList] = useState(route.params.list);
  const navigation = useNavigation();
  const isMine = useAppSelector(selectSignedInUser)?.handle === handle;
  const share = useShareProfile();
  const empty = {
    followers: {
      heading: 'No followers yet',
      message: `People who follow ${isMine ? 'you' : `@${handle}`} will show here.`,
      action: { label: 'Share profile', onPress: () => share(handle) },
    },
    following: {
      heading: 'Not following anyone',
      message: `People that ${isMine ? 'you follow' : `@${handle} follows`} will show here.`,
      action: { label: 'Find people', onPress: () => navigation.navigate('Search', { tab: 'people' }) },
    },
  };
  return (
    <Screen title={`@${handle}`}>
      <UnderlinedTabs label="Followers or following" options={LISTS} value={list} onChange={setList} />
      <PagedPeople
        key={list}
        source={{ list, handle }}
        renderRow={isMine && list === 'followers' ? myFollowerRow : undefined}
        empty={<EmptyState icon="people-outline" {...empty[list]} />}
      />
    </Screen>
  );
}

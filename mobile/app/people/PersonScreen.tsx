import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { TypeFilter } from '@reelbout/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { PersonHeader, PersonSkeleton } from '../../components/people/PersonHeader';
import { PersonMenu, type Step } from '../../components/people/PersonMenu';
import { NothingRanked, PrivateNotice } from '../../components/people/ProfileNotices';
import { TasteMatch } from '../../components/people/TasteMatch';
import { CanonList } from '../../components/ranking/CanonList';
import { TypeSwitch } from '../../components/title/TypeSwitch';
import {
  IconButton,
  layout,
  PullToRefresh,
  ReadPlaceholder,
  RetryBanner,
  Screen,
  SkeletonRows,
  UnderlinedTabs,
} from '../../components/ui';
import { useRefresh } from '../../hooks/discover/useRefresh';
import { usePerson } from '../../hooks/people/usePerson';
import { useShareProfile } from '../../hooks/people/useShareProfile';

const TABS = [
  { value: 'canon', label: 'Canon' },
  { value: 'match', label: 'Taste match' },
];

export function PersonScreen({ route }: StaticScreenProps<{ handle: string }>): ReactNode {
  const navigation = useNavigation();
  const menuStep = useState<Step>();
  const [tab, setTab] = useState('canon');
  const [filter, setFilter] = useState<TypeFilter>('all');
  const { profile, canon, isMe } = usePerson(route.params.handle, tab === 'canon' ? filter : 'all');
  const { refreshing, refresh } = useRefresh(profile);
  const share = useShareProfile();
  const person = profile.data;
  if (!person)
    return (
      <Screen title="Profile">
        <ReadPlaceholder read={profile}>
          <PersonSkeleton />
        </ReadPlaceholder>
      </Screen>
    );

  const entries = canon.data?.entries ?? [];
  const matching = tab === 'match' && !isMe;
  const inPlaceOfCanon = (): ReactElement => {
    if (!person.counts) return <PrivateNotice person={person} />;
    if (matching) return <TasteMatch handle={person.handle} theirTop={entries} />;
    if (canon.data) return <NothingRanked person={person} filter={filter} />;
    return (
      <ReadPlaceholder read={canon}>
        <SkeletonRows />
      </ReadPlaceholder>
    );
  };
  return (
    <Screen
      title={`@${person.handle}`}
      trailing={
        <>
          <IconButton icon="share-outline" label="Share profile" onPress={() => share(person.handle)} />
          {!isMe && <PersonMenu person={person} heldStep={menuStep} onBlocked={navigation.goBack} />}
        </>
      }
    >
      <CanonList
        entries={matching ? [] : entries}
        refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refresh} />}
        ListHeaderComponent={
          <View style={layout.stack}>
            <RetryBanner read={profile} />
            <PersonHeader person={person} />
            {person.counts && !isMe && (
              <UnderlinedTabs label="Canon or taste match" options={TABS} value={tab} onChange={setTab} />
            )}
            {person.counts && !matching && <TypeSwitch value={filter} onChange={setFilter} />}
          </View>
        }
        ListEmptyComponent={inPlaceOfCanon()}
      />
    </Screen>
  );
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { consensusOf, type Standing } from '@reelbout/core';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { space } from '../../constants/theme';
import { useLiveList } from '../../hooks/lists/useLiveList';
import type { MyList } from '../../hooks/lists/useSharedList';
import { useRead, type Read } from '../../hooks/useRead';
import { listsApi } from '../../services/listsApi';
import { Button, EmptyState, layout, RetryBanner, Screen, UnderlinedTabs } from '../ui';
import { Agreement } from './Agreement';
import { InviteSheet } from './InviteSheet';
import { ListHeader } from './ListHeader';
import { ListMenu } from './ListMenu';
import { Members } from './Members';
import { StandingRow } from './StandingRow';
import { StandingSheet } from './StandingSheet';
import { WaitingChanges } from './WaitingChanges';

const TABS = (['Consensus', 'Agreement', 'Members'] as const).map((value) => ({ value, label: value }));
const REORDERING = LinearTransition.duration(320);

export function ListPage({ list, read }: { list: MyList; read: Read<object> }): ReactNode {
  const { navigate } = useNavigation();
  const { id, titles, members } = list;
  useLiveList(list, read.fetching);
  // Read ahead, so that voting starts at once and offline.
  useRead(listsApi.endpoints.myListVotes, { id });
  const standings = useMemo(() => consensusOf(titles, members), [titles, members]);
  // In a browser a hidden screen has no size, so on its return the rows would fly in from the corner.
  const onShow = useDeferredValue(useIsFocused());
  const [tab, setTab] = useState(TABS[0].value);
  const [inviting, setInviting] = useState(false);
  const [openedId, setOpenedId] = useState<string>();
  const opened = standings.find(({ title }) => title.id === openedId);

  const invite = (): void => setInviting(true);
  const renderRow = (standing: Standing): ReactElement => (
    <StandingRow key={standing.title.id} list={list} standing={standing} onOpen={setOpenedId} />
  );

  return (
    <Screen title="Shared list" trailing={<ListMenu list={list} />}>
      <Animated.FlatList
        data={tab === 'Consensus' ? standings : []}
        keyExtractor={({ title }) => title.id}
        renderItem={({ item }) => renderRow(item)}
        itemLayoutAnimation={onShow ? REORDERING : undefined}
        // Every vote redraws the rows that are mounted.
        windowSize={5}
        removeClippedSubviews={false}
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <RetryBanner read={read} />
            <WaitingChanges listId={id} />
            <ListHeader
              list={list}
              leaders={standings.slice(0, 3).map(({ title }) => title)}
              onInvite={invite}
            />
            <UnderlinedTabs label="Parts of the list" options={TABS} value={tab} onChange={setTab} />
          </View>
        }
        ListEmptyComponent={
          tab === 'Members' ? (
            <Members list={list} onInvite={invite} />
          ) : tab === 'Agreement' ? (
            <Agreement standings={standings} renderRow={renderRow} />
          ) : (
            <EmptyState
              icon="film-outline"
              heading="Nothing to rank yet"
              message="Add two titles or more, then vote on them together."
            />
          )
        }
      />
      <View style={layout.footer}>
        {titles.length < 2 ? (
          <Button
            icon="search"
            label="Find titles"
            onPress={() => navigate('ListAdd', { id })}
            style={layout.fill}
          />
        ) : (
          <Button
            icon="podium"
            label="Vote"
            onPress={() => navigate('ListVote', { id })}
            style={layout.fill}
          />
        )}
      </View>
      {inviting && <InviteSheet list={list} onClose={() => setInviting(false)} />}
      {opened && <StandingSheet list={list} standing={opened} onClose={() => setOpenedId(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, paddingBottom: space.xs } });

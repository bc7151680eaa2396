import { useNavigation } from '@react-navigation/native';
import { countOf, type Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useListBouts } from '../../hooks/lists/useListBouts';
import type { MyList } from '../../hooks/lists/useSharedList';
import { useAppDispatch } from '../../store/hooks';
import { markSeenInList } from '../../store/lists/edits';
import { showToast } from '../../store/slices/toast';
import { Bout } from '../ranking/Bout';
import { RankMoves } from '../ranking/RankMoves';
import { Button, EmptyState, layout, Meter, Screen, Text } from '../ui';
import { WaitingChanges } from './WaitingChanges';

export function ListBouts({ list }: { list: MyList }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { bouts, canon } = useListBouts(list);
  const { current, canUndo, undo } = bouts;
  const seen = canon.entries.length;
  const ranked = canon.entries.filter(({ votes }) => votes > 0).length;

  const markUnseen = (title: Title): void => {
    void dispatch(markSeenInList(list, title, false));
    const action = { label: 'Put back', onPress: () => dispatch(markSeenInList(list, title, true)) };
    dispatch(showToast({ text: `${title.name} won't come up again`, action }));
  };

  return (
    <Screen
      title={list.name}
      trailing={<Button variant="plain" compact label="Done" onPress={navigation.goBack} />}
    >
      <ScrollView contentContainerStyle={layout.page}>
        {current ? (
          <Bout bouts={bouts} current={current} onUnseen={markUnseen} />
        ) : (
          <EmptyState
            icon="albums-outline"
            heading={seen < 2 ? 'It takes two' : "That's the only pair"}
            message="Add more titles that you've seen to keep voting."
            action={{ label: 'Add titles', onPress: () => navigation.navigate('ListAdd', { id: list.id }) }}
          >
            {canUndo && <Button variant="plain" label="Undo" onPress={undo} />}
          </EmptyState>
        )}
        <RankMoves moves={bouts.moves} />
        <WaitingChanges listId={list.id} />
        {current && (
          <View style={layout.card}>
            <Text variant="label">{`You've voted on ${ranked} of ${countOf(seen, 'title')}`}</Text>
            <Meter
              label="Titles voted on"
              share={ranked / seen}
              color={ranked === seen ? 'green' : 'accent'}
            />
            <Text variant="small" color="muted">
              Votes here count in this list only, not in your canon.
            </Text>
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

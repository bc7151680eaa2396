import { useNavigation } from '@react-navigation/native';
import { countOf } from '@reelbout/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, space } from '../../constants/theme';
import type { Deck } from '../../hooks/watch/useDeck';
import { useAppSelector } from '../../store/hooks';
import { selectWanted } from '../../store/watch/watchlist';
import { Bone, Button, EmptyState, ReadPlaceholder, Skeleton } from '../ui';

/** The deck is on its way, could not be dealt, or is finished. */
export function NoCards({ deck: { read, undoable, undo } }: { deck: Deck }): ReactNode {
  const navigation = useNavigation();
  const wanted = useAppSelector((state) => selectWanted(state).length);
  const opening =
    read.data?.cards.length === 0
      ? 'There is nothing new for you today.'
      : 'A new deck is dealt at midnight.';
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {read.data && !read.failure ? (
        <EmptyState
          icon="checkmark-done"
          heading="Come back tomorrow"
          message={wanted > 0 ? `${opening} Your watchlist has ${countOf(wanted, 'title')}.` : opening}
          action={
            wanted > 0
              ? { label: 'Pick for tonight', onPress: () => navigation.navigate('Tonight') }
              : { label: 'Search for a title', onPress: () => navigation.navigate('Search') }
          }
        />
      ) : (
        <ReadPlaceholder read={read}>
          <Skeleton style={styles.skeleton}>
            <Bone flex={1} borderRadius={radius.sheet} />
          </Skeleton>
        </ReadPlaceholder>
      )}
      {undoable && (
        <Button variant="plain" icon="arrow-undo" label="Undo" onPress={undo} style={styles.undo} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  skeleton: { flex: 1, paddingVertical: space.lg },
  // Where it was, and clear of a double tap on the last card's answer.
  undo: { alignSelf: 'flex-start' },
});

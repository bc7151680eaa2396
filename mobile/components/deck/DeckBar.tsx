import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import type { Deck } from '../../hooks/watch/useDeck';
import { Button, layout, Meter, Text } from '../ui';

/** Today's progress, and the way to the Watchlist and Tonight. */
export function DeckBar({ deck: { read, cardsLeft } }: { deck: Deck }): ReactNode {
  const navigation = useNavigation();
  const wide = useColumnWidth() >= 360;
  const total = read.data?.cards.length ?? 0;
  const done = total - cardsLeft.length;
  return (
    <View style={layout.row}>
      <View style={styles.progress}>
        <Text variant="label" color="secondary" numberOfLines={1}>
          {total === 0 ? 'Today' : done === total ? 'All done' : `${done + 1} of ${total}`}
        </Text>
        <Meter label="Cards answered" share={total && done / total} />
      </View>
      <Button
        variant="glass"
        compact
        icon={wide ? 'bookmark' : undefined}
        label="Watchlist"
        onPress={() => navigation.navigate('Watchlist')}
      />
      <Button
        variant="glass"
        compact
        icon={wide ? 'moon' : undefined}
        label="Tonight"
        onPress={() => navigation.navigate('Tonight')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1, gap: space.xs, paddingRight: space.xs } });

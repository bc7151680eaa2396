import type { ShownEntry, Tier } from '@reelbout/core';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '../../constants/theme';
import { layout, Text } from '../ui';
import { CanonRow } from './CanonRow';
import { TierBadge } from './TierBadge';

const TIER_NAMES: Record<Tier, string> = {
  S: 'Champions',
  A: 'Contenders',
  B: 'Main card',
  C: 'Undercard',
  D: 'On the ropes',
};

type Props = { entries: ShownEntry[] } & Pick<
  FlatListProps<ShownEntry>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'refreshControl'
>;

/** Anyone's canon, grouped by tier. */
export function CanonList({ entries, ...list }: Props): ReactNode {
  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => entry.titleId}
      contentContainerStyle={layout.list}
      renderItem={({ item: entry, index }) => (
        <>
          {entry.tier && entry.tier !== entries[index - 1]?.tier && (
            <View style={[layout.row, styles.tier]}>
              <TierBadge tier={entry.tier} />
              <Text role="heading" aria-level={2} variant="subheading">
                {TIER_NAMES[entry.tier]}
              </Text>
            </View>
          )}
          <CanonRow entry={entry} />
        </>
      )}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ tier: { paddingVertical: space.md } });

import type { CanonEntry, TypeFilter } from '@reelbout/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, space } from '../../constants/theme';
import { layout, Text, Wordmark } from '../ui';
import { PosterMosaic } from './PosterMosaic';

const COUNT_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const NOUNS = { film: 'film', tv: 'show' };

interface Props {
  /** One to ten, best first. */
  entries: CanonEntry[];
  filter: TypeFilter;
  width: number;
  ref: Ref<View>;
}

function headline(count: number, filter: TypeFilter): string {
  const start = count === 1 ? 'My number one' : `My top ${COUNT_WORDS[count - 1]}`;
  return filter === 'all' ? start : `${start} ${NOUNS[filter]}${count === 1 ? '' : 's'}`;
}

/** The picture that is shared, so its text keeps one size whatever the system's is. */
export function TopTenCard({ entries, filter, width, ref }: Props): ReactNode {
  const half = Math.ceil(entries.length / 2);
  const columns = entries.length > 5 ? [entries.slice(0, half), entries.slice(half)] : [entries];
  return (
    <View ref={ref} collapsable={false} style={[styles.card, { width }]}>
      <LinearGradient
        colors={[colors.accent, colors.accentWash, colors.clear]}
        locations={[0, 0.4, 1]}
        style={styles.glow}
      />
      <Text role="heading" aria-level={2} variant="display" allowFontScaling={false}>
        {headline(entries.length, filter)}
      </Text>
      <PosterMosaic entries={entries} width={width - 2 * space.lg} />
      <View style={styles.columns}>
        {columns.map((column) => (
          <View key={column[0].rank} style={styles.column}>
            {column.map(({ rank, title }) => (
              <View key={title.id} style={styles.line}>
                <Text
                  variant="caption"
                  color={rank === 1 ? 'gold' : 'accentText'}
                  allowFontScaling={false}
                  style={styles.rank}
                >
                  {rank}
                </Text>
                <Text variant="caption" allowFontScaling={false} style={layout.fill}>
                  {title.name}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.signature}>
        <Wordmark />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, paddingBottom: space.sm, backgroundColor: colors.surface },
  glow: { position: 'absolute', inset: 0, opacity: 0.7 },
  columns: { flexDirection: 'row', gap: space.sm },
  column: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', gap: space.xs },
  rank: { width: 18, fontFamily: fonts.heavy },
  signature: { alignItems: 'center', transform: [{ scale: 0.7 }] },
});

import { countOf } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants/theme';
import { useRankStory } from '../../hooks/ranking/useRankStory';
import { Chip, ChipRow, layout, Text } from '../ui';
import { PastBouts } from './PastBouts';

/** "Why is it here?": a title's record, its likely range, and the votes that the order goes against. */
export function RankStory({ titleId }: { titleId: string }): ReactNode {
  const { entry, best, worst, wins, draws, losses, contradicted } = useRankStory(titleId);
  if (!entry) return null;
  const upsets = new Set(contradicted);
  const expected = [...wins, ...draws, ...losses].filter((bout) => !upsets.has(bout));
  return (
    <>
      <View style={layout.card}>
        <Text variant="subheading">
          {best === worst ? `Firmly at ${best}` : `Likely between ${best} and ${worst}`}
        </Text>
        {best < worst && (
          <View aria-hidden style={layout.row}>
            <Text variant="smallFigure" color="secondary">
              #{best}
            </Text>
            <View style={styles.range}>
              <View style={{ flex: entry.rank - best }} />
              <View style={styles.marker} />
              <View style={{ flex: worst - entry.rank }} />
            </View>
            <Text variant="smallFigure" color="secondary">
              #{worst}
            </Text>
          </View>
        )}
        <ChipRow>
          <Chip label={countOf(wins.length, 'win')} />
          <Chip label={countOf(draws.length, 'draw')} />
          <Chip label={countOf(losses.length, 'loss', 'losses')} />
        </ChipRow>
        <Text variant="small" color="secondary">
          Beating a strong title counts for more than beating a weak one. More votes narrow the range.
        </Text>
      </View>
      <PastBouts
        title={entry.title}
        bouts={contradicted}
        heading="Against the order"
        note="Your other votes outweigh these. Still sure?"
      />
      <PastBouts title={entry.title} bouts={expected} heading="In line with the order" />
    </>
  );
}

const styles = StyleSheet.create({
  range: {
    flex: 1,
    height: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  marker: { width: 14, height: 14, borderRadius: radius.round, backgroundColor: colors.text },
});

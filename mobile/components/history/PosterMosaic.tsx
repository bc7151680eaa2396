import type { CanonEntry } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { POSTER_RATIO } from '../../constants/theme';
import { RankDisc } from '../ranking/RankDisc';
import { Poster } from '../title/Poster';

const GAP = 6;

/** The winner large, the next four beside it, and the rest in a row below. */
export function PosterMosaic({ entries, width }: { entries: CanonEntry[]; width: number }): ReactNode {
  const share = (count: number): number => (width - GAP * (count - 1)) / count;
  const row = (start: number, end: number, posterWidth: number): ReactNode =>
    entries.length > start && (
      <View style={styles.row}>
        {entries.slice(start, end).map(({ title, rank }) => (
          <Poster key={title.id} title={title} width={posterWidth}>
            <RankDisc rank={rank} size={rank === 1 ? 30 : 22} />
          </Poster>
        ))}
      </View>
    );

  if (entries.length === 4)
    return (
      <View style={styles.rows}>
        {row(0, 1, share(2))}
        {row(1, 4, share(3))}
      </View>
    );
  if (entries.length < 4) return row(0, 3, share(Math.max(2, entries.length)));
  // Two small posters and the gap between them are as tall as the large one.
  const small = (width - GAP * (2 + POSTER_RATIO)) / 4;
  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        {row(0, 1, 2 * small + GAP * POSTER_RATIO)}
        <View style={styles.rows}>
          {row(1, 3, small)}
          {row(3, 5, small)}
        </View>
      </View>
      {row(5, 10, share(5))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: GAP },
  row: { flexDirection: 'row', justifyContent: 'center', gap: GAP },
});

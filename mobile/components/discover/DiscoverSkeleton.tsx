import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, POSTER_RATIO, space } from '../../constants/theme';
import { Bone, Skeleton } from '../ui';
import { useHeroHeight } from './Hero';
import { RAIL_POSTER_WIDTH } from './sections';

export function DiscoverSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.page}>
      <Bone height={useHeroHeight() - HEADER_HEIGHT} marginBottom={space.xl} />
      <Bone width={140} height={28} />
      <View style={styles.rail}>
        {Array.from({ length: 4 }, (_, card) => (
          <Bone key={card} width={RAIL_POSTER_WIDTH} height={RAIL_POSTER_WIDTH / POSTER_RATIO} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.lg, paddingHorizontal: space.lg, overflow: 'hidden' },
  rail: { flexDirection: 'row', gap: space.md },
});

import type { TrailerCard } from '@reelbout/core';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { IconButton } from '../ui';
import { HeroButtons } from './HeroButtons';
import { HeroSlide } from './HeroSlide';

/** Tall, but with the first rail showing beneath it. */
export function useHeroHeight(): number {
  return Math.round(Math.min(540, Math.max(340, useWindowDimensions().height * 0.54)));
}

/** The carousel at the top of Discover, for one title or more. */
export function Hero({ titles }: { titles: TrailerCard[] }): ReactNode {
  const width = useColumnWidth();
  const height = useHeroHeight();
  const slides = useRef<ScrollView>(null);
  const [page, setPage] = useState(0);
  const index = Math.max(0, Math.min(page, titles.length - 1));
  const turn = (by: number): void =>
    slides.current?.scrollTo({ x: ((index + by + titles.length) % titles.length) * width });

  return (
    <View role="region" aria-label="Featured" style={styles.hero}>
      <ScrollView
        ref={slides}
        horizontal
        pagingEnabled
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
      >
        {titles.map((title) => (
          <HeroSlide key={title.id} title={title} width={width} height={height} />
        ))}
      </ScrollView>
      <HeroButtons title={titles[index]} />
      <View style={styles.pager}>
        <IconButton icon="chevron-back" color="muted" label="Previous title" onPress={() => turn(-1)} />
        {titles.map((title, place) => (
          <View key={title.id} style={[styles.dot, place === index && styles.currentDot]} />
        ))}
        <IconButton icon="chevron-forward" color="muted" label="Next title" onPress={() => turn(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: -space.xl },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.xs,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colors.muted },
  currentDot: { width: 20, backgroundColor: colors.accent },
});

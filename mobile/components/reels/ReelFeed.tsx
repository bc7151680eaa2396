import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useReelFeed } from '../../hooks/reels/useReelFeed';
import { useReelPager } from '../../hooks/reels/useReelPager';
import { useIsInView } from '../../hooks/useIsInView';
import type { TrailerEvent } from '../trailer/youtube';
import { layout, RetryBanner } from '../ui';
import { FeedEnd } from './FeedEnd';
import { ReelCard } from './ReelCard';
import { ReelControls } from './ReelControls';

/** If YouTube refuses every video, the feed must not race to its end. */
const MAX_SKIPS_IN_A_ROW = 3;

export function ReelFeed({ muted, onStartOver }: { muted: boolean; onStartOver: () => void }): ReactNode {
  const list = useRef<ScrollView>(null);
  const { index, furthest, pageHeight, turn, handlers } = useReelPager(list);
  const { reels, finished, read } = useReelFeed(furthest);
  const inView = useIsInView();

  const skips = useRef({ count: 0, landedOn: 0 });
  const onStop = (event: TrailerEvent): void => {
    if (event === 'ended') turn(1);
    // Someone who comes back to a refused trailer wants its link.
    if (event !== 'refused' || index < furthest) return;
    const count = skips.current.landedOn === index ? skips.current.count + 1 : 1;
    skips.current = { count, landedOn: index + 1 };
    if (count <= MAX_SKIPS_IN_A_ROW) turn(1);
  };

  // Only a page and its neighbours exist, so memory stays flat and a fling moves one page.
  const pages = [index - 1, index, index + 1].filter((page) => page >= 0 && page <= reels.length);
  return (
    <>
      {reels.length > 0 && <RetryBanner read={read} style={styles.banner} />}
      <ScrollView
        ref={list}
        testID="reel-feed"
        pagingEnabled
        scrollsToTop={false}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        style={layout.fill}
        contentContainerStyle={{ paddingTop: pages[0] * pageHeight }}
        {...handlers}
      >
        {pageHeight > 0 &&
          pages.map((page) => (
            <View key={page} testID={page === index ? 'current-reel' : undefined}>
              {page < reels.length ? (
                <ReelCard
                  reel={reels[page]}
                  height={pageHeight}
                  playing={inView && page === index}
                  muted={muted}
                  onStop={onStop}
                />
              ) : (
                <FeedEnd read={read} finished={finished} height={pageHeight} onStartOver={onStartOver} />
              )}
            </View>
          ))}
      </ScrollView>
      {reels.length > 0 && <ReelControls reel={reels[index]} atStart={index === 0} onTurn={turn} />}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.lg } });

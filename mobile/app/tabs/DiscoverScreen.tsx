import { featuredTitles } from '@reelbout/core';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscoverSkeleton } from '../../components/discover/DiscoverSkeleton';
import { Hero } from '../../components/discover/Hero';
import { SectionRail } from '../../components/discover/SectionRail';
import { TabPage } from '../../components/navigation/TabPage';
import { DebatesRail } from '../../components/polls/DebatesRail';
import { ShowdownCard } from '../../components/showdown/ShowdownCard';
import { IconButton, PullToRefresh, ReadPlaceholder, RetryBanner } from '../../components/ui';
import { HEADER_HEIGHT, space } from '../../constants/theme';
import { useDiscover } from '../../hooks/discover/useDiscover';
import { useRefresh } from '../../hooks/discover/useRefresh';

export function DiscoverScreen(): ReactNode {
  const { read, sections } = useDiscover();
  const { refreshing, refresh } = useRefresh(read);
  const top = useSafeAreaInsets().top + HEADER_HEIGHT + space.sm;
  const featured = featuredTitles(read.data?.titles ?? []);
  const hasHero = featured.length > 0;
  return (
    <TabPage
      title="Discover"
      // A browser has no pull to refresh.
      actions={
        Platform.OS === 'web' && (
          <IconButton icon="refresh" label="Refresh" disabled={refreshing} onPress={refresh} />
        )
      }
      refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refresh} progressViewOffset={top} />}
      contentContainerStyle={[styles.page, hasHero && styles.underHeader]}
    >
      {sections ? (
        <RetryBanner read={read} style={[styles.banner, hasHero && [styles.overHero, { top }]]} />
      ) : (
        <ReadPlaceholder read={read}>
          <DiscoverSkeleton />
        </ReadPlaceholder>
      )}
      {hasHero && <Hero titles={featured} />}
      <ShowdownCard refreshing={refreshing} />
      {sections && (
        <>
          <SectionRail section="trending" sections={sections} read={read} />
          <SectionRail section="theaters" sections={sections} read={read} />
          <SectionRail section="trailers" sections={sections} read={read} />
        </>
      )}
      <DebatesRail refreshing={refreshing} />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xl, paddingHorizontal: 0, paddingBottom: space.xxl },
  underHeader: { paddingTop: 0 },
  banner: { marginHorizontal: space.lg },
  overHero: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
});

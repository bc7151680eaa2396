import type { StaticScreenProps } from '@react-navigation/native';
import { countOf, type DiscoverSection } from '@reelbout/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SectionCard } from '../../components/discover/SectionCard';
import { SECTION_HEADINGS } from '../../components/discover/sections';
import { EmptyState, layout, ReadPlaceholder, RetryBanner, Screen, SkeletonRows } from '../../components/ui';
import { space } from '../../constants/theme';
import { useDiscover } from '../../hooks/discover/useDiscover';
import { useColumnWidth } from '../../hooks/useColumnWidth';

export function SectionScreen({ route }: StaticScreenProps<{ section: DiscoverSection }>): ReactNode {
  const { section } = route.params;
  const { read, sections } = useDiscover();
  const titles = sections?.[section] ?? [];
  const columns = section === 'trailers' ? 1 : 3;
  const width = Math.floor((useColumnWidth() - 2 * space.lg + space.md) / columns) - space.md;
  return (
    <Screen title={SECTION_HEADINGS[section]} trailing={sections && countOf(titles.length, 'title')}>
      <ScrollView contentContainerStyle={layout.page} showsVerticalScrollIndicator={false}>
        {sections ? (
          <RetryBanner read={read} />
        ) : (
          <ReadPlaceholder read={read}>
            <SkeletonRows count={3} height={180} />
          </ReadPlaceholder>
        )}
        {sections && titles.length === 0 && (
          <EmptyState
            icon="film-outline"
            heading="Nothing here right now"
            message="This list changes through the day."
            action={{ label: 'Refresh', onPress: read.retry, busy: read.fetching }}
          />
        )}
        <View style={styles.grid}>
          {titles.map((title, index) => (
            <SectionCard key={title.id} section={section} title={title} index={index} width={width} />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
});

import type { Title } from '@reelbout/core';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useTitleSearch } from '../../hooks/title/useTitleSearch';
import { EmptyState, layout, RetryBanner, SectionHeading, SkeletonRows } from '../ui';

/** The titles that match what is typed, or trending ones until something is. */
export function TitleResults({
  text,
  exceptId,
  renderRow,
}: {
  text: string;
  exceptId?: string;
  renderRow: (title: Title) => ReactElement;
}): ReactNode {
  const { query, titles, read } = useTitleSearch(text);
  const advice = read.data
    ? 'Check the spelling, or try fewer words.'
    : 'Only the titles already on this device can be searched right now.';
  return (
    <FlatList
      data={titles?.filter(({ id }) => id !== exceptId)}
      keyExtractor={(title) => title.id}
      renderItem={({ item }) => renderRow(item)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.list}
      ListHeaderComponent={
        <View style={layout.stack}>
          <RetryBanner read={read} />
          {!query && read.data && <SectionHeading title="Trending this week" />}
        </View>
      }
      ListEmptyComponent={
        titles ? (
          <EmptyState icon="search-outline" heading="No titles found" message={advice} />
        ) : (
          <SkeletonRows />
        )
      }
    />
  );
}

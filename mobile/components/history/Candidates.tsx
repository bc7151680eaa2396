import type { Title, TitleClues } from '@reelbout/core';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useRead } from '../../hooks/useRead';
import { historyApi } from '../../services/historyApi';
import { EmptyState, layout, ReadPlaceholder, SkeletonRows } from '../ui';

interface Props {
  row: TitleClues;
  renderRow: (title: Title) => ReactElement;
}

/** The titles that a doubtful row may mean. They are asked for again, which keeps the saved import small. */
export function Candidates({ row, renderRow }: Props): ReactNode {
  const read = useRead(historyApi.endpoints.matchRow, row, { keep: false });
  const match = read.data;
  if (!match) {
    return (
      <ReadPlaceholder read={read}>
        <View style={layout.list}>
          <SkeletonRows count={3} />
        </View>
      </ReadPlaceholder>
    );
  }
  if (match.outcome === 'retry') {
    return (
      <EmptyState
        icon="warning-outline"
        heading="That didn't load"
        message="The film database can't be reached."
        action={{ label: 'Retry', onPress: read.retry, busy: read.fetching }}
      />
    );
  }
  const doubtful = match.outcome === 'doubtful' ? match.candidates : [];
  return (
    <FlatList
      data={match.outcome === 'matched' ? [match.title] : doubtful}
      renderItem={({ item }) => renderRow(item)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.list}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          heading="Not found"
          message="Search for it under another name, or skip it."
        />
      }
    />
  );
}

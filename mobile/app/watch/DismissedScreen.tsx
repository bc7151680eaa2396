import { countOf, type Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { TitleRow } from '../../components/title/TitleRow';
import { Button, EmptyState, layout, Screen } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setStatus } from '../../store/slices/marks';
import { showToast } from '../../store/slices/toast';
import { selectDismissed } from '../../store/watch/watchlist';

export function DismissedScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const titles = useAppSelector(selectDismissed);
  const restore = (title: Title): void => {
    dispatch(setStatus([title], 'unseen'));
    dispatch(showToast({ text: `${title.name} can be suggested again.` }));
  };
  return (
    <Screen title="Dismissed titles" trailing={titles.length > 0 && countOf(titles.length, 'title')}>
      <FlatList
        data={titles}
        keyExtractor={(title) => title.id}
        contentContainerStyle={layout.list}
        renderItem={({ item: title }) => (
          <TitleRow
            title={title}
            trailing={
              <Button
                variant="glass"
                compact
                label="Restore"
                aria-label={`Restore ${title.name}`}
                onPress={() => restore(title)}
              />
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="close-circle-outline"
            heading="Nothing dismissed"
            message="Titles that you swipe left in the Deck wait here, in case you change your mind."
          />
        }
      />
    </Screen>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { fitsKind, foldName, MAX_LIST_TITLES } from '@reelbout/core';
import { useMemo, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { MyList } from '../../hooks/lists/useSharedList';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { addTitles } from '../../store/lists/edits';
import { selectCanon } from '../../store/slices/canon';
import { Button, EmptyState, layout } from '../ui';
import { CandidateRow } from './CandidateRow';

const TOP_COUNT = 10;

/** The user's seen titles of the list's kind, best first. */
export function FromMyCanon({ list, text }: { list: MyList; text: string }): ReactNode {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  // Behind Rank now, it keeps the canon that it had, and so does no work on each vote.
  const { entries } = useAppSelector(selectCanon, (a, b) => a === b || !focused);
  const { kind, titleIds } = list;
  const named = useMemo(
    () =>
      entries
        .filter(({ titleId }) => fitsKind(titleId, kind))
        .map(({ title }) => ({ title, name: foldName(title.name) })),
    [entries, kind],
  );
  const typed = foldName(text);
  const titles = named.filter(({ name }) => name.includes(typed)).map(({ title }) => title);
  const top = typed ? [] : titles.slice(0, TOP_COUNT);
  const missing = top.filter(({ id }) => !titleIds.includes(id));
  const offersTop = top.length > 1 && titleIds.length + missing.length <= MAX_LIST_TITLES;
  return (
    <FlatList
      data={titles}
      renderItem={({ item }) => <CandidateRow list={list} title={item} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.list}
      ListHeaderComponent={
        offersTop ? (
          <Button
            variant="glass"
            icon="trophy-outline"
            label={`Add my top ${top.length}`}
            disabled={missing.length === 0}
            onPress={() => dispatch(addTitles(list, missing))}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="trophy-outline"
          heading="Nothing like that in your canon"
          message="Look under All titles instead."
        />
      }
    />
  );
}

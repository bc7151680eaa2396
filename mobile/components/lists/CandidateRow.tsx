import { fitsKind, MAX_LIST_TITLES, type Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import type { MyList } from '../../hooks/lists/useSharedList';
import { haptics } from '../../services/haptics';
import { useAppDispatch } from '../../store/hooks';
import { addTitles, removeTitle } from '../../store/lists/edits';
import { TitleRow } from '../title/TitleRow';
import { Chip, IconButton } from '../ui';

/** A title with a button that adds it to the list or takes it out again, or else the reason why not. */
export function CandidateRow({ list, title }: { list: MyList; title: Title }): ReactNode {
  const dispatch = useAppDispatch();
  const listed = list.titleIds.includes(title.id);
  if (!fitsKind(title.id, list.kind))
    return (
      <TitleRow
        title={title}
        trailing={<Chip label={list.kind === 'film' ? 'Films only' : 'TV only'} color="secondary" />}
      />
    );
  if (listed && !list.removableIds.includes(title.id))
    return <TitleRow title={title} trailing={<Chip icon="checkmark" label="In list" />} />;

  const toggle = (): void => {
    haptics.select();
    void dispatch(listed ? removeTitle(list, title) : addTitles(list, [title]));
  };
  return (
    <TitleRow
      title={title}
      trailing={
        <IconButton
          icon={listed ? 'checkmark' : 'add'}
          fill={listed ? 'accent' : 'glass'}
          label={`${listed ? 'Remove' : 'Add'} ${title.name}`}
          disabled={!listed && list.titles.length >= MAX_LIST_TITLES}
          onPress={toggle}
        />
      }
    />
  );
}

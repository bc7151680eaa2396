import { useNavigation } from '@react-navigation/native';
import { matchesType, type TypeFilter } from '@reelbout/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCanonLoaded } from '../../store/slices/canon';
import { selectSeenTitles } from '../../store/slices/marks';
import { Button, EmptyState, SkeletonRows } from '../ui';

const NOUNS = { all: 'titles', film: 'films', tv: 'shows' };

/** Stands where a pair would be, when there is none to show. */
export function NeedTitles({ filter, onUndo }: { filter: TypeFilter; onUndo?: () => void }): ReactNode {
  const navigation = useNavigation();
  const loaded = useAppSelector(selectCanonLoaded);
  const enough = useAppSelector(selectSeenTitles).filter((title) => matchesType(title, filter)).length >= 2;
  if (!loaded) return <SkeletonRows count={1} height={420} />;
  return (
    <EmptyState
      icon="albums-outline"
      heading={
        enough ? `Add more ${NOUNS[filter]} to keep ranking` : `Mark at least two ${NOUNS[filter]} as seen`
      }
      message={
        enough
          ? 'Those two were your only pair.'
          : 'Then pick the better of each pair, and your canon builds itself.'
      }
      action={{ label: "Mark titles you've seen", onPress: () => navigation.navigate('AddTitles') }}
    >
      {onUndo && <Button variant="plain" label="Undo" onPress={onUndo} />}
    </EmptyState>
  );
}

import { CANON_SIZE, countOf, matchesType, topOfCanon, type TypeFilter } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { CanonList } from '../../components/ranking/CanonList';
import { NeedTitles } from '../../components/ranking/NeedTitles';
import { TypeSwitch } from '../../components/title/TypeSwitch';
import { Screen, Text } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectCanon } from '../../store/slices/canon';

export function CanonScreen(): ReactNode {
  const canon = useAppSelector(selectCanon);
  const [filter, setFilter] = useState<TypeFilter>('all');
  const total = canon.entries.filter((entry) => matchesType(entry.title, filter)).length;
  return (
    <Screen
      title="My Canon"
      trailing={
        total > CANON_SIZE ? `Top ${CANON_SIZE} of ${countOf(total, 'title')}` : countOf(total, 'title')
      }
    >
      <CanonList
        entries={topOfCanon(canon, filter)}
        ListHeaderComponent={<TypeSwitch value={filter} onChange={setFilter} />}
        ListEmptyComponent={<NeedTitles filter={filter} />}
        ListFooterComponent={
          total > 0 ? (
            <Text variant="caption" color="muted" centered>
              The bar shows confidence. It fills as a title meets more opponents.
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}

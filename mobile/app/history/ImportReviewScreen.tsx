import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DoubtReview } from '../../components/history/DoubtReview';
import { EmptyState, Screen } from '../../components/ui';
import { useSingleTap } from '../../hooks/ranking/useSingleTap';
import { resolveDoubt } from '../../store/history/importSteps';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { doubtSettled, selectDoubtCount, selectNextDoubt } from '../../store/slices/importJob';

export function ImportReviewScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const row = useAppSelector(selectNextDoubt);
  const left = useAppSelector(selectDoubtCount);
  const { resting, once } = useSingleTap();
  return (
    <Screen searching title="Review" trailing={row && `${left.toLocaleString('en-US')} left`}>
      {row ? (
        <DoubtReview
          key={left}
          row={row}
          resting={resting}
          onChoose={(title) => once(() => dispatch(resolveDoubt(title)))}
          onSkip={() => once(() => dispatch(doubtSettled('passed')))}
        />
      ) : (
        <EmptyState
          icon="checkmark-done"
          heading="All reviewed"
          message="No title is waiting for you."
          action={{ label: 'Done', onPress: () => navigation.navigate('Import', undefined, { pop: true }) }}
        />
      )}
    </Screen>
  );
}

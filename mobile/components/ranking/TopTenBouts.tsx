import { useNavigation } from '@react-navigation/native';
import { chooseTopTenPair, topOfCanon, topTenProgress, type TypeFilter } from '@reelbout/core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useBouts, type Pairing } from '../../hooks/ranking/useBouts';
import { useAppSelector } from '../../store/hooks';
import { selectCanon, selectCanonFitted } from '../../store/slices/canon';
import { Button, EmptyState, layout, Meter, SkeletonRows, Text } from '../ui';
import { CanonBout } from './CanonBout';
import { NeedTitles } from './NeedTitles';
import { RankMoves } from './RankMoves';

const contendersOf = (type: TypeFilter): Pairing => ({
  choose: (canon, options) => chooseTopTenPair(canon, { ...options, type }),
});

/** Asks only what can change the top ten, until nothing can. */
export function TopTenBouts({ filter, onStop }: { filter: TypeFilter; onStop: () => void }): ReactNode {
  const navigation = useNavigation();
  const bouts = useBouts(useMemo(() => contendersOf(filter), [filter]));
  const canon = useAppSelector(selectCanon);
  const fitted = useAppSelector(selectCanonFitted);
  const { share, settled } = topTenProgress(canon, filter);

  function renderQuestion(): ReactNode {
    if (bouts.current) return <CanonBout bouts={bouts} />;
    if (topOfCanon(canon, filter).length < 2) return <NeedTitles filter={filter} />;
    // The refit may reopen a question that the estimate had closed.
    if (!fitted) return <SkeletonRows count={1} height={420} />;
    if (!settled) {
      const action = { label: 'Keep ranking', onPress: onStop };
      return (
        <EmptyState
          icon="ribbon-outline"
          heading="One question is left"
          message="It's the pair you just passed on. Come back when you can call it."
          action={action}
        />
      );
    }
    return (
      <EmptyState
        icon="ribbon"
        heading="Your top ten is settled"
        message="Every close call has had its vote."
        action={{ label: 'Share my top ten', onPress: () => navigation.navigate('TopTenPicture') }}
      >
        {bouts.canUndo && <Button variant="plain" label="Undo" onPress={bouts.undo} />}
      </EmptyState>
    );
  }

  return (
    <>
      <View style={[layout.row, styles.progress]}>
        <View style={styles.meter}>
          <Text variant="caption" color="secondary">
            Top ten {Math.floor(share * 100)}% settled
          </Text>
          <Meter label="Top ten settled" share={share} color="gold" />
        </View>
        <Button variant="plain" compact label={settled ? 'Done' : 'Stop'} onPress={onStop} />
      </View>
      {renderQuestion()}
      <RankMoves moves={bouts.moves} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginVertical: -space.sm },
  meter: { flex: 1, gap: space.xs },
});

import type { Title } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { space, typeScale } from '../../constants/theme';
import { useCreatePoll } from '../../hooks/polls/useCreatePoll';
import { useArrowKeys } from '../../hooks/ranking/useArrowKeys';
import type { Bouts } from '../../hooks/ranking/useBouts';
import { useSingleTap } from '../../hooks/ranking/useSingleTap';
import { haptics } from '../../services/haptics';
import { TitleRow } from '../title/TitleRow';
import { LiveText, Sheet } from '../ui';
import { BoutButtons, type Answer } from './BoutButtons';
import { Matchup } from './Matchup';

/** A longer one is set smaller, so that it keeps to one line and the buttons stay where they are. */
const LONG_REASON = 32;

interface Props {
  bouts: Bouts;
  current: NonNullable<Bouts['current']>;
  onUnseen: (title: Title) => void;
}

/** A matchup to be decided: the reason above it, and every way to answer below. */
export function Bout({ bouts: { upNext, canUndo, vote, skip, undo }, current, onUnseen }: Props): ReactNode {
  const [left, right] = [current.left.title, current.right.title];
  const createPoll = useCreatePoll();
  const { resting, once } = useSingleTap();
  const [askingWhich, setAskingWhich] = useState(false);
  const answer = useLatestCallback((given: Answer): void => {
    if (given === 'undo') undo();
    else if (given === 'skip') skip();
    else if (given === 'unseen') setAskingWhich(true);
    else if (given === 'poll') createPoll(left, right);
    else
      once(() => {
        haptics.tap();
        vote(given);
      });
  });
  useArrowKeys({
    ArrowLeft: () => answer('left'),
    ArrowRight: () => answer('right'),
    ArrowUp: () => answer('draw'),
    ArrowDown: skip,
  });

  const markUnseen = (title: Title): void => {
    setAskingWhich(false);
    onUnseen(title);
  };

  return (
    <View style={styles.bout}>
      <LiveText
        testID="pair-reason"
        variant={current.reason.length > LONG_REASON ? 'label' : 'strong'}
        style={styles.reason}
        color="accentText"
        centered
      >
        {current.reason}
      </LiveText>
      <Matchup
        left={left}
        right={right}
        upNext={upNext ? { left: upNext.left.title, right: upNext.right.title } : undefined}
        onPick={answer}
      />
      <BoutButtons canUndo={canUndo} onAnswer={answer} />
      {resting && <View style={StyleSheet.absoluteFill} />}
      {askingWhich && (
        <Sheet heading="Which haven't you seen?" onClose={() => setAskingWhich(false)}>
          {[left, right].map((title) => (
            <TitleRow
              key={title.id}
              title={title}
              label={`Haven't seen ${title.name}`}
              onPress={() => markUnseen(title)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bout: { gap: space.sm },
  reason: { lineHeight: typeScale.strong.lineHeight },
});

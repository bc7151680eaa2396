import type { Title, VoteResult } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useCreatePoll } from '../../hooks/polls/useCreatePoll';
import { useArrowKeys } from '../../hooks/ranking/useArrowKeys';
import { useSingleTap } from '../../hooks/ranking/useSingleTap';
import { haptics } from '../../services/haptics';
import { TitleRow } from '../title/TitleRow';
import { ActionRow, Button, IconAction, layout, LiveText, Sheet } from '../ui';
import { Matchup } from './Matchup';

interface Props {
  left: Title;
  right: Title;
  reason: string;
  onVote: (result: VoteResult) => void;
  onSkip: () => void;
  /** Left out while there is nothing to undo. */
  onUndo?: () => void;
  onUnseen: (title: Title) => void;
}

/** A matchup to be decided: the reason above it, and every way to answer below. */
export function Bout({ left, right, reason, onVote, onSkip, onUndo, onUnseen }: Props): ReactNode {
  const createPoll = useCreatePoll();
  const { resting, once } = useSingleTap();
  const [askingWhich, setAskingWhich] = useState(false);
  const vote = (result: VoteResult): void =>
    once(() => {
      haptics.tap();
      onVote(result);
    });
  useArrowKeys({
    ArrowLeft: () => vote('left'),
    ArrowRight: () => vote('right'),
    ArrowUp: () => vote('draw'),
    ArrowDown: onSkip,
  });

  const markUnseen = (title: Title): void => {
    setAskingWhich(false);
    onUnseen(title);
  };

  return (
    <View style={styles.bout}>
      <LiveText testID="pair-reason" variant="strong" color="accentText" centered>
        {reason}
      </LiveText>
      <View style={[styles.bout, resting && styles.resting]}>
        <Matchup left={left} right={right} onPick={vote} />
        <View style={layout.row}>
          <Button label="Left" onPress={() => vote('left')} style={layout.fill} />
          <Button label="Draw" variant="glass" onPress={() => vote('draw')} style={layout.fill} />
          <Button label="Right" onPress={() => vote('right')} style={layout.fill} />
        </View>
      </View>
      <ActionRow>
        <IconAction icon="arrow-undo-outline" label="Undo" disabled={!onUndo} onPress={onUndo} />
        <IconAction icon="play-skip-forward-outline" label="Skip" onPress={onSkip} />
        <IconAction icon="eye-off-outline" label="Haven't seen it" onPress={() => setAskingWhich(true)} />
        <IconAction icon="stats-chart-outline" label="Poll" onPress={() => createPoll(left, right)} />
      </ActionRow>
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
  resting: { pointerEvents: 'none' },
});

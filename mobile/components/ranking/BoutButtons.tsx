import type { VoteResult } from '@reelbout/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionRow, Button, IconAction, layout } from '../ui';

export type Answer = VoteResult | 'undo' | 'skip' | 'unseen' | 'poll';

interface Props {
  canUndo: boolean;
  onAnswer: (answer: Answer) => void;
}

export const BoutButtons = memo(function BoutButtons({ canUndo, onAnswer }: Props): ReactNode {
  return (
    <>
      <View style={layout.row}>
        <Button label="Left" onPress={() => onAnswer('left')} style={layout.fill} />
        <Button label="Draw" variant="glass" onPress={() => onAnswer('draw')} style={layout.fill} />
        <Button label="Right" onPress={() => onAnswer('right')} style={layout.fill} />
      </View>
      <ActionRow>
        <IconAction
          icon="arrow-undo-outline"
          label="Undo"
          disabled={!canUndo}
          onPress={() => onAnswer('undo')}
        />
        <IconAction icon="play-skip-forward-outline" label="Skip" onPress={() => onAnswer('skip')} />
        <IconAction icon="eye-off-outline" label="Haven't seen it" onPress={() => onAnswer('unseen')} />
        <IconAction icon="stats-chart-outline" label="Poll" onPress={() => onAnswer('poll')} />
      </ActionRow>
    </>
  );
});

import type { Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSingleTap } from '../../hooks/ranking/useSingleTap';
import { useWatchlistActions } from '../../hooks/watch/useWatchlistActions';
import { Button, layout } from '../ui';

export function TonightActions({ title, onAnother }: { title: Title; onAnother: () => void }): ReactNode {
  const { markSeen } = useWatchlistActions(title);
  const { once } = useSingleTap();
  return (
    <View style={layout.footer}>
      <Button
        variant="glass"
        icon="eye-outline"
        label="Seen it"
        onPress={() => once(markSeen)}
        style={layout.fill}
      />
      <Button icon="shuffle" label="Another" onPress={onAnother} style={layout.fill} />
    </View>
  );
}

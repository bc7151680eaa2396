import type { Reel } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { TitleActions } from '../title/TitleActions';
import { IconButton, layout } from '../ui';

/** Stays under the thumb while the feed moves. There is no reel on the feed's last page. */
export function ReelControls({
  reel,
  onTurn,
  atStart,
}: {
  reel: Reel | undefined;
  atStart: boolean;
  onTurn: (by: number) => void;
}): ReactNode {
  return (
    <View style={[layout.row, styles.bar]}>
      <IconButton
        icon="chevron-up"
        fill="glass"
        label="Previous trailer"
        disabled={atStart}
        onPress={() => onTurn(-1)}
      />
      <View style={layout.fill}>{reel && <TitleActions title={reel} narrow />}</View>
      <IconButton
        icon="chevron-down"
        fill="glass"
        label="Next trailer"
        disabled={!reel}
        onPress={() => onTurn(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 64, paddingHorizontal: space.lg } });

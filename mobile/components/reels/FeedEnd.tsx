import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import type { Read } from '../../hooks/useRead';
import { playerHeight } from '../trailer/youtube';
import { Bone, EmptyState, ReadPlaceholder, Skeleton } from '../ui';

interface Props {
  read: Read<object>;
  finished: boolean;
  height: number;
  onStartOver: () => void;
}

/** The page after the last reel: more on the way, a failure, or the true end. */
export function FeedEnd({ read, finished, height, onStartOver }: Props): ReactNode {
  const player = playerHeight(useColumnWidth());
  return (
    <View style={{ height }}>
      {finished ? (
        <EmptyState
          icon="film-outline"
          heading="You're all caught up"
          message="That's every trailer we have for your taste right now."
          action={{ label: 'Start over', onPress: onStartOver }}
        />
      ) : (
        <ReadPlaceholder read={read}>
          <Skeleton style={styles.bones}>
            <Bone width="60%" height={20} />
            <Bone height={player} />
            <Bone height={72} />
          </Skeleton>
        </ReadPlaceholder>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bones: { flex: 1, justifyContent: 'center', gap: space.lg, padding: space.lg },
});

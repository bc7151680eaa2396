import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabHeader } from '../../components/navigation/TabHeader';
import { ReelFeed } from '../../components/reels/ReelFeed';
import { IconButton, layout } from '../../components/ui';
import { HEADER_HEIGHT, space } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { shownReelsForgotten } from '../../store/slices/reels';
import { selectOwner } from '../../store/slices/saving';

export function ReelsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const owner = useAppSelector(selectOwner);
  const [muted, setMuted] = useState(false);
  const [round, setRound] = useState(0);
  // The feed starts below the header's shade, which must not fall on the player.
  const paddingTop = useSafeAreaInsets().top + HEADER_HEIGHT + space.sm;

  const startOver = (): void => {
    dispatch(shownReelsForgotten());
    setRound(round + 1);
  };

  return (
    <View style={[layout.fill, { paddingTop }]}>
      <TabHeader
        title="Reels"
        actions={
          <IconButton
            icon={muted ? 'volume-mute-outline' : 'volume-high-outline'}
            label={muted ? 'Unmute' : 'Mute'}
            onPress={() => setMuted(!muted)}
          />
        }
      />
      <ReelFeed key={`${owner}/${round}`} muted={muted} onStartOver={startOver} />
    </View>
  );
}

import type { TrailerCard } from '@reelbout/core';
import { openBrowserAsync } from 'expo-web-browser';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { hideToast } from '../../store/slices/toast';
import { Backdrop } from '../title/Backdrop';
import { Banner, Button } from '../ui';
import { TrailerPlayer } from './TrailerPlayer';
import { playerHeight, watchPageUrl, type TrailerEvent } from './youtube';

const TROUBLE = {
  refused: "This trailer can't be played here.",
  unreachable: "YouTube can't be reached right now.",
};

interface Props {
  title: Pick<TrailerCard, 'trailers' | 'backdropPath'>;
  /** Whether it plays as soon as it is mounted. */
  autoplay: boolean;
  /** Only the backdrop, with no button to start it. */
  idle?: boolean;
  muted?: boolean;
  onStop?: (event: TrailerEvent) => void;
}

/** A title's backdrop, which turns into the first of its trailers that will embed. */
export function TrailerFrame({
  title: { trailers, backdropPath },
  autoplay,
  idle,
  muted,
  onStop,
}: Props): ReactNode {
  const dispatch = useAppDispatch();
  const height = playerHeight(useColumnWidth());
  const [stage, setStage] = useState<number | TrailerEvent>(autoplay ? 0 : 'ended');
  // A toast could reach over the player, which YouTube forbids.
  const underToast = useAppSelector((state) => state.toast !== null);
  const playing = typeof stage === 'number' && !underToast ? trailers[stage] : undefined;
  const trouble = stage === 'refused' || stage === 'unreachable' ? TROUBLE[stage] : undefined;

  const play = (): void => {
    dispatch(hideToast());
    setStage(0);
  };
  const remedy =
    stage === 'refused'
      ? { label: 'Watch on YouTube', onPress: () => openBrowserAsync(watchPageUrl(trailers[0].youtubeKey)) }
      : { label: 'Try again', onPress: play };
  const onEvent = (event: TrailerEvent): void => {
    if (event === 'refused' && typeof stage === 'number' && trailers[stage + 1]) return setStage(stage + 1);
    setStage(event);
    onStop?.(event);
  };

  return (
    <View style={{ height }}>
      <Backdrop path={backdropPath} />
      {playing && (
        <TrailerPlayer
          key={playing.youtubeKey}
          youtubeKey={playing.youtubeKey}
          muted={muted}
          onEvent={onEvent}
        />
      )}
      {!playing && !trouble && !idle && trailers.length > 0 && (
        <View style={styles.centre}>
          <Button icon="play" label="Play trailer" onPress={play} />
        </View>
      )}
      {trouble && <Banner icon="logo-youtube" text={trouble} action={remedy} style={styles.trouble} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  trouble: { marginTop: 'auto', paddingLeft: space.lg, borderRadius: 0, backgroundColor: colors.scrim },
});

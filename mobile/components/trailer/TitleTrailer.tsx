import type { TitleDetails } from '@reelbout/core';
import { openBrowserAsync } from 'expo-web-browser';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useIsInView } from '../../hooks/useIsInView';
import { Backdrop } from '../title/Backdrop';
import { Button, Text } from '../ui';
import { TrailerPlayer } from './TrailerPlayer';
import { playerHeight, watchPageUrl, type TrailerEvent } from './youtube';

const TROUBLE = {
  refused: "This trailer can't be played here.",
  unreachable: "YouTube can't be reached right now.",
};

/** The backdrop at the top of a title's page, which turns into its trailer. */
export function TitleTrailer({ details: { trailers, backdropPath } }: { details: TitleDetails }): ReactNode {
  const height = playerHeight(useColumnWidth());
  const [stage, setStage] = useState<number | TrailerEvent>('ended');
  const inView = useIsInView();
  if (!inView && stage !== 'ended') setStage('ended');

  if (typeof stage === 'number' && trailers[stage]) {
    const onEvent = (event: TrailerEvent): void =>
      setStage(event === 'refused' && trailers[stage + 1] ? stage + 1 : event);
    return (
      <View style={{ height }}>
        <TrailerPlayer youtubeKey={trailers[stage].youtubeKey} onEvent={onEvent} />
      </View>
    );
  }

  if (!backdropPath && trailers.length === 0) return null;
  const trouble = stage === 'refused' || stage === 'unreachable' ? TROUBLE[stage] : undefined;
  return (
    <View style={{ height }}>
      <Backdrop path={backdropPath} />
      {trailers.length > 0 && (
        <View style={[styles.centre, trouble !== undefined && styles.dimmed]}>
          {trouble && <Text role="alert">{trouble}</Text>}
          {stage === 'refused' ? (
            <Button
              icon="logo-youtube"
              label="Watch on YouTube"
              onPress={() => openBrowserAsync(watchPageUrl(trailers[0].youtubeKey))}
            />
          ) : (
            <Button icon="play" label="Play trailer" onPress={() => setStage(0)} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  dimmed: { backgroundColor: colors.scrim },
});

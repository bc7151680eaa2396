import { useNavigation } from '@react-navigation/native';
import { genreLabels, imageUrl, type Reel } from '@reelbout/core';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useServices } from '../../store/hooks';
import { describeTitle } from '../title/describe';
import { Poster } from '../title/Poster';
import { TrailerFrame } from '../trailer/TrailerFrame';
import { playerHeight, type TrailerEvent } from '../trailer/youtube';
import { Chip, ChipRow, Icon, layout, Tappable, Text } from '../ui';

/** What the larger layout needs beside the player. */
const ROOMY_HEIGHT = 320;

interface Props {
  reel: Reel;
  height: number;
  playing: boolean;
  muted: boolean;
  onStop: (event: TrailerEvent) => void;
}

/** One page of the feed. Everything sits above or below the player, never on it. */
export function ReelCard({ reel, height, playing, muted, onStop }: Props): ReactNode {
  const navigation = useNavigation();
  const { serverUrl } = useServices();
  const { fontScale } = useWindowDimensions();
  const roomy = height - playerHeight(useColumnWidth()) >= ROOMY_HEIGHT * fontScale;
  return (
    <View role="article" aria-label={reel.name} style={[styles.card, { height }]}>
      {reel.backdropPath && (
        <Image
          source={imageUrl(serverUrl, 'w780', reel.backdropPath)}
          alt=""
          aria-hidden
          draggable={false}
          blurRadius={40}
          style={[StyleSheet.absoluteFill, styles.glow]}
        />
      )}
      <LinearGradient
        colors={[colors.background, colors.clear, colors.background]}
        style={StyleSheet.absoluteFill}
      />
      <View style={[layout.row, styles.inset]}>
        <Icon name="sparkles" size={16} color="gold" />
        <Text variant="label" numberOfLines={2} style={layout.fill}>
          {reel.reason}
        </Text>
      </View>
      <TrailerFrame
        key={String(playing)}
        title={reel}
        autoplay={playing}
        idle={!playing}
        muted={muted}
        onStop={onStop}
      />
      <Tappable
        aria-label={`Open ${reel.name}`}
        onPress={() => navigation.navigate('Title', { titleId: reel.id })}
        style={[layout.row, layout.stack, styles.inset]}
      >
        <Poster title={reel} width={roomy ? 92 : 54} />
        <View style={styles.facts}>
          <Text variant={roomy ? 'heading' : 'strong'} numberOfLines={3}>
            {reel.name}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={1}>
            {describeTitle(reel)}
          </Text>
          {roomy && (
            <ChipRow>
              {genreLabels(reel.genres)
                .slice(0, 2)
                .map((genre) => (
                  <Chip key={genre} label={genre} fill="glass" />
                ))}
            </ChipRow>
          )}
        </View>
        <Icon name="chevron-forward" color="secondary" />
      </Tappable>
      {roomy && (
        <Text variant="small" color="secondary" numberOfLines={3} style={styles.inset}>
          {reel.overview}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: space.lg, overflow: 'hidden' },
  facts: { flex: 1, gap: space.xs },
  glow: { opacity: 0.4 },
  inset: { paddingHorizontal: space.lg },
});

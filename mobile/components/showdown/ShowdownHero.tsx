import type { Showdown } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors, space } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { Text } from '../ui';
import { frontRunners, weekName, winnerOf } from './describe';
import { PosterFan } from './PosterFan';

const HERO_POSTER_WIDTH = 80;
const WINNER_POSTER_WIDTH = 140;

/** The front runners and the theme, or the winner once there is one. */
export function ShowdownHero({ showdown }: { showdown: Showdown }): ReactNode {
  const winner = winnerOf(showdown);
  const glow = winner ? colors.gold : colors.accent;
  const posterWidth = winner ? WINNER_POSTER_WIDTH : HERO_POSTER_WIDTH;
  const step = Math.min((useColumnWidth() - 2 * space.xl - posterWidth) / 4, posterWidth * 0.7);
  return (
    <View>
      <View style={styles.stage}>
        <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <RadialGradient id="glow">
              <Stop offset={0.3} stopColor={glow} stopOpacity={0.9} />
              <Stop offset={1} stopColor={glow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#glow)" />
        </Svg>
        <View style={styles.fan}>
          <PosterFan
            titles={frontRunners(showdown).slice(0, 5)}
            posterWidth={posterWidth}
            step={step}
            crowned={Boolean(winner)}
          />
        </View>
      </View>
      <Text variant="label" color={winner ? 'gold' : 'accentText'} centered>
        {weekName(showdown)}
        {winner && ' winner'}
      </Text>
      <Text role="heading" aria-level={2} variant={winner ? 'display' : 'heading'} centered>
        {winner?.name ?? showdown.theme}
      </Text>
      {winner && (
        <Text color="secondary" centered>
          {showdown.theme}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { marginHorizontal: -space.lg, marginVertical: -space.sm },
  fan: { paddingVertical: space.xl },
});

import type { Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, POSTER_RATIO, radius } from '../../constants/theme';
import { Poster } from '../title/Poster';

interface Props {
  /** The first is in front, and the rest spread out to either side. */
  titles: Title[];
  posterWidth: number;
  /** From one poster's middle to the next. */
  step: number;
  /** Rings the first in gold. */
  crowned?: boolean;
}

export function PosterFan({ titles, posterWidth, step, crowned }: Props): ReactNode {
  const size = { width: posterWidth + step * (titles.length - 1), height: posterWidth / POSTER_RATIO };
  return (
    <View aria-hidden style={[styles.fan, size]}>
      {titles.map((title, position) => {
        const depth = Math.ceil(position / 2);
        const offset = position % 2 ? -depth : depth;
        const transform = [
          { translateX: offset * step },
          { translateY: depth ** 2 * 3 },
          { rotate: `${offset * 7}deg` },
          { scale: 1 - depth * 0.13 },
        ];
        return (
          <View key={title.id} style={[styles.card, { zIndex: titles.length - depth, transform }]}>
            <Poster title={title} width={posterWidth}>
              <View style={[StyleSheet.absoluteFill, styles.shade, { opacity: depth * 0.25 }]} />
              {crowned && depth === 0 && <View style={[StyleSheet.absoluteFill, styles.ring]} />}
            </Poster>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center', alignItems: 'center' },
  card: { position: 'absolute', borderRadius: radius.card, boxShadow: `0 4px 16px ${colors.scrim}` },
  shade: { backgroundColor: colors.background },
  ring: { borderWidth: 3, borderColor: colors.gold, borderRadius: radius.card },
});

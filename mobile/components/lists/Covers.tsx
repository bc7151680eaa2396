import type { Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, POSTER_RATIO } from '../../constants/theme';
import { Poster } from '../title/Poster';
import { Icon } from '../ui';

const NAMELESS = { name: '' };
/** How far the two posters behind stand out, as a share of a poster's width. */
const SPREAD = 0.4;

/** A list's first title, with the next two fanned out behind it. */
export function Covers({
  titles: [first, ...behind],
  posterWidth,
}: {
  titles: Title[];
  posterWidth: number;
}): ReactNode {
  const size = { width: posterWidth * (1 + 2 * SPREAD), height: posterWidth / POSTER_RATIO };
  return (
    <View aria-hidden style={[styles.centred, size]}>
      {[-1, 1].map((side, place) => {
        const transform = [
          { translateX: side * posterWidth * SPREAD },
          { rotate: `${side * 8}deg` },
          { scale: 0.82 },
        ];
        return (
          <View key={side} style={[styles.behind, { transform }]}>
            <Poster title={{ ...behind[place], ...NAMELESS }} width={posterWidth} />
          </View>
        );
      })}
      <Poster title={first ?? NAMELESS} width={posterWidth}>
        {!first && (
          <View style={[StyleSheet.absoluteFill, styles.centred, styles.blank]}>
            <Icon name="people" size={posterWidth / 2.4} color="muted" />
          </View>
        )}
      </Poster>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  behind: { position: 'absolute', opacity: 0.75 },
  blank: { backgroundColor: colors.line },
});

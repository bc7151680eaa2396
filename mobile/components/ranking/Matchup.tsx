import type { Title } from '@reelbout/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, fonts, POSTER_RATIO, radius, space } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { Tappable, Text } from '../ui';
import { Contender } from './Contender';

const DISC_SIZE = 44;
const MAX_SHARE_OF_HEIGHT = 0.32;

export type Side = 'left' | 'right';

interface Props {
  left: Title;
  right: Title;
  /** Without it, the posters are only shown. */
  onPick?: (side: Side) => void;
  /** Gets a red ring. */
  picked?: Side | null;
  /** Goes under a side's name, such as its count. */
  renderFoot?: (side: Side) => ReactNode;
  /** The room it has, if less than the page's. */
  width?: number;
  /** The pair that is likely to follow. */
  upNext?: Record<Side, Title>;
}

const VersusDisc = memo(function VersusDisc({ posterWidth }: { posterWidth: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { top: (posterWidth / POSTER_RATIO - DISC_SIZE) / 2 }]}>
      <Text variant="label" allowFontScaling={false} style={styles.versus}>
        VS
      </Text>
    </View>
  );
});

/** Two posters head to head: the one matchup for ranking, lists, polls, debates and the Showdown. */
export function Matchup({ onPick, picked, renderFoot, width, upNext, ...titles }: Props): ReactNode {
  const pageWidth = useColumnWidth() - 2 * space.lg;
  const sideWidth = ((width ?? pageWidth) - space.md) / 2;
  // On a short phone the posters give way, so that the buttons stay in reach.
  const posterWidth = Math.floor(
    Math.min(sideWidth, useWindowDimensions().height * MAX_SHARE_OF_HEIGHT * POSTER_RATIO),
  );

  const renderSide = (side: Side): ReactNode => {
    const title = titles[side];
    const next = upNext?.[side];
    const faces = (next && next.id !== title.id ? [title, next] : [title]).map((each) => (
      <Contender
        key={each.id}
        title={each}
        waiting={each !== title}
        posterWidth={posterWidth}
        picked={picked === side}
      />
    ));
    return (
      <View style={styles.side}>
        {onPick ? (
          <Tappable aria-label={`Pick ${title.name}`} onPress={() => onPick(side)}>
            {faces}
          </Tappable>
        ) : (
          faces
        )}
        {renderFoot?.(side)}
      </View>
    );
  };

  return (
    <View style={styles.matchup}>
      {renderSide('left')}
      {renderSide('right')}
      <VersusDisc posterWidth={posterWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  matchup: { flexDirection: 'row', gap: space.md },
  side: { flex: 1 },
  disc: {
    position: 'absolute',
    left: '50%',
    marginLeft: -DISC_SIZE / 2,
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.background,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  versus: { fontFamily: fonts.heavy },
});

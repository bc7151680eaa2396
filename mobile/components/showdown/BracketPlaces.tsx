import type { Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Poster } from '../title/Poster';
import { Icon, layout, Text } from '../ui';
import type { Frame } from './bracketLayout';
import { shortCount, type Entrant } from './describe';

const ROW_POSTER_WIDTH = 24;
const MARK_SIZE = 16;

interface Props {
  entrant: Entrant;
  mine: boolean;
}

export function PickMark({ style }: { style?: ViewStyle }): ReactNode {
  return (
    <View style={[styles.mark, style]}>
      <Icon name="checkmark" size={12} />
    </View>
  );
}

function Votes({ votes, outcome }: Entrant): ReactNode {
  return (
    <Text
      variant="smallFigure"
      color={outcome === 'lost' ? 'muted' : 'text'}
      centered
      allowFontScaling={false}
    >
      {shortCount(votes)}
    </Text>
  );
}

/** Half of a first-round match. */
export function EntrantRow({ entrant, mine, upper }: Props & { upper: boolean }): ReactNode {
  const lost = entrant.outcome === 'lost';
  return (
    <View style={[styles.row, upper ? styles.upper : styles.lower]}>
      <View style={lost && styles.faded}>
        <Poster title={{ ...entrant.title, name: '' }} width={ROW_POSTER_WIDTH} />
      </View>
      <Text variant="caption" color={lost ? 'muted' : 'text'} numberOfLines={2} style={layout.fill}>
        {entrant.title.name}
      </Text>
      <Votes {...entrant} />
      {mine && <PickMark style={styles.onRow} />}
    </View>
  );
}

export function EntrantPoster({ entrant, mine, width }: Props & { width: number }): ReactNode {
  return (
    <>
      <Poster title={entrant.title} width={width}>
        {entrant.outcome === 'lost' && <View style={[StyleSheet.absoluteFill, styles.shade]} />}
        <View style={styles.count}>
          <Votes {...entrant} />
        </View>
      </Poster>
      {mine && <PickMark style={styles.onPoster} />}
    </>
  );
}

export function WinnerPoster({ title, width }: { title: Title; width: number }): ReactNode {
  return (
    <Poster title={title} width={width}>
      <View style={[StyleSheet.absoluteFill, styles.ring]} />
      <View style={[styles.count, styles.trophy]}>
        <Icon name="trophy" size={14} color="background" />
      </View>
    </Poster>
  );
}

export function EmptyPlace({ frame, forWinner }: { frame: Frame; forWinner?: boolean }): ReactNode {
  return (
    <View aria-hidden style={[styles.empty, frame]}>
      {forWinner ? (
        <Icon name="trophy" size={28} color="gold" />
      ) : (
        <Icon name="help" size={16} color="muted" />
      )}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    backgroundColor: colors.surface,
  },
  upper: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lower: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card, marginTop: 1 },
  faded: { opacity: 0.4 },
  shade: { backgroundColor: colors.background, opacity: 0.6 },
  count: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.raised },
  trophy: { ...centered, paddingVertical: 2, backgroundColor: colors.gold },
  ring: { borderWidth: 2, borderColor: colors.gold, borderRadius: radius.poster },
  mark: {
    ...centered,
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  onRow: { position: 'absolute', left: -6 },
  onPoster: { position: 'absolute', top: -space.xs, left: -space.xs },
  empty: {
    ...centered,
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.poster,
    backgroundColor: colors.surface,
  },
});

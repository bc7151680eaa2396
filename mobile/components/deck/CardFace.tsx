import { genreLabels } from '@reelbout/core';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { usePreferences } from '../../hooks/usePreferences';
import { useAppSelector } from '../../store/hooks';
import type { DeckCard } from '../../store/slices/deck';
import { withFacts } from '../../store/watch/factSheet';
import { selectFactSheet } from '../../store/watch/watchlist';
import { describeTitle } from '../title/describe';
import { Poster } from '../title/Poster';
import { Text } from '../ui';
import { StreamingLine } from '../watchlist/StreamingLine';
import { Reason } from './Reason';

const ROOMY_HEIGHT = 460;

interface Props {
  card: DeckCard;
  width: number;
  height: number;
}

export const CardFace = memo(function CardFace({ card, width, height }: Props): ReactNode {
  const { country } = usePreferences();
  const title = withFacts(
    card.title,
    useAppSelector((state) => selectFactSheet(state, country)),
  );
  const roomy = height >= ROOMY_HEIGHT;
  return (
    <View style={[styles.face, { width, height }]}>
      <Poster title={title} width={width} />
      <View style={styles.foot}>
        <LinearGradient
          colors={[colors.clear, colors.scrim, colors.background]}
          style={{ height: height / 6 }}
        />
        <View style={styles.words}>
          <Text variant={roomy ? 'heading' : 'subheading'} numberOfLines={3}>
            {title.name}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={1}>
            {[describeTitle(title), ...genreLabels(title.genres).slice(0, 1)].join(' · ')}
          </Text>
          {roomy && card.overview !== '' && (
            <Text variant="small" color="secondary" numberOfLines={2}>
              {card.overview}
            </Text>
          )}
          <Reason text={card.reason} />
          {roomy && title.offers && <StreamingLine offers={title.offers} credited />}
        </View>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.rim]} />
    </View>
  );
});

const styles = StyleSheet.create({
  face: { backgroundColor: colors.background },
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // The overlap hides a seam that shows while the card is tilted.
  words: {
    gap: space.xs,
    marginTop: -1,
    padding: space.lg,
    paddingTop: 0,
    backgroundColor: colors.background,
  },
  rim: { borderWidth: 1, borderColor: colors.glass, borderRadius: radius.sheet },
});

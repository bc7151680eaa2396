import { useNavigation } from '@react-navigation/native';
import type { TonightPick } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { POSTER_RATIO, space } from '../../constants/theme';
import { useSpokenChange } from '../../hooks/useSpokenChange';
import { useTitleDetails } from '../../hooks/title/useTitleDetails';
import { Reason } from '../deck/Reason';
import { Backdrop } from '../title/Backdrop';
import { Credits } from '../title/Credits';
import { describeTitle } from '../title/describe';
import { Overview } from '../title/Overview';
import { Poster } from '../title/Poster';
import { layout, Tappable, Text } from '../ui';
import { TonightOffers } from './TonightOffers';

/** The height that the header, words, offers and buttons need. The poster gets the rest. */
const RESERVED_HEIGHT = 480;
const POSTER_HEIGHTS = { least: 150, most: 340 };

export function TonightHero({ pick }: { pick: TonightPick }): ReactNode {
  const navigation = useNavigation();
  const { title, reason } = pick;
  const details = useTitleDetails(title.id).read.data;
  const room = useWindowDimensions().height - RESERVED_HEIGHT;
  const posterHeight = Math.min(POSTER_HEIGHTS.most, Math.max(POSTER_HEIGHTS.least, room));
  useSpokenChange(`${title.name}. ${reason}`);
  return (
    <>
      <View style={styles.stage}>
        <View style={[StyleSheet.absoluteFill, styles.dimmed]}>
          <Backdrop path={details?.backdropPath} />
        </View>
        <Tappable
          aria-label={`Open ${title.name}`}
          onPress={() => navigation.navigate('Title', { titleId: title.id })}
        >
          <Poster title={title} width={posterHeight * POSTER_RATIO} />
        </Tappable>
      </View>
      <View style={layout.page}>
        <View aria-live="polite" style={styles.words}>
          <Text
            role="heading"
            aria-level={2}
            variant={title.name.length > 20 ? 'heading' : 'display'}
            centered
          >
            {title.name}
          </Text>
          <Text variant="small" color="secondary">
            {describeTitle(title)}
          </Text>
          <Reason text={reason} />
        </View>
        <TonightOffers pick={pick} link={details?.offers?.link ?? null} />
        {details && <Overview text={details.overview} />}
        <Credits />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', paddingTop: space.lg, paddingBottom: space.sm },
  dimmed: { opacity: 0.45 },
  words: { alignItems: 'center', gap: space.xs },
});

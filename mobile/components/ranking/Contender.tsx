import type { Title } from '@reelbout/core';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { describeTitle } from '../title/describe';
import { Poster } from '../title/Poster';
import { Text } from '../ui';

interface Props {
  title: Title;
  posterWidth: number;
  picked?: boolean;
}

const Face = memo(function Face({ title, posterWidth, picked }: Props): ReactNode {
  return (
    <>
      <Poster title={title} width={posterWidth}>
        {picked && <View style={[StyleSheet.absoluteFill, styles.ring]} />}
      </Poster>
      <View style={styles.caption}>
        <Text variant="label" centered numberOfLines={2}>
          {title.name}
        </Text>
        <Text variant="caption" color="muted" centered>
          {describeTitle(title)}
        </Text>
      </View>
    </>
  );
});

/** One side of a matchup. A `waiting` one is laid out and loaded unseen, so that a tap only has to uncover it. */
export function Contender({ waiting, ...face }: Props & { waiting: boolean }): ReactNode {
  return (
    <View aria-hidden={waiting} collapsable={false} style={waiting ? styles.waiting : styles.shown}>
      <Face {...face} />
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { alignItems: 'center' },
  waiting: {
    alignItems: 'center',
    position: 'absolute',
    left: 0,
    right: 0,
    ...Platform.select({ web: { visibility: 'hidden' } as ViewStyle, default: { opacity: 0 } }),
  },
  // Room for two lines, so that the buttons below never move between pairs.
  caption: { minHeight: 64, alignSelf: 'stretch', paddingTop: space.sm },
  ring: { borderWidth: 3, borderColor: colors.accent, borderRadius: radius.card },
});

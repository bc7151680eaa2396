import { useNavigation } from '@react-navigation/native';
import { genreLabels, type TitleCard } from '@reelbout/core';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Backdrop } from '../title/Backdrop';
import { describeTitle } from '../title/describe';
import { Text } from '../ui';

/** The room that a slide leaves at its foot for the hero's buttons. */
export const HERO_BUTTONS_HEIGHT = 48;

export function HeroSlide({
  title,
  width,
  height,
}: {
  title: TitleCard;
  width: number;
  height: number;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Title', { titleId: title.id })}
      style={[styles.slide, { width, height }]}
    >
      <Backdrop path={title.backdropPath} size="w1280" shade="deep" />
      <Text variant={title.name.length > 32 ? 'heading' : 'display'} centered numberOfLines={3}>
        {title.name}
      </Text>
      <Text variant="small" color="secondary" centered numberOfLines={1}>
        {[describeTitle(title), ...genreLabels(title.genres).slice(0, 2)].join(' · ')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  slide: {
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: HERO_BUTTONS_HEIGHT + space.lg,
  },
});

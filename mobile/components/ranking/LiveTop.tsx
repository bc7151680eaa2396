import { useNavigation } from '@react-navigation/native';
import { topOfCanon, type Title, type TypeFilter } from '@reelbout/core';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { POSTER_RATIO, space } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useAppSelector } from '../../store/hooks';
import { selectCanon } from '../../store/slices/canon';
import { Poster } from '../title/Poster';
import { Tappable } from '../ui';
import { RankDisc } from './RankDisc';

const PLACES = 5;

const Place = memo(function Place({
  title,
  place,
  width,
}: {
  title: Title;
  place: number;
  width: number;
}): ReactNode {
  const navigation = useNavigation();
  const offset = place * (width + space.sm);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: 320 }) }],
  }));
  return (
    <Animated.View style={[styles.place, slide]}>
      <Tappable
        aria-label={`Number ${place + 1}: ${title.name}`}
        onPress={() => navigation.navigate('Title', { titleId: title.id })}
      >
        <Poster title={title} width={width}>
          <RankDisc rank={place + 1} />
        </Poster>
      </Tappable>
    </Animated.View>
  );
});

const Places = memo(function Places({ titles }: { titles: Title[] }): ReactNode {
  const width = (useColumnWidth() - 2 * space.lg - (PLACES - 1) * space.sm) / PLACES;
  return (
    <View style={{ height: titles.length > 0 ? width / POSTER_RATIO : 0 }}>
      {titles.map((title, place) => (
        <Place key={title.id} title={title} place={place} width={width} />
      ))}
    </View>
  );
});

/** The top of the canon, whose posters slide as votes reorder them. It is drawn after the next pair. */
export const LiveTop = memo(function LiveTop({ filter }: { filter: TypeFilter }): ReactNode {
  const titles = useAppSelector(
    (state) =>
      topOfCanon(selectCanon(state), filter)
        .slice(0, PLACES)
        .map((entry) => entry.title),
    shallowEqual,
  );
  return <Places titles={useDeferredValue(titles)} />;
});

const styles = StyleSheet.create({ place: { position: 'absolute', top: 0, left: 0 } });

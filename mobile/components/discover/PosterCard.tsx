import { useNavigation } from '@react-navigation/native';
import type { Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../constants/theme';
import { RankDisc } from '../ranking/RankDisc';
import { describeTitle } from '../title/describe';
import { Poster } from '../title/Poster';
import { Tappable, Text } from '../ui';
import { RAIL_POSTER_WIDTH } from './sections';

export function PosterCard({
  title,
  width,
  place,
}: {
  title: Title;
  width: number;
  place?: number;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Tappable
      aria-label={[place && `Number ${place}`, title.name, describeTitle(title)].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Title', { titleId: title.id })}
      style={{ width, gap: space.sm }}
    >
      <Poster title={title} width={width}>
        {place !== undefined && <RankDisc rank={place} size={Math.round(width / 4)} />}
      </Poster>
      <View>
        <Text variant="label" numberOfLines={width < RAIL_POSTER_WIDTH ? 2 : 1}>
          {title.name}
        </Text>
        <Text variant="caption" color="muted">
          {describeTitle(title)}
        </Text>
      </View>
    </Tappable>
  );
}

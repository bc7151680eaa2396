import { useNavigation } from '@react-navigation/native';
import type { TrailerCard } from '@reelbout/core';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useTitleStatus } from '../../hooks/title/useTitleStatus';
import { Button, layout } from '../ui';
import { HERO_BUTTONS_HEIGHT } from './HeroSlide';

export function HeroButtons({ title }: { title: TrailerCard }): ReactNode {
  const navigation = useNavigation();
  const { status, toggle } = useTitleStatus(title);
  const wanted = status === 'want';
  const params = { titleId: title.id };
  return (
    <View style={styles.buttons}>
      <View style={layout.fill}>
        {title.trailers.length > 0 ? (
          <Button icon="play" label="Trailer" onPress={() => navigation.navigate('Trailer', params)} />
        ) : (
          <Button
            icon="information-circle"
            label="Details"
            onPress={() => navigation.navigate('Title', params)}
          />
        )}
      </View>
      <BlurView tint="dark" intensity={30} style={styles.glass}>
        {status === 'seen' ? (
          <Button
            variant="glass"
            icon="podium-outline"
            label="Rank now"
            onPress={() => navigation.navigate('RankNow', params)}
          />
        ) : (
          <Button
            variant="glass"
            role="checkbox"
            aria-checked={wanted}
            icon={wanted ? 'bookmark' : 'bookmark-outline'}
            label={wanted ? 'Wanted' : 'Want'}
            onPress={() => toggle('want')}
          />
        )}
      </BlurView>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    width: '100%',
    maxWidth: 350,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.md,
    marginTop: -HERO_BUTTONS_HEIGHT,
    paddingHorizontal: space.lg,
  },
  glass: { flex: 1, overflow: 'hidden', borderRadius: radius.sheet },
});

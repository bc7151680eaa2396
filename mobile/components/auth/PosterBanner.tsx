import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, POSTER_RATIO, radius, space } from '../../constants/theme';
import { useRead } from '../../hooks/useRead';
import { posterUrl } from '../../services/posters';
import { titlesApi } from '../../services/titlesApi';
import { useServices } from '../../store/hooks';
import { Wordmark } from '../ui';

const POSTERS = 10;
const SHARE_OF_SCREEN = 0.38;

/** The wordmark over a blurred wall of trending posters, or over a red wash when they can't load. */
export function PosterBanner(): ReactNode {
  const { serverUrl } = useServices();
  const titles = useRead(titlesApi.endpoints.trendingTitles, undefined).data?.titles ?? [];
  const paths = titles.flatMap(({ posterPath }) => posterPath ?? []).slice(0, POSTERS);
  return (
    <View style={[styles.banner, { height: useWindowDimensions().height * SHARE_OF_SCREEN }]}>
      <View aria-hidden style={styles.wall}>
        {paths.map((path) => (
          <Image key={path} source={posterUrl(serverUrl, path)} alt="" blurRadius={2} style={styles.poster} />
        ))}
      </View>
      <LinearGradient
        colors={[colors.accentWash, colors.scrim, colors.scrim]}
        style={StyleSheet.absoluteFill}
      />
      <Wordmark />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderBottomLeftRadius: 2 * radius.sheet,
    borderBottomRightRadius: 2 * radius.sheet,
    backgroundColor: colors.accentWash,
  },
  wall: {
    position: 'absolute',
    width: '150%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    transform: [{ rotate: '-8deg' }, { scale: 1.1 }],
  },
  poster: { width: '18%', aspectRatio: POSTER_RATIO, borderRadius: radius.poster },
});

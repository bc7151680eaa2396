import type { Title } from '@reelbout/core';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, POSTER_RATIO, radius, space } from '../../constants/theme';
import { posterUrl } from '../../services/posters';
import { useAppSelector, useServices } from '../../store/hooks';
import { selectOffline } from '../../store/slices/connection';
import { Text } from '../ui';

const LARGE_WIDTH = 100;

interface Props {
  title: Pick<Title, 'name' | 'posterPath'>;
  width: number;
  /** Badges and shades, laid over the picture. */
  children?: ReactNode;
}

/** A poster, or the title's name on a grey card when there is none or it fails to load. */
export function Poster({ title, width, children }: Props): ReactNode {
  const { serverUrl } = useServices();
  const offline = useAppSelector(selectOffline);
  const [failure, setFailure] = useState<{ url: string; offline: boolean }>();
  // A picture that failed while offline gets another try once the server is back.
  if (failure && failure.offline !== offline) setFailure(offline ? { ...failure, offline } : undefined);
  const url = title.posterPath && posterUrl(serverUrl, title.posterPath);
  const large = width >= LARGE_WIDTH;
  return (
    <View
      style={[
        styles.card,
        { width, height: width / POSTER_RATIO, borderRadius: large ? radius.card : radius.poster },
      ]}
    >
      {url && url !== failure?.url ? (
        <Image
          source={url}
          // Without it, the last title's poster would stay up until this one had loaded.
          recyclingKey={url}
          alt=""
          aria-hidden
          draggable={false}
          cachePolicy="memory-disk"
          onError={() => setFailure({ url, offline })}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          testID="poster-name"
          aria-hidden
          variant={large ? 'label' : 'caption'}
          color="secondary"
          centered
          numberOfLines={large ? 6 : 4}
          allowFontScaling={large}
          // A matchup's disc reaches into its posters.
          style={large ? { padding: width > 120 ? space.lg : space.sm } : styles.smallName}
        >
          {title.name}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.raised },
  smallName: { padding: 1, fontSize: 9, lineHeight: 12 },
});

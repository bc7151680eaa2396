import type { Title } from '@reelbout/core';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, POSTER_RATIO, radius, space } from '../../constants/theme';
import { posterUrl } from '../../services/posters';
import { useServices } from '../../store/hooks';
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
  const [failedUrl, setFailedUrl] = useState<string>();
  const url = title.posterPath && posterUrl(serverUrl, title.posterPath);
  const large = width >= LARGE_WIDTH;
  return (
    <View
      style={[
        styles.card,
        { width, height: width / POSTER_RATIO, borderRadius: large ? radius.card : radius.poster },
      ]}
    >
      {url && url !== failedUrl ? (
        <Image
          source={url}
          // Without it, the last title's poster would stay up until this one had loaded.
          recyclingKey={url}
          alt=""
          aria-hidden
          draggable={false}
          cachePolicy="memory-disk"
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          testID="poster-name"
          aria-hidden
          variant={large ? 'label' : 'caption'}
          color="secondary"
          centered
          numberOfLines={large ? 6 : 3}
          style={{ padding: large ? space.sm : 2 }}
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
});

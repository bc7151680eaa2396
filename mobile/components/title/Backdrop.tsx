import { imageUrl, type ImageSize } from '@reelbout/core';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useServices } from '../../store/hooks';

const SHADES = {
  soft: { colors: [colors.clear, colors.background], locations: [0.45, 1] },
  deep: { colors: [colors.clear, colors.scrim, colors.background], locations: [0.4, 0.72, 1] },
} as const;

interface Props {
  path: string | null | undefined;
  size?: ImageSize;
  /** `deep` is for text at the foot. */
  shade?: keyof typeof SHADES;
}

/** Fills its parent with a title's wide picture, fading to black at the foot. */
export function Backdrop({ path, size = 'w780', shade = 'soft' }: Props): ReactNode {
  const { serverUrl } = useServices();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ground]}>
      {path && (
        <Image
          source={imageUrl(serverUrl, size, path)}
          alt=""
          draggable={false}
          transition={200}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient {...SHADES[shade]} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: colors.surface } });

import { imageUrl } from '@reelbout/core';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useServices } from '../../store/hooks';

/** Fills its parent with a title's wide picture, fading to black at the foot. */
export function Backdrop({ path }: { path: string | null | undefined }): ReactNode {
  const { serverUrl } = useServices();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ground]}>
      {path && (
        <Image
          source={imageUrl(serverUrl, 'w780', path)}
          alt=""
          draggable={false}
          transition={200}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient
        colors={[colors.clear, colors.background]}
        locations={[0.45, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: colors.surface } });

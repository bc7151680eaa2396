import { imageUrl, type Provider } from '@reelbout/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useServices } from '../../store/hooks';
import { Text } from '../ui';

/** A service's logo, over its initial in case the picture is missing. */
export function ProviderLogo({ provider, size = 32 }: { provider: Provider; size?: number }): ReactNode {
  const { serverUrl } = useServices();
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}>
      <Text variant="caption">{provider.name[0]}</Text>
      {provider.logoPath && (
        <Image
          source={imageUrl(serverUrl, 'w154', provider.logoPath)}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.line },
});

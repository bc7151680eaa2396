import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import tmdbLogo from 'simple-icons/icons/themoviedatabase.svg';
import { colors, radius, space } from '../../constants/theme';
import { layout, Text } from '../ui';

/** TMDB's terms ask for its logo, this very notice, and the credit to JustWatch. */
export function Credits(): ReactNode {
  return (
    <View style={layout.row}>
      <View style={styles.tile}>
        <Image source={tmdbLogo} accessibilityLabel="TMDB" style={styles.logo} />
      </View>
      <Text variant="caption" color="muted" style={layout.fill}>
        Streaming availability from JustWatch. This product uses TMDB and the TMDB APIs but is not endorsed,
        certified, or otherwise approved by TMDB.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: space.xs, borderRadius: radius.poster, backgroundColor: colors.secondary },
  logo: { width: 28, height: 28 },
});

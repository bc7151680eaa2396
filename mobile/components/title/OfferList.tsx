import type { Offers, Provider } from '@reelbout/core';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { usePreferences } from '../../hooks/usePreferences';
import { Button, layout, Text } from '../ui';
import { ProviderLogo } from './ProviderLogo';

function ProviderGroup({ heading, providers }: { heading: string; providers: Provider[] }): ReactNode {
  if (providers.length === 0) return null;
  return (
    <View style={styles.group}>
      <Text variant="label" color="muted">
        {heading}
      </Text>
      <View style={styles.providers}>
        {providers.map((provider) => (
          <View key={provider.id} style={[layout.row, styles.provider]}>
            <ProviderLogo provider={provider} />
            <Text variant="label" style={styles.name}>
              {provider.name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Where a title can be watched in the user's country, their own services first. */
export function OfferList({ offers }: { offers: Offers | null }): ReactNode {
  const { services } = usePreferences();
  if (!offers) return <Text color="secondary">Offers couldn't be loaded for this title.</Text>;
  const { stream, rent, buy, link } = offers;
  if (stream.length + rent.length + buy.length === 0) {
    return <Text color="secondary">Not streaming, for rent or for sale in your country right now.</Text>;
  }
  return (
    <View style={layout.stack}>
      <ProviderGroup
        heading="On your services"
        providers={stream.filter(({ id }) => services.includes(id))}
      />
      <ProviderGroup heading="Stream" providers={stream.filter(({ id }) => !services.includes(id))} />
      <ProviderGroup heading="Rent" providers={rent} />
      <ProviderGroup heading="Buy" providers={buy} />
      {link && (
        <Button
          variant="glass"
          compact
          icon="open-outline"
          label="See all offers"
          onPress={() => openBrowserAsync(link)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  providers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  provider: {
    maxWidth: '100%',
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
});

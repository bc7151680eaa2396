import type { TonightPick } from '@reelbout/core';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { OfferList } from '../title/OfferList';
import { ProviderLogo } from '../title/ProviderLogo';
import { Chip, IconButton, layout, Text } from '../ui';

/** The user's services that stream the pick, or else the other ways to watch it. */
export function TonightOffers({
  pick: { title, providers },
  link,
}: {
  pick: TonightPick;
  link: string | null;
}): ReactNode {
  if (providers.length === 0) {
    const label = title.offers ? 'Not on your services' : "Offers couldn't be loaded";
    return (
      <>
        <View style={styles.notice}>
          <Chip icon="alert-circle" color="gold" fill="raised" label={label} />
        </View>
        {title.offers && <OfferList offers={{ ...title.offers, link }} />}
      </>
    );
  }
  return (
    <View style={[layout.card, styles.card]}>
      <View style={[layout.fill, layout.stack]}>
        {providers.map((provider) => (
          <View key={provider.id} style={styles.provider}>
            <ProviderLogo provider={provider} size={44} />
            <View style={layout.fill}>
              <Text variant="strong">{provider.name}</Text>
              <Text variant="caption" color="green">
                On your services
              </Text>
            </View>
          </View>
        ))}
      </View>
      {link && (
        <IconButton
          icon="open-outline"
          fill="glass"
          label="See all offers"
          onPress={() => openBrowserAsync(link)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', marginTop: -space.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  provider: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});

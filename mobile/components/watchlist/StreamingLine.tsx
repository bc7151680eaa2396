import { providersAmong, type Offers } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { usePreferences } from '../../hooks/usePreferences';
import { ProviderLogo } from '../title/ProviderLogo';
import { Text } from '../ui';

const MAX_LOGOS = 3;

function withoutStreaming({ rent, buy }: Offers): string {
  if (rent.length > 0) return buy.length > 0 ? 'Rent or buy' : 'Rent only';
  return buy.length > 0 ? 'Buy only' : 'Not streaming';
}

/** Who streams a title, in one line: the user's own services if any do, or else the others. */
export function StreamingLine({ offers, credited }: { offers: Offers; credited?: boolean }): ReactNode {
  const { services } = usePreferences();
  const mine = providersAmong({ offers }, services);
  const shown = (mine.length > 0 ? mine : offers.stream).slice(0, MAX_LOGOS);
  return (
    <View style={styles.line}>
      {shown.map((provider) => (
        <ProviderLogo key={provider.id} provider={provider} size={20} />
      ))}
      <Text
        variant="caption"
        color={mine.length > 0 ? 'green' : 'secondary'}
        numberOfLines={1}
        style={styles.names}
      >
        {shown.map(({ name }) => name).join(', ') || withoutStreaming(offers)}
      </Text>
      {credited && (
        <Text variant="caption" color="muted">
          via JustWatch
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  names: { flex: 1 },
});

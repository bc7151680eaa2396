import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ContactRow } from '../../components/settings/ContactRow';
import { COMMUNITY_RULES, Statements, WHAT_IS_STORED } from '../../components/settings/Statements';
import { Credits } from '../../components/title/Credits';
import { layout, RowGroup, Screen, Text, Wordmark } from '../../components/ui';
import { space } from '../../constants/theme';

export function AboutScreen(): ReactNode {
  return (
    <Screen title="About">
      <ScrollView tabIndex={0} contentContainerStyle={layout.page}>
        <View style={styles.brand}>
          <Wordmark />
          <Text variant="small" color="muted">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
        <ContactRow />
        <RowGroup heading="What is stored">
          <View style={layout.card}>
            <Statements items={WHAT_IS_STORED} />
          </View>
        </RowGroup>
        <RowGroup heading="Community rules">
          <View style={layout.card}>
            <Statements items={COMMUNITY_RULES} />
          </View>
        </RowGroup>
        <RowGroup heading="Credits">
          <View style={layout.card}>
            <Text variant="small" color="secondary">
              Titles and posters come from TMDB. The type is Inter and Space Mono, and the icons are Ionicons.
            </Text>
            <Credits />
          </View>
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.xs, paddingVertical: space.lg },
});

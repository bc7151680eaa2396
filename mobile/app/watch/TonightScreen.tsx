import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FilterButton } from '../../components/tonight/FilterButton';
import { NoPick } from '../../components/tonight/NoPick';
import { TonightActions } from '../../components/tonight/TonightActions';
import { TonightHero } from '../../components/tonight/TonightHero';
import { layout, RetryBanner, Screen, Text } from '../../components/ui';
import { ServicesPrompt } from '../../components/watchlist/ServicesPrompt';
import { space } from '../../constants/theme';
import { useTonight } from '../../hooks/watch/useTonight';

export function TonightScreen(): ReactNode {
  const tonight = useTonight();
  const { pick, place, count, watchlist } = tonight;
  return (
    <Screen
      title="Tonight"
      trailing={
        watchlist.titles.length > 0 && (
          <View style={layout.row}>
            {pick && (
              <Text variant="small" color="muted">
                {place} of {count}
              </Text>
            )}
            <FilterButton tonight={tonight} />
          </View>
        )
      }
    >
      <ScrollView key={pick?.title.id} contentContainerStyle={styles.page}>
        {watchlist.titles.length > 0 && (
          <>
            {watchlist.read.failure && <RetryBanner read={watchlist.read} style={styles.banner} />}
            <ServicesPrompt style={styles.banner} />
          </>
        )}
        {pick ? <TonightHero pick={pick} /> : <NoPick tonight={tonight} />}
      </ScrollView>
      {pick && <TonightActions title={pick.title} onAnother={tonight.another} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  banner: { marginHorizontal: space.lg, marginBottom: space.sm },
});

import { useNavigation } from '@react-navigation/native';
import { countOf, providersAmong } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Credits } from '../../components/title/Credits';
import { Button, EmptyState, layout, RetryBanner, Screen, Segmented } from '../../components/ui';
import { EmptyWatchlist } from '../../components/watchlist/EmptyWatchlist';
import { WatchlistRow } from '../../components/watchlist/WatchlistRow';
import { usePreferences } from '../../hooks/usePreferences';
import { useWatchlist } from '../../hooks/watch/useWatchlist';

const FILTERS = [
  { value: false, label: 'Everything' },
  { value: true, label: 'On my services' },
];

export function WatchlistScreen(): ReactNode {
  const navigation = useNavigation();
  const { titles, today, read } = useWatchlist();
  const { services } = usePreferences();
  const [onlyMine, setOnlyMine] = useState(false);
  // A title whose offers are unknown stays, and says so: hiding it would claim that it is elsewhere.
  const shown = onlyMine
    ? titles.filter((title) => (title.offers ? providersAmong(title, services) : services).length > 0)
    : titles;

  if (titles.length === 0) {
    return (
      <Screen title="Watchlist">
        <EmptyWatchlist />
      </Screen>
    );
  }
  return (
    <Screen title="Watchlist" trailing={countOf(shown.length, 'title')}>
      <FlatList
        data={shown}
        keyExtractor={(title) => title.id}
        renderItem={({ item }) => <WatchlistRow title={item} today={today} fetching={read.fetching} />}
        windowSize={7}
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          <View style={layout.stack}>
            {read.failure && <RetryBanner read={read} />}
            <Segmented label="Titles to show" options={FILTERS} value={onlyMine} onChange={setOnlyMine} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="tv-outline"
            heading={services.length > 0 ? 'None on your services' : 'Where do you stream?'}
            message="Choose the services that you have, to see what you can watch at no extra cost."
          >
            <Button variant="plain" label="Choose services" onPress={() => navigation.navigate('Services')} />
          </EmptyState>
        }
        ListFooterComponent={<Credits />}
      />
      <View style={layout.footer}>
        <Button
          icon="moon"
          label="Pick for tonight"
          onPress={() => navigation.navigate('Tonight')}
          style={layout.fill}
        />
      </View>
    </Screen>
  );
}

import { useEffect } from 'react';
import { AppState } from 'react-native';
import { preloadPosters } from '../../services/posters';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { selectOffline } from '../../store/slices/connection';
import { selectOwner } from '../../store/slices/saving';
import { dealDeck, keepDeckDealt, selectCanDeal } from '../../store/watch/dealDeck';
import { refreshFacts, selectWanted } from '../../store/watch/watchlist';
import { usePreferences } from '../usePreferences';

/** Titles are often wanted in a burst, which one call can cover. */
const BURST_MS = 3_000;

/** Keeps the deck, its posters and the watchlist's offers ready for a time without a connection. */
export function useWatchUpkeep(): void {
  const dispatch = useAppDispatch();
  const { serverUrl } = useServices();
  const { country } = usePreferences();
  const ready = useAppSelector((state) => state.onboarding.finished && selectCanDeal(state));
  const owner = useAppSelector(selectOwner);
  const offline = useAppSelector(selectOffline);
  const cards = useAppSelector((state) => state.deck.day?.cards);
  const wantedCount = useAppSelector((state) => selectWanted(state).length);

  useEffect(() => {
    if (!ready) return;
    const stop = dispatch(keepDeckDealt());
    const returns = AppState.addEventListener(
      'change',
      (state) => state === 'active' && dispatch(dealDeck()),
    );
    return () => {
      stop();
      returns.remove();
    };
  }, [dispatch, ready, owner]);

  useEffect(() => {
    if (cards && !offline)
      preloadPosters(
        serverUrl,
        cards.map(({ title }) => title),
      );
  }, [serverUrl, cards, offline]);

  useEffect(() => {
    if (offline) return;
    const timer = setTimeout(() => dispatch(refreshFacts()), BURST_MS);
    return () => clearTimeout(timer);
  }, [dispatch, wantedCount, country, owner, offline]);
}

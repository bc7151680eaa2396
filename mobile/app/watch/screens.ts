import { DismissedScreen } from './DismissedScreen';
import { TonightScreen } from './TonightScreen';
import { WatchlistScreen } from './WatchlistScreen';

export const watchScreens = {
  Dismissed: { screen: DismissedScreen, linking: 'dismissed' },
  Tonight: { screen: TonightScreen, linking: 'tonight' },
  Watchlist: { screen: WatchlistScreen, linking: 'watchlist' },
};

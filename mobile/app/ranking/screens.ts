import { AddTitlesScreen } from '../onboarding/AddTitlesScreen';
import { CanonScreen } from './CanonScreen';
import { RankNowScreen } from './RankNowScreen';

export const rankingScreens = {
  AddTitles: { screen: AddTitlesScreen, linking: 'add-titles' },
  Canon: { screen: CanonScreen, linking: 'canon' },
  RankNow: { screen: RankNowScreen, linking: 'title/:titleId/rank' },
};

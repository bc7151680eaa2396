import { SearchScreen } from './SearchScreen';
import { TitleScreen } from './TitleScreen';

export const titleScreens = {
  Search: { screen: SearchScreen, linking: 'search' },
  Title: { screen: TitleScreen, linking: 'title/:titleId' },
};

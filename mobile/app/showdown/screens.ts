import { ShowdownScreen } from './ShowdownScreen';

export const showdownScreens = {
  Showdown: { screen: ShowdownScreen, linking: 'showdown' },
};

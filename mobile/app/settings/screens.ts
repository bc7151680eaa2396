import { CountryScreen } from './CountryScreen';
import { ServicesScreen } from './ServicesScreen';

export const settingsScreens = {
  Country: { screen: CountryScreen, linking: 'settings/country' },
  Services: { screen: ServicesScreen, linking: 'settings/services' },
};

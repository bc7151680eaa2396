import { AboutScreen } from './AboutScreen';
import { AccountScreen } from './AccountScreen';
import { CountryScreen } from './CountryScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ServicesScreen } from './ServicesScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  Country: { screen: CountryScreen, linking: 'settings/country' },
  Services: { screen: ServicesScreen, linking: 'settings/services' },
  Account: { screen: AccountScreen, linking: 'settings/account' },
  EditProfile: { screen: EditProfileScreen, linking: 'settings/profile' },
  Privacy: { screen: PrivacyScreen, linking: 'settings/privacy' },
  About: { screen: AboutScreen, linking: 'about' },
};

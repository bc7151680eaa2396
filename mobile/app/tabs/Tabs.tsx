import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { WaitingInvite } from '../../components/lists/WaitingInvite';
import { ScreenFocusProvider } from '../../components/navigation/ScreenFocusProvider';
import { Recoverable } from '../../components/shell/Recoverable';
import { Icon, type IconName } from '../../components/ui';
import { colors, fonts } from '../../constants/theme';
import { haptics } from '../../services/haptics';
import { DeckScreen } from './DeckScreen';
import { DiscoverScreen } from './DiscoverScreen';
import { ProfileScreen } from './ProfileScreen';
import { RankScreen } from './RankScreen';
import { ReelsScreen } from './ReelsScreen';

const withIcon = (filled: IconName, outlined: IconName): BottomTabNavigationOptions => ({
  tabBarIcon: ({ focused }) => (
    <Icon size={24} name={focused ? filled : outlined} color={focused ? 'accent' : 'muted'} />
  ),
});

export const Tabs = createBottomTabNavigator({
  screenOptions: {
    headerShown: false,
    tabBarActiveTintColor: colors.text,
    tabBarInactiveTintColor: colors.muted,
    // The bar's height is fixed.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      fontFamily: fonts.medium,
      fontWeight: 'normal',
      fontSize: 12,
      lineHeight: 14,
      overflow: 'visible',
    },
    tabBarIconStyle: { height: 26 },
    // A browser has no home bar to lift the labels off the screen's edge.
    tabBarStyle: Platform.select({ web: { height: 58 } }),
  },
  screenListeners: { tabPress: haptics.select },
  layout: ({ children }) => <WaitingInvite>{children}</WaitingInvite>,
  screenLayout: ({ children }) => (
    <Recoverable>
      <ScreenFocusProvider>{children}</ScreenFocusProvider>
    </Recoverable>
  ),
  screens: {
    Rank: { screen: RankScreen, linking: 'rank', options: withIcon('podium', 'podium-outline') },
    Deck: { screen: DeckScreen, linking: 'deck', options: withIcon('albums', 'albums-outline') },
    Discover: {
      screen: DiscoverScreen,
      linking: 'discover',
      options: withIcon('compass', 'compass-outline'),
    },
    Reels: { screen: ReelsScreen, linking: 'reels', options: withIcon('film', 'film-outline') },
    Profile: { screen: ProfileScreen, linking: 'profile', options: withIcon('person', 'person-outline') },
  },
});

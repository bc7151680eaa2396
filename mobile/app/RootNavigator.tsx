import {
  createStaticNavigation,
  DarkTheme,
  useNavigationContainerRef,
  type ParamListBase,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useMemo, type ReactNode } from 'react';
import { ScreenFocusProvider } from '../components/navigation/ScreenFocusProvider';
import { NotificationUpkeep } from '../components/notifications/NotificationUpkeep';
import { Recoverable } from '../components/shell/Recoverable';
import { GoBack } from '../components/ui/BackButton';
import { colors } from '../constants/theme';
import { useLinksAfterUnlock } from '../hooks/lock/useLinksAfterUnlock';
import { useAppSelector, useServices } from '../store/hooks';
import { authScreens, resumedSetUp } from './auth/screens';
import { discoverScreens } from './discover/screens';
import { historyScreens } from './history/screens';
import { listScreens } from './lists/screens';
import { notificationScreens } from './notifications/screens';
import { WelcomeScreen } from './onboarding/WelcomeScreen';
import { peopleScreens } from './people/screens';
import { pollScreens } from './polls/screens';
import { rankingScreens } from './ranking/screens';
import { settingsScreens } from './settings/screens';
import { showdownScreens } from './showdown/screens';
import { Tabs } from './tabs/Tabs';
import { titleScreens } from './title/screens';
import { watchScreens } from './watch/screens';

const useIsNewcomer = (): boolean => useAppSelector((state) => !state.onboarding.finished);

// Each route group lists its screens and their links in its own screens.ts.
const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <NotificationUpkeep>{children}</NotificationUpkeep>,
  screenLayout: ({ children, navigation }) => (
    <Recoverable onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
      <ScreenFocusProvider>
        <GoBack value={navigation.goBack}>{children}</GoBack>
      </ScreenFocusProvider>
    </Recoverable>
  ),
  screens: {
    Welcome: { screen: WelcomeScreen, if: useIsNewcomer, linking: 'welcome' },
    SetUpProfile: resumedSetUp,
    Tabs,
    ...authScreens,
    ...settingsScreens,
    ...discoverScreens,
    ...historyScreens,
    ...listScreens,
    ...notificationScreens,
    ...peopleScreens,
    ...pollScreens,
    ...rankingScreens,
    ...showdownScreens,
    ...titleScreens,
    ...watchScreens,
  },
});

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

const Navigation = createStaticNavigation(RootStack);

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    border: colors.line,
  },
};

const documentTitle = { formatter: () => 'Reelbout' };

export function RootNavigator({ signingIn }: { signingIn?: boolean }): ReactNode {
  const navigation = useNavigationContainerRef<ParamListBase>();
  const { serverUrl } = useServices();
  const links = useLinksAfterUnlock();
  // A link opens on top of the tabs, so Back works and onboarding is not in the way.
  const linking = useMemo(
    () => ({
      ...links,
      enabled: true,
      prefixes: [createURL('/'), serverUrl],
      config: { initialRouteName: 'Tabs' },
    }),
    [links, serverUrl],
  );
  return (
    <Navigation
      ref={navigation}
      onReady={() => signingIn && navigation.navigate('SignIn')}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { Banner } from '../ui';

/** Asks for the user's streaming services, until some are chosen. */
export function ServicesPrompt({ style }: { style?: ViewStyle }): ReactNode {
  const navigation = useNavigation();
  if (usePreferences().services.length > 0) return null;
  return (
    <Banner
      style={style}
      icon="tv"
      text="Where do you stream?"
      action={{ label: 'Choose services', onPress: () => navigation.navigate('Services') }}
    />
  );
}

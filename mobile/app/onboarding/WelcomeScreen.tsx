import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchButton } from '../../components/navigation/SearchButton';
import { SeenGrid } from '../../components/onboarding/SeenGrid';
import { Button, layout, SafeFrame, Text, Wordmark } from '../../components/ui';
import { HEADER_HEIGHT, space } from '../../constants/theme';
import { useAppDispatch } from '../../store/hooks';
import { onboardingFinished } from '../../store/slices/onboarding';

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (
    <SafeFrame>
      <View style={styles.header}>
        <View style={layout.fill}>
          <Wordmark />
        </View>
        <Button variant="plain" compact label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        <SearchButton />
      </View>
      <SeenGrid onContinue={() => dispatch(onboardingFinished())}>
        <View style={styles.intro}>
          <Text role="heading" aria-level={2} variant="heading">
            What have you seen?
          </Text>
          <Text color="secondary">Tap the ones you know, loved or not. Then they go head to head.</Text>
          <Button
            variant="plain"
            compact
            icon="download-outline"
            label="Import your history"
            onPress={() => navigation.navigate('Import')}
            style={styles.shortcut}
          />
        </View>
      </SeenGrid>
    </SafeFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  intro: { gap: space.xs },
  shortcut: { alignSelf: 'flex-start', marginLeft: -space.sm, marginBottom: -space.sm },
});

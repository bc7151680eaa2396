import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../constants/theme';
import { FormPage, IconButton, layout } from '../ui';
import { PosterBanner } from './PosterBanner';

/** A form on a card that overlaps the poster banner. */
export function SignInCard({ children, onBack }: { children: ReactNode; onBack: () => void }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={layout.fill}>
      <IconButton
        icon="chevron-back"
        label="Back"
        fill="scrim"
        onPress={onBack}
        style={[styles.back, { top }]}
      />
      <FormPage style={{ paddingBottom: bottom }}>
        <PosterBanner />
        <View style={[layout.card, styles.card]}>{children}</View>
      </FormPage>
    </View>
  );
}

const styles = StyleSheet.create({
  back: { position: 'absolute', zIndex: 1, margin: space.sm },
  card: {
    gap: space.lg,
    margin: space.lg,
    marginTop: -2 * space.xxl,
    paddingTop: space.xl,
    borderRadius: radius.sheet,
  },
});

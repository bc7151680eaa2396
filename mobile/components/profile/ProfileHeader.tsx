import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { layout, Text } from '../ui';
import { Avatar, type Pictured } from './Avatar';

export function RingedAvatar({ person }: { person: Pictured | null }): ReactNode {
  return (
    <View style={styles.ring}>
      <Avatar person={person} size={88} />
    </View>
  );
}

interface Props {
  /** Null for a guest. */
  person: (Pictured & { handle?: string | null }) | null;
  /** Counts and buttons, at full width under the name. */
  children?: ReactNode;
}

export function ProfileHeader({ person, children }: Props): ReactNode {
  return (
    <View style={layout.stack}>
      <RingedAvatar person={person} />
      <View>
        <Text role="heading" aria-level={2} variant="heading" centered>
          {person ? person.displayName || 'New member' : 'Guest'}
        </Text>
        {person?.handle && (
          <Text color="muted" centered>
            @{person.handle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    marginTop: space.lg,
    padding: 3,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.round,
    boxShadow: `0 0 24px -2px ${colors.accent}`,
  },
});

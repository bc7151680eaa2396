import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  heading: string;
  message: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
  /** Further, quieter actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, heading, message, action, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} color="accentText" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" centered>
        {heading}
      </Text>
      <Text color="secondary" centered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  disc: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  action: { minWidth: 180, marginTop: space.lg },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, TOUCH_SIZE } from '../../constants/theme';
import { useAlertAnnouncement } from '../../hooks/useAlertAnnouncement';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, text, action, style }: Props): ReactNode {
  useAlertAnnouncement(text);
  return (
    <View role="alert" style={[styles.banner, style]}>
      <Icon name={icon} size={18} color="gold" />
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="plain" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  text: { flex: 1, paddingVertical: space.sm },
});

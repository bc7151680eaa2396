import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Icon, layout, Text } from '../ui';

/** Why a title was picked. */
export function Reason({ text }: { text: string }): ReactNode {
  return (
    <View style={[layout.row, styles.reason]}>
      <Icon name="sparkles" size={16} color="accentText" />
      <Text variant="label" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { maxWidth: '100%', paddingVertical: space.xs },
  text: { flexShrink: 1 },
});

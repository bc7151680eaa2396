import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Button, layout, Text } from '../ui';

const SHORT_LENGTH = 200;

export function Overview({ text }: { text: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const long = text.length > SHORT_LENGTH;
  if (!text) return null;
  return (
    <View style={layout.card}>
      <Text numberOfLines={long && !open ? 3 : undefined}>{text}</Text>
      {long && (
        <Button
          variant="plain"
          compact
          label={open ? 'Less' : 'More'}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-end', marginVertical: -space.md } });

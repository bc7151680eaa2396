import type { Title } from '@reelbout/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useTitleStatus } from '../../hooks/title/useTitleStatus';
import { describeTitle } from '../title/describe';
import { Poster } from '../title/Poster';
import { Icon, Tappable, Text } from '../ui';

export const SeenTile = memo(function SeenTile({ title, width }: { title: Title; width: number }): ReactNode {
  const { status, toggle } = useTitleStatus(title);
  const seen = status === 'seen';
  return (
    <Tappable
      role="checkbox"
      aria-checked={seen}
      aria-label={title.name}
      onPress={() => toggle('seen')}
      style={{ width }}
    >
      <Poster title={title} width={width}>
        {seen && (
          <View style={[StyleSheet.absoluteFill, styles.ring]}>
            <View style={styles.tick}>
              <Icon name="checkmark" size={18} />
            </View>
          </View>
        )}
      </Poster>
      <Text variant="caption" numberOfLines={2} style={styles.name}>
        {title.name}
      </Text>
      <Text variant="caption" color="muted">
        {describeTitle(title)}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  ring: {
    alignItems: 'flex-end',
    padding: space.xs,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.card,
    backgroundColor: colors.accentWash,
  },
  tick: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  name: { marginTop: space.xs },
});

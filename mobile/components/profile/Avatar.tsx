import { mediaUrl } from '@reelbout/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants/theme';
import { useServices } from '../../store/hooks';
import { Icon, Text } from '../ui';

export interface Pictured {
  displayName: string;
  avatarId?: string | null;
}

/** A person's photo, over their initial in case there is none. Whatever holds it speaks their name. */
export function Avatar({ person, size = 44 }: { person: Pictured | null; size?: number }): ReactNode {
  const { serverUrl } = useServices();
  const [initial] = Array.from(person?.displayName ?? '');
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {initial ? (
        <Text
          variant="subheading"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="muted" />
      )}
      {person?.avatarId && (
        <Image
          source={mediaUrl(serverUrl, person.avatarId)}
          recyclingKey={person.avatarId}
          alt=""
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
});

import { StackActions, useNavigation } from '@react-navigation/native';
import type { Person } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Avatar } from '../profile/Avatar';
import { layout, Tappable, Text } from '../ui';

interface Props {
  person: Pick<Person, 'handle' | 'displayName' | 'avatarId'>;
  /** After the handle, such as "Owner". */
  detail?: string;
  /** Beside the row's own button, so it may hold buttons itself. */
  trailing?: ReactNode;
  /** Under the row, at its full width. */
  footer?: ReactNode;
  /** Opens the profile unless given. With null, the row is no button. */
  onPress?: (() => void) | null;
}

export function PersonRow({ person, detail, trailing, footer, onPress }: Props): ReactNode {
  const navigation = useNavigation();
  const { handle, displayName } = person;
  const facts = [`@${handle}`, ...(detail ? [detail] : [])];
  const face = (
    <>
      <Avatar person={person} />
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={1}>
          {facts.join(' · ')}
        </Text>
      </View>
    </>
  );
  return (
    <View style={styles.card}>
      <View style={layout.row}>
        {onPress === null ? (
          <View style={styles.main}>{face}</View>
        ) : (
          <Tappable
            aria-label={[displayName, ...facts].join(', ')}
            onPress={onPress ?? (() => navigation.dispatch(StackActions.push('Person', { handle })))}
            style={styles.main}
          >
            {face}
          </Tappable>
        )}
        {trailing}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md, borderRadius: radius.card, backgroundColor: colors.surface },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});

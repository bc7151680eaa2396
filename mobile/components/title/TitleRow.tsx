import { useNavigation } from '@react-navigation/native';
import type { Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Tappable, Text } from '../ui';
import { describeTitle } from './describe';
import { Poster } from './Poster';

interface Props {
  title: Title;
  /** Spoken in place of the row's text. */
  label?: string;
  /** Before the poster, such as a rank. */
  leading?: ReactNode;
  /** Beside the row's own button, so it may hold buttons itself. */
  trailing?: ReactNode;
  /** Under the name. */
  children?: ReactNode;
  /** Opens the title unless given. */
  onPress?: () => void;
}

export function TitleRow({ title, label, leading, trailing, children, onPress }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Tappable
        aria-label={label}
        onPress={onPress ?? (() => navigation.navigate('Title', { titleId: title.id }))}
        style={styles.main}
      >
        {leading}
        <Poster title={title} width={54} />
        <View style={styles.text}>
          <Text variant="strong" numberOfLines={3}>
            {title.name}
          </Text>
          <Text variant="small" color="secondary">
            {describeTitle(title)}
          </Text>
          {children}
        </View>
      </Tappable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  text: { flex: 1, gap: 2, paddingLeft: space.xs },
});

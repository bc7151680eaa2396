import { useNavigation } from '@react-navigation/native';
import type { ListSummary } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Chip, ChipRow, Icon, layout, Tappable, Text } from '../ui';
import { Covers } from './Covers';
import { describeList } from './describe';

export function ListRow({ list, waiting }: { list: ListSummary; waiting: boolean }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Tappable onPress={() => navigate('List', { id: list.id })} style={[layout.row, layout.card, styles.row]}>
      <Covers titles={list.covers} posterWidth={46} />
      <View style={styles.words}>
        <Text variant="strong">{list.name}</Text>
        <Text variant="small" color="secondary">
          {describeList(list)}
        </Text>
        {waiting && (
          <ChipRow>
            <Chip icon="time-outline" label="Waiting to sync" />
          </ChipRow>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md }, words: { flex: 1, gap: space.xs } });

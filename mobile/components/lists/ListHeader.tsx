import { useNavigation } from '@react-navigation/native';
import type { Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { MyList } from '../../hooks/lists/useSharedList';
import { ActionRow, IconAction, layout, Text } from '../ui';
import { Covers } from './Covers';
import { describeList } from './describe';

interface Props {
  list: MyList;
  leaders: Title[];
  onInvite: () => void;
}

export function ListHeader({ list, leaders, onInvite }: Props): ReactNode {
  const { navigate } = useNavigation();
  const { id, titles, members } = list;
  return (
    <>
      <View style={[layout.row, styles.head]}>
        <Covers titles={leaders} posterWidth={56} />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant={list.name.length > 20 ? 'subheading' : 'heading'}>
            {list.name}
          </Text>
          <Text variant="small" color="secondary">
            {describeList({ ...list, titleCount: titles.length, memberCount: members.length })}
          </Text>
        </View>
      </View>
      <ActionRow>
        <IconAction
          icon="add-circle-outline"
          label="Add titles"
          onPress={() => navigate('ListAdd', { id })}
        />
        <IconAction
          icon="moon-outline"
          label="Tonight"
          aria-label="Tonight, together"
          disabled={titles.length === 0}
          onPress={() => navigate('Together', { id })}
        />
        {list.isOwner && <IconAction icon="person-add-outline" label="Invite" onPress={onInvite} />}
      </ActionRow>
    </>
  );
}

const styles = StyleSheet.create({ head: { gap: space.lg }, words: { flex: 1, gap: space.xs } });

import { useNavigation } from '@react-navigation/native';
import { membersByRank, type Standing } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { MyList } from '../../hooks/lists/useSharedList';
import { useAppDispatch } from '../../store/hooks';
import { addTitles, markSeenInList, removeTitle } from '../../store/lists/edits';
import { showToast } from '../../store/slices/toast';
import { Avatar } from '../profile/Avatar';
import { ActionRow, IconAction, layout, Meter, Sheet, Text } from '../ui';
import { nameOf } from './describe';

interface Props {
  list: MyList;
  standing: Standing;
  onClose: () => void;
}

/** Every member's rank for one title, and what the user can do with it. */
export function StandingSheet({ list, standing, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { navigate } = useNavigation();
  const { title, slot, voters } = standing;
  const size = list.titles.length;
  const unseen = list.me.unseenIds.includes(title.id);

  const openTitle = (): void => {
    onClose();
    navigate('Title', { titleId: title.id });
  };
  const remove = (): void => {
    onClose();
    void dispatch(removeTitle(list, title));
    const action = { label: 'Put back', onPress: () => dispatch(addTitles(list, [title])) };
    dispatch(showToast({ text: `${title.name} left the list. Its votes are kept.`, action }));
  };

  return (
    <Sheet
      heading={title.name}
      message={
        standing.rank
          ? `#${standing.rank} of ${size}, ranked by ${voters} of ${list.members.length}.`
          : 'Nobody has voted on it yet.'
      }
      onClose={onClose}
    >
      <ActionRow>
        <IconAction icon="information-circle-outline" label="Details" onPress={openTitle} />
        <IconAction
          icon={unseen ? 'eye-outline' : 'eye-off-outline'}
          label={unseen ? "I've seen it" : "Haven't seen it"}
          onPress={() => dispatch(markSeenInList(list, title, unseen))}
        />
        {list.removableIds.includes(title.id) && (
          <IconAction icon="trash-outline" label="Remove" onPress={remove} />
        )}
      </ActionRow>
      <View role="list" style={layout.stack}>
        {membersByRank(list.members, slot).map(({ member, rank }) => (
          <View key={member.uid} role="listitem" style={styles.member}>
            <Avatar person={member.person} size={32} />
            <View style={styles.bar}>
              <View style={layout.row}>
                <Text variant="label" numberOfLines={1} style={layout.fill}>
                  {nameOf(member, list)}
                </Text>
                <Text variant={rank ? 'figure' : 'small'} color={rank ? 'text' : 'muted'}>
                  {rank ? `#${rank}` : member.unseenIds.includes(title.id) ? 'Not seen' : 'No vote yet'}
                </Text>
              </View>
              {rank !== null && (
                <Meter
                  label="Place in their ranking"
                  share={(size + 1 - rank) / size}
                  color={rank === 1 ? 'gold' : 'accentText'}
                />
              )}
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  member: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  bar: { flex: 1, gap: space.xs },
});

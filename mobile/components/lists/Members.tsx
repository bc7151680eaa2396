import type { ListMember } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { MyList } from '../../hooks/lists/useSharedList';
import { useAppDispatch } from '../../store/hooks';
import { removeMember } from '../../store/lists/edits';
import { PersonRow } from '../people/PersonRow';
import { Avatar } from '../profile/Avatar';
import { Button, ConfirmSheet, IconButton, layout, Text } from '../ui';
import { nameOf } from './describe';

export function Members({ list, onInvite }: { list: MyList; onInvite: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const [removing, setRemoving] = useState<ListMember>();

  const renderMember = (member: ListMember): ReactNode => {
    const { uid, person, scores } = member;
    const name = nameOf(member, list);
    const detail =
      uid === list.ownerUid ? 'Owner' : `${scores.filter((score) => score !== null).length} ranked`;
    const removeButton = list.isOwner && member !== list.me && (
      <IconButton
        icon="person-remove-outline"
        color="secondary"
        label={`Remove ${name}`}
        onPress={() => setRemoving(member)}
      />
    );
    if (person) return <PersonRow key={uid} person={person} detail={detail} trailing={removeButton} />;
    return (
      <View key={uid} style={[layout.row, layout.card, styles.hidden]}>
        <Avatar person={null} />
        <View style={layout.fill}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        </View>
        {removeButton}
      </View>
    );
  };

  const remove = ({ uid }: ListMember): void => {
    setRemoving(undefined);
    void dispatch(removeMember(list, uid));
  };

  return (
    <View style={styles.members}>
      {list.members.map(renderMember)}
      {list.isOwner && (
        <Button variant="plain" icon="person-add-outline" label="Invite friends" onPress={onInvite} />
      )}
      {removing && (
        <ConfirmSheet
          heading={`Remove ${nameOf(removing, list)}?`}
          message="Their votes in this list are deleted, and the current invite won't let them back in."
          confirm={{ label: 'Remove', onPress: () => remove(removing) }}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ members: { gap: space.sm }, hidden: { padding: space.md } });

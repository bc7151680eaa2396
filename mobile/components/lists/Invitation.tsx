import { MAX_LIST_MEMBERS } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useJoin } from '../../hooks/lists/useJoin';
import { useAppSelector } from '../../store/hooks';
import { selectNeedsProfile } from '../../store/membership';
import { Bone, Button, EmptyState, ReadPlaceholder, Skeleton, Text } from '../ui';
import { Covers } from './Covers';
import { describeList } from './describe';

export function Invitation({ code }: { code: string }): ReactNode {
  const { read, isMember, signInToJoin } = useJoin(code);
  const needsProfile = useAppSelector(selectNeedsProfile);
  const { data: invite, failure } = read;

  if (failure?.code === 'dead_invite')
    return (
      <EmptyState
        icon="unlink-outline"
        heading="This invite no longer works"
        message="Ask the list's owner for a new link."
      />
    );
  if (invite && (isMember ? failure?.code === 'list_full' : invite.memberCount >= MAX_LIST_MEMBERS)) {
    const message = `${invite.name} already has ${MAX_LIST_MEMBERS} members. This link works again once someone leaves.`;
    return (
      <EmptyState
        icon="people-outline"
        heading="This list is full"
        message={message}
        action={isMember ? undefined : { label: 'Already in it? Sign in', onPress: signInToJoin }}
      />
    );
  }
  if (!invite || failure) {
    return (
      <ReadPlaceholder read={read}>
        <Skeleton style={styles.invitation}>
          <Bone width={130} height={195} />
          <Bone width={220} height={34} />
        </Skeleton>
      </ReadPlaceholder>
    );
  }
  return (
    <>
      <View style={styles.invitation}>
        <Covers titles={invite.covers} posterWidth={130} />
        <Text variant="strong" color="accentText" centered style={styles.from}>
          {invite.ownerName ? `${invite.ownerName} invites you to rank` : "You're invited to rank"}
        </Text>
        <Text role="heading" aria-level={2} variant="display" centered style={styles.name}>
          {invite.name}
        </Text>
        <Text color="secondary" centered>
          {describeList(invite)}
        </Text>
      </View>
      <Text variant="small" color="muted" centered>
        Members see your name and how you rank its titles.
      </Text>
      <Button
        label={isMember ? 'Joining' : `${needsProfile ? 'Set up your profile' : 'Sign in'} to join`}
        busy={isMember}
        onPress={signInToJoin}
      />
    </>
  );
}

const styles = StyleSheet.create({
  invitation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  from: { marginTop: space.lg },
  name: { alignSelf: 'stretch' },
});

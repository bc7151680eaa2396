import type { Profile } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useTie } from '../../hooks/people/useTie';
import { ProfileHeader } from '../profile/ProfileHeader';
import { Bone, Chip, layout, Skeleton, Text } from '../ui';
import { FollowButton } from './FollowButton';
import { FollowFigures } from './FollowFigures';
import { RequestButtons } from './RequestButtons';

export function PersonHeader({ person }: { person: Profile }): ReactNode {
  const { followOfMe } = useTie(person);
  return (
    <ProfileHeader person={person}>
      {followOfMe === 'active' && (
        <View style={styles.centred}>
          <Chip label="Follows you" color="secondary" />
        </View>
      )}
      {person.counts && <FollowFigures handle={person.handle} counts={person.counts} />}
      <FollowButton person={person} />
      {followOfMe === 'pending' && (
        <View style={layout.card}>
          <Text variant="label" centered>
            {person.displayName} wants to follow you
          </Text>
          <RequestButtons person={person} />
        </View>
      )}
    </ProfileHeader>
  );
}

export function PersonSkeleton(): ReactNode {
  return (
    <Skeleton style={layout.page}>
      <Bone width={100} height={100} marginTop={space.lg} borderRadius={radius.round} alignSelf="center" />
      <Bone width={160} height={44} alignSelf="center" />
      <Bone height={68} />
      <Bone height={48} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ centred: { alignSelf: 'center' } });

import type { ListedPerson } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { useRequireMember } from '../../hooks/auth/useRequireMember';
import { usePersonActions } from '../../hooks/people/usePersonActions';
import { useTie } from '../../hooks/people/useTie';
import { useAppSelector } from '../../store/hooks';
import { selectOffline } from '../../store/slices/connection';
import { selectUser } from '../../store/slices/session';
import { Button, ConfirmSheet } from '../ui';

const LABELS = { pending: 'Requested', active: 'Following' };

export function FollowButton({ person, compact }: { person: ListedPerson; compact?: boolean }): ReactNode {
  const { follow, followOfMe, waiting } = useTie(person);
  const actions = usePersonActions(person);
  const requireMember = useRequireMember();
  const offline = useAppSelector(selectOffline);
  const isMe = useAppSelector(selectUser)?.uid === person.uid;
  const [asking, setAsking] = useState(false);
  if (isMe) return null;

  const invitation = followOfMe === 'active' ? 'Follow back' : 'Follow';
  const label = follow ? LABELS[follow] : invitation;
  const unfollow = (): void => {
    setAsking(false);
    actions.unfollow();
  };
  const toggle = (): void => {
    if (!follow) requireMember(`Sign in to follow ${person.displayName}.`, actions.follow);
    else if (follow === 'active' && person.private) setAsking(true);
    else unfollow();
  };
  return (
    <>
      <Button
        variant={follow ? 'glass' : 'primary'}
        compact={compact}
        icon={waiting && offline ? 'time-outline' : undefined}
        label={label}
        aria-label={compact ? `${label} ${person.displayName}` : label}
        accessibilityHint={follow ? 'Stops following, or cancels your request' : undefined}
        onPress={toggle}
      />
      {asking && (
        <ConfirmSheet
          heading={`Unfollow ${person.displayName}?`}
          message="This profile is private, so you would have to ask again to see its canon."
          confirm={{ label: 'Unfollow', onPress: unfollow }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

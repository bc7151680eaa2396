import { NOTIFICATION_KINDS } from '@reelbout/core';
import type { ReactNode } from 'react';
import { useToggles } from '../../hooks/notifications/useToggles';
import { useAppSelector } from '../../store/hooks';
import { selectPushPermission } from '../../store/slices/push';
import { ReadPlaceholder, RetryBanner, RowGroup, SkeletonRows, SwitchRow, Text } from '../ui';
import { KINDS } from './describe';
import { PushDenied, PushInvitation } from './PushPermission';

export function Toggles(): ReactNode {
  const { read, toggles, change } = useToggles();
  const alerts = useAppSelector(selectPushPermission) === 'granted';
  if (!toggles) {
    return (
      <ReadPlaceholder read={read}>
        <SkeletonRows count={NOTIFICATION_KINDS.length} height={66} />
      </ReadPlaceholder>
    );
  }
  return (
    <>
      <RetryBanner read={read} />
      <PushInvitation />
      <PushDenied />
      <RowGroup heading="Tell me about">
        {NOTIFICATION_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            {...KINDS[kind]}
            value={toggles[kind]}
            onChange={(enabled) => change(kind, enabled)}
          />
        ))}
      </RowGroup>
      <Text variant="small" color="muted">
        These arrive in your inbox, behind the bell{alerts && ', and as alerts on this device'}. Your choices
        hold wherever you sign in.
      </Text>
    </>
  );
}

import { notificationEndpoints, type NotificationKind, type NotificationToggles } from '@reelbout/core';
import { changeToggle, notificationsApi } from '../../services/notificationsApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPending } from '../../store/slices/outbox';
import { registerForPush, selectPushPermission } from '../../store/slices/push';
import { useRead, type Read } from '../useRead';

export function useToggles(): {
  read: Read<object>;
  toggles: NotificationToggles | undefined;
  change: (kind: NotificationKind, enabled: boolean) => void;
} {
  const dispatch = useAppDispatch();
  const read = useRead(notificationsApi.endpoints.notificationToggles, undefined);
  const queued = useAppSelector((state) => selectPending(state, notificationEndpoints.setToggle));
  const permission = useAppSelector(selectPushPermission);
  return {
    read,
    toggles:
      read.data &&
      queued.reduce((toggles, { kind, enabled }) => ({ ...toggles, [kind]: enabled }), read.data),
    change(kind, enabled) {
      dispatch(changeToggle({ kind, enabled }));
      if (enabled && permission === 'unasked') void dispatch(registerForPush({ ask: true }));
    },
  };
}

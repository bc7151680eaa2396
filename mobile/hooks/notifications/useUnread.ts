import { notificationEndpoints } from '@reelbout/core';
import { notificationsApi } from '../../services/notificationsApi';
import { useAppSelector } from '../../store/hooks';
import { selectPending } from '../../store/slices/outbox';
import { useRead } from '../useRead';

/** Whether a write that is still in the queue marks an item as read. */
export function useIsQueuedAsRead(): (id: number) => boolean {
  const singly = useAppSelector((state) => selectPending(state, notificationEndpoints.markRead));
  const together = useAppSelector((state) => selectPending(state, notificationEndpoints.markAllRead));
  return (id) => singly.some((mark) => mark.id === id) || together.some((mark) => mark.throughId >= id);
}

/** Newest first. For members only. */
export function useUnreadIds(): number[] {
  const { data } = useRead(notificationsApi.endpoints.unreadItems, undefined);
  const isQueuedAsRead = useIsQueuedAsRead();
  return data?.ids.filter((id) => !isQueuedAsRead(id)) ?? [];
}

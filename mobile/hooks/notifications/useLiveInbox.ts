import { EVERY_INBOX, inboxChannel } from '@reelbout/core';
import { refreshInbox } from '../../services/notificationsApi';
import { useAppDispatch } from '../../store/hooks';
import { useLive } from '../useLive';

export function useLiveInbox(uid: string | null): void {
  const dispatch = useAppDispatch();
  const refresh = (): void => dispatch(refreshInbox());
  useLive(inboxChannel, uid && EVERY_INBOX, { onMessage: refresh });
  // Feeds are joined in order, so one refetch covers both.
  useLive(inboxChannel, uid, { onMessage: refresh, onRejoin: refresh });
}

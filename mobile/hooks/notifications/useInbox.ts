import { useLinkTo } from '@react-navigation/native';
import { describeNews, type InboxItem } from '@reelbout/core';
import { markItemRead, markReadThrough, notificationsApi } from '../../services/notificationsApi';
import { useAppDispatch } from '../../store/hooks';
import { usePagedRead, type PagedRead } from '../usePagedRead';
import { useIsQueuedAsRead, useUnreadIds } from './useUnread';

interface Inbox extends PagedRead<object> {
  items: InboxItem[] | undefined;
  unreadCount: number;
  open: (item: InboxItem) => void;
  markAllRead: () => void;
}

export function useInbox(): Inbox {
  const dispatch = useAppDispatch();
  const linkTo = useLinkTo();
  const { read, loadMore } = usePagedRead(notificationsApi.endpoints.inboxPages, undefined);
  const isQueuedAsRead = useIsQueuedAsRead();
  const unreadIds = useUnreadIds();
  return {
    read,
    loadMore,
    items: read.data?.pages
      .flatMap((page) => page.items)
      .map((item) => (isQueuedAsRead(item.id) ? { ...item, read: true } : item)),
    unreadCount: unreadIds.length,
    open(item) {
      if (!item.read) dispatch(markItemRead(item.id));
      linkTo(describeNews(item).path);
    },
    markAllRead: () => dispatch(markReadThrough(unreadIds[0])),
  };
}

import { notificationEndpoints, requestFor, type AnswerOf, type InputOf } from '@reelbout/core';
import { enqueue } from '../store/sync/enqueue';
import type { AppThunk } from '../store/types';
import { api } from './api';

const { inbox, unread, toggles, markRead, markAllRead, setToggle } = notificationEndpoints;
const INBOX = 'Inbox';
const TOGGLES = 'NotificationToggles';

export const notificationsApi = api.enhanceEndpoints({ addTagTypes: [INBOX, TOGGLES] }).injectEndpoints({
  endpoints: (build) => ({
    inboxPages: build.infiniteQuery<AnswerOf<typeof inbox>, void, { cursor?: number }>({
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({ cursor }) => (cursor === null ? null : { cursor }),
      },
      query: ({ pageParam }) => requestFor(inbox, pageParam),
      providesTags: [INBOX],
    }),
    unreadItems: build.query<AnswerOf<typeof unread>, void>({
      query: () => requestFor(unread, {}),
      providesTags: [INBOX],
    }),
    notificationToggles: build.query<AnswerOf<typeof toggles>, void>({
      query: () => requestFor(toggles, {}),
      providesTags: [TOGGLES],
    }),
  }),
});

export function refreshInbox(): AppThunk {
  return (dispatch) => void dispatch(notificationsApi.util.invalidateTags([INBOX]));
}

export function markItemRead(id: number): AppThunk {
  return enqueue(markRead, { id }, { label: 'Marking a notification as read', invalidates: [INBOX] });
}

export function markReadThrough(throughId: number): AppThunk {
  return enqueue(
    markAllRead,
    { throughId },
    { label: 'Marking notifications as read', invalidates: [INBOX] },
  );
}

export function changeToggle(change: InputOf<typeof setToggle>): AppThunk {
  return enqueue(setToggle, change, { label: 'A notification setting', invalidates: [TOGGLES] });
}

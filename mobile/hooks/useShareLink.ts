import { useCallback } from 'react';
import { shareLink } from '../services/shareLink';
import { useAppDispatch, useServices } from '../store/hooks';
import { showToast } from '../store/slices/toast';

/** Shares an address on our server, such as `/u/ada`, or copies it where the browser cannot share. */
export function useShareLink(): (path: string, title: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const { serverUrl } = useServices();
  return useCallback(
    async (path, title) => {
      const url = serverUrl + path;
      try {
        if ((await shareLink(url, title)) === 'copied')
          dispatch(showToast({ text: 'Link copied', tone: 'success' }));
      } catch {
        dispatch(showToast({ text: `Couldn't share. The link is ${url}`, tone: 'error' }));
      }
    },
    [dispatch, serverUrl],
  );
}

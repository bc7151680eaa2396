import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useAppStore } from '../../store/hooks';
import { selectLock } from '../../store/slices/lock';
import type { AppStore } from '../../store/store';

type LinkSource = Pick<LinkingOptions<ParamListBase>, 'getInitialURL' | 'subscribe'>;

function linksAfterUnlock(store: AppStore): LinkSource {
  // One that came before the first unlock, when there was no navigator to hear of it.
  const early = selectLock(store.getState()).lastLink;
  let handled = early;
  return {
    // The navigator's own would drop a link that takes over 150 ms to read.
    getInitialURL: () => early?.url ?? Linking.getInitialURL(),
    subscribe: (open) =>
      store.subscribe(() => {
        const { locked, lastLink } = selectLock(store.getState());
        if (locked || !lastLink || lastLink === handled) return;
        handled = lastLink;
        open(lastLink.url);
      }),
  };
}

/** Linking options under which a link that arrives while the app is locked waits for the unlock. */
export function useLinksAfterUnlock(): LinkSource {
  const store = useAppStore();
  return useState(() => linksAfterUnlock(store))[0];
}

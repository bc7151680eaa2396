import { useLinkTo } from '@react-navigation/native';
import type { PushMessage } from '@reelbout/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { markItemRead, refreshInbox } from '../../services/notificationsApi';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { selectLocked } from '../../store/slices/lock';

/** Opens the subject of a tapped push, once the app is unlocked, if it was meant for this member. */
export function usePushTaps(uid: string | null): void {
  const dispatch = useAppDispatch();
  const linkTo = useLinkTo();
  const { push } = useServices();
  const locked = useAppSelector(selectLocked);
  const [tapped, setTapped] = useState<PushMessage>();
  const opened = useRef<PushMessage>(undefined);

  useEffect(
    () =>
      push?.onReceive((message, event) =>
        event === 'tapped' ? setTapped(message) : dispatch(refreshInbox()),
      ),
    [dispatch, push],
  );

  const open = useEffectEvent((message: PushMessage) => {
    opened.current = message;
    if (message.uid !== uid) return;
    if (message.itemId) dispatch(markItemRead(message.itemId));
    try {
      linkTo(message.path);
    } catch {
      // A newer server may link to a screen that this build lacks. The app is open, at least.
    }
  });
  useEffect(() => {
    if (tapped && !locked && tapped !== opened.current) open(tapped);
  }, [tapped, locked]);
}

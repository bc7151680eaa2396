import type { PushMessage } from '@reelbout/core';

/** `unasked` means that the system would still show its prompt. */
export type PushPermission = 'granted' | 'denied' | 'unasked';

export type PushListener = (message: PushMessage, event: 'arrived' | 'tapped') => void;

/** The device's end of a push network. The app has none of its own: an entry point may hand one in. */
export interface PushService {
  /** Gives this device's token, if it has permission. The system's prompt shows only with `ask`. */
  register(options: { ask: boolean }): Promise<{ permission: PushPermission; token?: string }>;
  /** Also reports, once, the tap that launched the app. Gives the way to stop listening. */
  onReceive(listener: PushListener): () => void;
  /** On while a member is signed in. Turning it off also clears the pushes on show. */
  setEnabled(enabled: boolean): Promise<void>;
}

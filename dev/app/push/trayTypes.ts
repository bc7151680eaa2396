import type { PushMessage } from '@reelbout/core';
import type { PushPermission } from '@reelbout/mobile/services/pushService';

/** The system's own notifications. */
export interface Tray {
  permission(): Promise<PushPermission>;
  ask(): Promise<void>;
  show(message: PushMessage): Promise<void>;
  /** Gives the way to stop listening. */
  onTap(listener: (message: PushMessage) => void): () => void;
  clear(): Promise<void>;
}

import type { PushAddress, PushMessage } from '@reelbout/core';

export interface Push extends PushAddress {
  message: PushMessage;
}

/** Carries pushes to devices. The server has none of its own: an entry point may hand one in. */
export interface PushSender {
  /**
   * Each push is handed over at most once, so any retry is the sender's. `signal` aborts when the
   * server stops waiting. Tokens given back as dead are forgotten.
   */
  send(pushes: Push[], signal: AbortSignal): Promise<{ deadTokens: string[] }>;
}

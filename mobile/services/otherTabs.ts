export interface OtherTabHandlers {
  /** Another tab wrote this key. */
  onWrite: (key: string | null) => void;
  /** The user is back in this tab. */
  onReturn: () => void;
}

/** A phone runs one copy of the app, so there is nothing to watch. */
export function watchOtherTabs(_handlers: OtherTabHandlers): () => void {
  return () => {};
}

import { createContext, use, type ReactNode } from 'react';
import { IconButton } from './IconButton';

/** What Back does. It is handed down, since a poll link is shown before there is a navigator. */
export const GoBack = createContext<(() => void) | undefined>(undefined);

export function BackButton(): ReactNode {
  const goBack = use(GoBack);
  return <IconButton icon="chevron-back" label="Back" onPress={() => goBack?.()} />;
}

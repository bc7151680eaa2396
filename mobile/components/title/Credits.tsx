import type { ReactNode } from 'react';
import { Text } from '../ui';

/** TMDB's terms fix the wording of its notice, and require the credit to JustWatch. */
export function Credits(): ReactNode {
  return (
    <Text variant="caption" color="muted">
      Streaming availability from JustWatch. This product uses TMDB and the TMDB APIs but is not endorsed,
      certified, or otherwise approved by TMDB.
    </Text>
  );
}

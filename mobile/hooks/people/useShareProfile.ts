import { profilePath } from '@reelbout/core';
import { useShareLink } from '../useShareLink';

export function useShareProfile(): (handle: string) => void {
  const shareLink = useShareLink();
  return (handle) => void shareLink(profilePath(handle), `@${handle} on Reelbout`);
}

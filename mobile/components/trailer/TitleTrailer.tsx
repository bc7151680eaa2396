import type { TitleDetails } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { useIsInView } from '../../hooks/useIsInView';
import { TrailerFrame } from './TrailerFrame';

/** The trailer at the top of a page. Leaving the page stops it, and coming back does not start it. */
export function TitleTrailer({
  details,
  autoplay = false,
}: {
  details: TitleDetails;
  autoplay?: boolean;
}): ReactNode {
  const inView = useIsInView();
  const [hasLeft, setHasLeft] = useState(false);
  if (!inView && !hasLeft) setHasLeft(true);
  if (!details.backdropPath && details.trailers.length === 0) return null;
  return <TrailerFrame key={String(inView)} title={details} autoplay={autoplay && !hasLeft} />;
}

import {
  newerCounts,
  showdownChannel,
  withLiveCounts,
  type RoundCounts,
  type Showdown,
} from '@reelbout/core';
import { useState } from 'react';
import { useIsInView } from '../useIsInView';
import { useLive } from '../useLive';

/** The counts stay out of the store, where each message would be saved to the device. */
export function useLiveCounts(showdown: Showdown, readAgain: () => void): Showdown {
  const [heard, setHeard] = useState<RoundCounts[]>([]);
  const watching = useIsInView() && showdown.state === 'open';
  useLive(showdownChannel, watching ? showdown.id : null, {
    onMessage: ({ counts }) => setHeard((held) => newerCounts(held, counts)),
    onRejoin: readAgain,
  });
  return withLiveCounts(showdown, heard);
}

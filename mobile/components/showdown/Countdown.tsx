import type { ReactNode } from 'react';
import { useSecondsUntil } from '../../hooks/showdown/useSecondsUntil';
import { Text } from '../ui';
import { clockFace } from './describe';

/** `endsAt` is by the device's clock. */
export function Countdown({ endsAt }: { endsAt: number }): ReactNode {
  const face = useSecondsUntil(endsAt, (seconds) => seconds > 0 && clockFace(seconds));
  return (
    <Text role="timer" variant="small" color="secondary">
      {face && <Text variant="figure">{face}</Text>}
      {face ? ' left' : 'Voting closed'}
    </Text>
  );
}

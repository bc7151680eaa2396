import type { Title, VoteResult } from '@reelbout/core';
import type { ReactNode } from 'react';
import { useSingleTap } from '../../hooks/ranking/useSingleTap';
import { haptics } from '../../services/haptics';
import { useAppDispatch } from '../../store/hooks';
import { castVote } from '../../store/slices/votes';
import { Button, Sheet } from '../ui';
import { Matchup } from './Matchup';

export function RematchSheet({
  left,
  right,
  onClose,
}: {
  left: Title;
  right: Title;
  onClose: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { once } = useSingleTap();
  const vote = (result: VoteResult): void =>
    once(() => {
      haptics.tap();
      onClose();
      dispatch(castVote({ leftId: left.id, rightId: right.id, reason: 'A rematch' }, result));
    });
  return (
    <Sheet heading="Rematch" message="Tap the better one. This counts as one more vote." onClose={onClose}>
      <Matchup left={left} right={right} onPick={vote} />
      <Button variant="glass" label="Draw" onPress={() => vote('draw')} />
    </Sheet>
  );
}

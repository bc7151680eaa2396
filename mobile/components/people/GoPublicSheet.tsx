import { countOf } from '@reelbout/core';
import type { ReactNode } from 'react';
import { useMyCounts } from '../../hooks/people/useMyCounts';
import { ConfirmSheet } from '../ui';

function effectOn(requests: number | undefined): string {
  if (requests === undefined) return 'This approves any waiting requests.';
  return requests > 0 ? `This approves ${countOf(requests, 'waiting request')}.` : 'No requests are waiting.';
}

export function GoPublicSheet({
  onConfirm,
  onClose,
}: {
  onConfirm: () => void;
  onClose: () => void;
}): ReactNode {
  const requests = useMyCounts()?.requests;
  return (
    <ConfirmSheet
      heading="Make your profile public?"
      message={`Anyone will be able to see your canon and follow you. ${effectOn(requests)}`}
      confirm={{ label: 'Go public', onPress: onConfirm }}
      onClose={onClose}
    />
  );
}

import { countOf } from '@reelbout/core';
import type { ReactNode } from 'react';
import type { StatusQuestion } from '../../hooks/history/useFilePicker';
import { Button, Sheet } from '../ui';

export function StatusSheet({ fileName, count, answer, dismiss }: StatusQuestion): ReactNode {
  return (
    <Sheet
      heading="Have you seen these?"
      message={`${fileName} lists ${countOf(count, 'title')}, and doesn't say.`}
      onClose={dismiss}
    >
      <Button variant="glass" icon="eye-outline" label="I've seen them" onPress={() => answer('seen')} />
      <Button
        variant="glass"
        icon="bookmark-outline"
        label="I want to watch them"
        onPress={() => answer('want')}
      />
    </Sheet>
  );
}

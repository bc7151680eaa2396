import { MAX_LIST_NAME_LENGTH } from '@reelbout/core';
import type { ReactNode } from 'react';
import type { NameDraft } from '../../hooks/lists/useListName';
import { TextField } from '../ui';

export function NameField({ draft }: { draft: NameDraft }): ReactNode {
  return (
    <TextField
      label="List name"
      placeholder="Friday film club"
      value={draft.text}
      error={draft.error}
      maxLength={MAX_LIST_NAME_LENGTH}
      autoFocus
      enterKeyHint="done"
      onChangeText={draft.change}
      onSubmitEditing={draft.submit}
    />
  );
}

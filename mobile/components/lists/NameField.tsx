import { MAX_LIST_NAME_LENGTH } from '@reelbout/core';
import type { ReactNode } from 'react';
import type { NameDraft } from '../../hooks/lists/useListName';
import { useModalAutoFocus } from '../../hooks/useModalAutoFocus';
import { TextField } from '../ui';

export function NameField({ draft }: { draft: NameDraft }): ReactNode {
  const autoFocusProps = useModalAutoFocus();
  return (
    <TextField
      label="List name"
      placeholder="Friday film club"
      value={draft.text}
      error={draft.error}
      maxLength={MAX_LIST_NAME_LENGTH}
      {...autoFocusProps}
      enterKeyHint="done"
      onChangeText={draft.change}
      onSubmitEditing={draft.submit}
    />
  );
}

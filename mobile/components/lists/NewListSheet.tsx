import { useNavigation } from '@react-navigation/native';
import type { ListKind } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useListName } from '../../hooks/lists/useListName';
import { useAppDispatch } from '../../store/hooks';
import { createList } from '../../store/lists/edits';
import { Button, Segmented, Sheet } from '../ui';
import { NameField } from './NameField';

const KINDS = [
  { value: 'film', label: 'Films' },
  { value: 'tv', label: 'TV' },
  { value: 'both', label: 'Both' },
] as const;

/** It stays mounted while closed, so that what was typed is there when it opens again. */
export function NewListSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { navigate } = useNavigation();
  const [id, setId] = useState(() => uuid());
  const [kind, setKind] = useState<ListKind>('both');
  const openList = (): void => {
    onClose();
    setId(uuid());
    navigate('List', { id });
  };
  const draft = useListName('', (name) => dispatch(createList({ id, name, kind })), openList);
  if (!open) return null;
  return (
    <Sheet heading="New list" onClose={onClose}>
      <Segmented<ListKind> label="What it holds" options={KINDS} value={kind} onChange={setKind} />
      <NameField draft={draft} />
      <Button label="Create list" busy={draft.busy} onPress={draft.submit} />
    </Sheet>
  );
}

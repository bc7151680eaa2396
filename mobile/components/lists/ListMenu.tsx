import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useListName } from '../../hooks/lists/useListName';
import type { MyList } from '../../hooks/lists/useSharedList';
import { useAppDispatch } from '../../store/hooks';
import { deleteList, leaveList, renameList } from '../../store/lists/edits';
import { Button, IconButton, Sheet } from '../ui';
import { NameField } from './NameField';

type Step = 'menu' | 'rename' | 'leave' | 'delete';

/** Its steps share one Sheet, because iOS cannot open a modal while another is closing. */
export function ListMenu({ list }: { list: MyList }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [step, setStep] = useState<Step>();
  const close = (): void => setStep(undefined);
  const draft = useListName(list.name, (name) => dispatch(renameList(list, name)), close);

  const confirmation = (label: string, part: typeof leaveList): ReactNode => {
    const confirm = (): void => {
      close();
      navigation.goBack();
      void dispatch(part(list));
    };
    return (
      <>
        <Button label={label} onPress={confirm} />
        <Button variant="glass" label="Cancel" onPress={close} />
      </>
    );
  };

  const sheets = {
    menu: {
      heading: list.name,
      children: (
        <>
          {list.isOwner && (
            <Button variant="glass" icon="pencil" label="Rename" onPress={() => setStep('rename')} />
          )}
          {list.members.length > 1 && (
            <Button variant="glass" icon="exit-outline" label="Leave list" onPress={() => setStep('leave')} />
          )}
          {list.isOwner && (
            <Button
              variant="outline"
              icon="trash-outline"
              label="Delete list"
              onPress={() => setStep('delete')}
            />
          )}
        </>
      ),
    },
    rename: {
      heading: 'Rename list',
      children: (
        <>
          <NameField draft={draft} />
          <Button label="Save" busy={draft.busy} onPress={draft.submit} />
        </>
      ),
    },
    leave: {
      heading: `Leave ${list.name}?`,
      message: list.isOwner
        ? 'Your votes in it are deleted, and its longest-standing member becomes the owner.'
        : "Your votes in it are deleted. You'll need an invite to come back.",
      children: confirmation('Leave', leaveList),
    },
    delete: {
      heading: `Delete ${list.name}?`,
      message: "The list and all its votes are deleted for every member. This can't be undone.",
      children: confirmation('Delete', deleteList),
    },
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="List options" onPress={() => setStep('menu')} />
      {step && <Sheet {...sheets[step]} onClose={close} />}
    </>
  );
}

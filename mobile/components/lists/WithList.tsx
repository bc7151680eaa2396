import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedList, type MyList } from '../../hooks/lists/useSharedList';
import type { Read } from '../../hooks/useRead';
import { MembersOnly } from '../auth/MembersOnly';
import { layout, ReadPlaceholder, Screen, SkeletonRows } from '../ui';

interface Props {
  id: string;
  children: (list: MyList, read: Read<object>) => ReactNode;
}

/** Draws one of a list's screens once the list is there, and until then says why it is not. */
export function WithList({ id, children }: Props): ReactNode {
  const read = useSharedList(id);
  if (read.data) return children(read.data, read);
  return (
    <Screen title="Shared list">
      <View style={layout.page}>
        <MembersOnly reason="Sign in to open this list.">
          <ReadPlaceholder read={read}>
            <SkeletonRows count={5} />
          </ReadPlaceholder>
        </MembersOnly>
      </View>
    </Screen>
  );
}

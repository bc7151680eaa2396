import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OpponentPicker } from '../../components/polls/OpponentPicker';
import { layout, ReadPlaceholder, Screen, SkeletonRows } from '../../components/ui';
import { useCreatePoll } from '../../hooks/polls/useCreatePoll';
import { useTitleDetails } from '../../hooks/title/useTitleDetails';

export function NewPollScreen({ route }: StaticScreenProps<{ titleId: string }>): ReactNode {
  const { title, read } = useTitleDetails(route.params.titleId);
  const createPoll = useCreatePoll('replace');
  return (
    <Screen searching title="Pick an opponent">
      {title ? (
        <OpponentPicker title={title} onPick={(opponent) => createPoll(title, opponent)} />
      ) : (
        <View style={layout.page}>
          <ReadPlaceholder read={read}>
            <SkeletonRows />
          </ReadPlaceholder>
        </View>
      )}
    </Screen>
  );
}

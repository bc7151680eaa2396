import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Invitation } from '../../components/lists/Invitation';
import { layout, Screen } from '../../components/ui';

export function JoinScreen({ route: { params } }: StaticScreenProps<{ code: string }>): ReactNode {
  return (
    <Screen title="Invite">
      <ScrollView contentContainerStyle={layout.page}>
        <Invitation key={params.code} code={params.code} />
      </ScrollView>
    </Screen>
  );
}

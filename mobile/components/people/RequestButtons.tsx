import type { Person } from '@reelbout/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePersonActions } from '../../hooks/people/usePersonActions';
import { Button, layout } from '../ui';

export function RequestButtons({ person }: { person: Person }): ReactNode {
  const { approve, deny } = usePersonActions(person);
  const name = person.displayName;
  return (
    <View style={layout.row}>
      <Button compact label="Approve" aria-label={`Approve ${name}`} onPress={approve} style={layout.fill} />
      <Button
        variant="glass"
        compact
        label="Deny"
        aria-label={`Deny ${name}`}
        onPress={deny}
        style={layout.fill}
      />
    </View>
  );
}

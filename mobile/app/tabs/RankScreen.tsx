import { useNavigation } from '@react-navigation/native';
import type { TypeFilter } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TabPage } from '../../components/navigation/TabPage';
import { LiveTop } from '../../components/ranking/LiveTop';
import { MixedBouts } from '../../components/ranking/MixedBouts';
import { TypeSwitch } from '../../components/title/TypeSwitch';
import { Button, IconButton, layout } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectOwner } from '../../store/slices/saving';

export function RankScreen(): ReactNode {
  const navigation = useNavigation();
  const owner = useAppSelector(selectOwner);
  const [filter, setFilter] = useState<TypeFilter>('all');
  return (
    <TabPage
      actions={
        <IconButton
          icon="add-circle-outline"
          label="Add titles"
          onPress={() => navigation.navigate('AddTitles')}
        />
      }
      contentContainerStyle={layout.stack}
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <TypeSwitch value={filter} onChange={setFilter} />
        </View>
        <Button
          variant="glass"
          compact
          icon="trophy"
          label="My Canon"
          onPress={() => navigation.navigate('Canon')}
        />
      </View>
      <MixedBouts key={owner} filter={filter} />
      <LiveTop filter={filter} />
    </TabPage>
  );
}

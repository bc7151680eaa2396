import { useNavigation } from '@react-navigation/native';
import type { TypeFilter } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TabPage } from '../../components/navigation/TabPage';
import { LiveTop } from '../../components/ranking/LiveTop';
import { MixedBouts } from '../../components/ranking/MixedBouts';
import { TopTenBouts } from '../../components/ranking/TopTenBouts';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { TypeSwitch } from '../../components/title/TypeSwitch';
import { Button, IconButton, layout } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectCanon } from '../../store/slices/canon';
import { selectOwner } from '../../store/slices/saving';

export function RankScreen(): ReactNode {
  const navigation = useNavigation();
  const owner = useAppSelector(selectOwner);
  const [filter, setFilter] = useState<TypeFilter>('all');
  const [settling, setSettling] = useState(false);
  const canSettle = useAppSelector((state) => selectCanon(state).entries.length > 2);
  return (
    <TabPage
      actions={
        <>
          <SyncBadge />
          <IconButton
            icon="add-circle-outline"
            label="Add titles"
            onPress={() => navigation.navigate('AddTitles')}
          />
        </>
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
      {settling ? (
        <TopTenBouts key={owner} filter={filter} onStop={() => setSettling(false)} />
      ) : (
        <MixedBouts key={owner} filter={filter} />
      )}
      <LiveTop filter={filter} />
      {!settling && canSettle && (
        <Button
          variant="glass"
          compact
          icon="ribbon-outline"
          label="Settle my top ten"
          onPress={() => setSettling(true)}
        />
      )}
    </TabPage>
  );
}

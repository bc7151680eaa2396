import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TabPage } from '../../components/navigation/TabPage';
import { MyFollowFigures } from '../../components/people/FollowFigures';
import { MyPeople } from '../../components/people/MyPeople';
import { Figures } from '../../components/profile/Figures';
import { MyHeader } from '../../components/profile/MyHeader';
import { TopOfCanon } from '../../components/profile/TopOfCanon';
import { SyncStatus } from '../../components/sync/SyncStatus';
import { IconButton, Row, RowGroup } from '../../components/ui';
import { useMyFigures } from '../../hooks/profile/useMyFigures';

export function ProfileScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { seen, votes, wanted, top } = useMyFigures();
  return (
    <TabPage
      title="Profile"
      actions={<IconButton icon="settings-outline" label="Settings" onPress={() => navigate('Settings')} />}
    >
      <MyHeader>
        <Figures
          figures={[
            { label: 'Seen', count: seen, onPress: () => navigate('Canon') },
            {
              label: 'Votes',
              singular: 'Vote',
              count: votes,
              onPress: () => navigate('Tabs', { screen: 'Rank' }),
            },
            { label: 'To watch', count: wanted, onPress: () => navigate('Watchlist') },
          ]}
        />
        <MyFollowFigures />
      </MyHeader>
      <SyncStatus />
      {top.length > 0 && <TopOfCanon titles={top} />}
      <MyPeople />
      <RowGroup heading="My titles">
        <Row icon="trophy-outline" label="My Canon" onPress={() => navigate('Canon')} />
        <Row icon="bookmark-outline" label="Watchlist" onPress={() => navigate('Watchlist')} />
        <Row icon="moon-outline" label="Tonight" onPress={() => navigate('Tonight')} />
        <Row icon="list-outline" label="Shared lists" onPress={() => navigate('Lists')} />
        <Row icon="stats-chart-outline" label="My polls" onPress={() => navigate('MyPolls')} />
      </RowGroup>
    </TabPage>
  );
}

import { useNavigation } from '@react-navigation/native';
import { countOf } from '@reelbout/core';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon, layout, Row, RowGroup, Screen, Text } from '../../components/ui';
import { useExports } from '../../hooks/history/useExports';
import { useAppSelector } from '../../store/hooks';
import { selectSeenTitles } from '../../store/slices/marks';

export function ExportScreen(): ReactNode {
  const navigation = useNavigation();
  const { busy, exportBackup, exportCanon, exportForLetterboxd } = useExports();
  const seen = useAppSelector(selectSeenTitles);
  const films = seen.filter((title) => title.type === 'film').length;
  const shareIcon = <Icon name="share-outline" size={20} color="accentText" />;
  return (
    <Screen title="Export">
      <ScrollView contentContainerStyle={layout.page}>
        <RowGroup heading="Keep it safe">
          <Row
            icon="archive-outline"
            label="Full backup"
            detail="Your titles, votes, watchlist and services"
            trailing={shareIcon}
            disabled={busy}
            onPress={exportBackup}
          />
        </RowGroup>
        <RowGroup heading="Take it elsewhere">
          <Row
            icon="grid-outline"
            label="Canon as a spreadsheet"
            detail={`${countOf(seen.length, 'title')} with ranks and scores`}
            trailing={shareIcon}
            disabled={busy || seen.length === 0}
            onPress={exportCanon}
          />
          <Row
            icon="film-outline"
            label="Films for Letterboxd"
            detail={`${countOf(films, 'film')}, ready to import there`}
            trailing={shareIcon}
            disabled={busy || films === 0}
            onPress={exportForLetterboxd}
          />
        </RowGroup>
        <RowGroup heading="Show it off">
          <Row
            icon="image-outline"
            label="Top-ten picture"
            detail="Your best on one card"
            onPress={() => navigation.navigate('TopTenPicture')}
          />
        </RowGroup>
        <Text variant="small" color="muted">
          To restore a backup, choose it in Import. That works on any device, offline and without an account.
        </Text>
      </ScrollView>
    </Screen>
  );
}

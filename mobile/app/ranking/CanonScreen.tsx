import { useNavigation } from '@react-navigation/native';
import { CANON_SIZE, countOf, matchesType, topOfCanon, type TypeFilter } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CanonList } from '../../components/ranking/CanonList';
import { NeedTitles } from '../../components/ranking/NeedTitles';
import { TypeSwitch } from '../../components/title/TypeSwitch';
import { IconButton, layout, Screen, Text } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectCanon } from '../../store/slices/canon';

export function CanonScreen(): ReactNode {
  const navigation = useNavigation();
  const canon = useAppSelector(selectCanon);
  const [filter, setFilter] = useState<TypeFilter>('all');
  const total = canon.entries.filter((entry) => matchesType(entry.title, filter)).length;
  return (
    <Screen
      title="My Canon"
      trailing={
        total > CANON_SIZE ? `Top ${CANON_SIZE} of ${countOf(total, 'title')}` : countOf(total, 'title')
      }
    >
      <CanonList
        entries={topOfCanon(canon, filter)}
        ListHeaderComponent={
          <View style={layout.row}>
            <View style={layout.fill}>
              <TypeSwitch value={filter} onChange={setFilter} />
            </View>
            <IconButton
              icon="share-outline"
              fill="glass"
              label="Share my top ten"
              onPress={() => navigation.navigate('TopTenPicture')}
            />
          </View>
        }
        ListEmptyComponent={<NeedTitles filter={filter} />}
        ListFooterComponent={
          total > 0 ? (
            <Text variant="caption" color="muted" centered>
              The bar shows confidence. It fills as a title meets more opponents.
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}

import { topOfCanon, type TypeFilter } from '@reelbout/core';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { TopTenCard } from '../../components/history/TopTenCard';
import { NeedTitles } from '../../components/ranking/NeedTitles';
import { TypeSwitch } from '../../components/title/TypeSwitch';
import { Button, layout, Screen } from '../../components/ui';
import { space } from '../../constants/theme';
import { useSharing } from '../../hooks/history/useSharing';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { sharePicture } from '../../services/pictures';
import { useAppSelector } from '../../store/hooks';
import { selectCanon } from '../../store/slices/canon';

export function TopTenPictureScreen(): ReactNode {
  const [filter, setFilter] = useState<TypeFilter>('all');
  const entries = topOfCanon(useAppSelector(selectCanon), filter).slice(0, 10);
  const width = useColumnWidth() - 2 * space.lg;
  const card = useRef<View>(null);
  const { busy, share } = useSharing();
  return (
    <Screen title="Top-ten picture">
      <ScrollView contentContainerStyle={layout.page}>
        <TypeSwitch value={filter} onChange={setFilter} />
        {entries.length > 0 ? (
          <TopTenCard ref={card} entries={entries} filter={filter} width={width} />
        ) : (
          <NeedTitles filter={filter} />
        )}
      </ScrollView>
      {entries.length > 0 && (
        <View style={layout.footer}>
          <Button
            icon="share-outline"
            label="Share picture"
            busy={busy}
            onPress={() => share(() => sharePicture(card.current!, 'reelbout-top-ten'))}
            style={layout.fill}
          />
        </View>
      )}
    </Screen>
  );
}

import { countOf, genreLabels, type Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useAppSelector } from '../../store/hooks';
import { selectEntry } from '../../store/slices/canon';
import { TierBadge } from '../ranking/TierBadge';
import { Chip, ChipRow, layout, Text } from '../ui';
import { describeTitle } from './describe';
import { Poster } from './Poster';

/** The poster beside the name, the facts, and the user's rank. */
export function TitleHeading({ title }: { title: Title }): ReactNode {
  const entry = useAppSelector((state) => selectEntry(state, title.id));
  const narrow = useColumnWidth() < 360;
  return (
    <View style={styles.heading}>
      <Poster title={title} width={narrow ? 100 : 120} />
      <View style={styles.facts}>
        <Text
          role="heading"
          aria-level={2}
          variant={narrow || title.name.length > 24 ? 'heading' : 'display'}
        >
          {title.name}
        </Text>
        <Text variant="small" color="secondary">
          {describeTitle(title)}
        </Text>
        <ChipRow>
          {genreLabels(title.genres)
            .slice(0, 3)
            .map((genre) => (
              <Chip key={genre} label={genre} />
            ))}
        </ChipRow>
        {entry && entry.votes > 0 && (
          <View style={layout.row}>
            {entry.tier && <TierBadge tier={entry.tier} />}
            <View style={layout.fill}>
              <Text variant="label">#{entry.rank} in your canon</Text>
              <Text variant="caption" color="muted">
                Score {Math.round(entry.displayScore)} · {countOf(entry.votes, 'vote')}
              </Text>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: space.lg },
  facts: { flex: 1, justifyContent: 'center', gap: space.sm },
});

import { countOf, type ShownEntry } from '@reelbout/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, tierColors } from '../../constants/theme';
import { TitleRow } from '../title/TitleRow';
import { layout, Meter, Text } from '../ui';

export const CanonRow = memo(function CanonRow({ entry }: { entry: ShownEntry }): ReactNode {
  const { title, rank, votes, draws, confidence, tier } = entry;
  const score = Math.round(entry.displayScore);
  const record = [countOf(votes, 'vote'), ...(draws > 0 ? [countOf(draws, 'draw')] : [])];
  const spoken = [
    `${rank}. ${title.name}`,
    title.year,
    `score ${score}`,
    ...record,
    `${Math.round(confidence * 100)}% confidence`,
    tier && `tier ${tier}`,
  ];
  return (
    <TitleRow
      title={title}
      label={spoken.filter(Boolean).join(', ')}
      leading={
        <Text variant="figure" color={rank === 1 ? 'gold' : 'text'} centered style={styles.rank}>
          {rank}
        </Text>
      }
      trailing={
        <View aria-hidden style={styles.standing}>
          <Text variant="figure">{score}</Text>
          {tier && (
            <Text variant="caption" color={tierColors[tier]}>
              Tier {tier}
            </Text>
          )}
        </View>
      }
    >
      <View style={[layout.row, styles.evidence]}>
        <View style={styles.meter}>
          <Meter label="Confidence" share={confidence} color={confidence === 1 ? 'green' : 'accentText'} />
        </View>
        <Text variant="caption" color="muted">
          {record.join(' · ')}
        </Text>
      </View>
    </TitleRow>
  );
});

const styles = StyleSheet.create({
  rank: { minWidth: 30 },
  standing: { alignItems: 'flex-end', paddingRight: space.xs },
  evidence: { flexWrap: 'wrap', rowGap: space.xs, marginTop: 2 },
  meter: { width: 48 },
});

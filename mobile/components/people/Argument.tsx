import type { CommonTitle } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useCreatePoll } from '../../hooks/polls/useCreatePoll';
import { Matchup, type Side } from '../ranking/Matchup';
import { Button, Chip, layout, SectionHeading, Text } from '../ui';

export function Argument({ mine, theirs }: { mine: CommonTitle; theirs: CommonTitle }): ReactNode {
  const createPoll = useCreatePoll();
  const renderRanks = (side: Side): ReactNode => {
    const isMine = side === 'left';
    const { myRank, theirRank } = isMine ? mine : theirs;
    return (
      <View style={styles.ranks}>
        <Chip label={isMine ? 'Your pick' : 'Their pick'} fill={isMine ? 'accent' : 'line'} />
        <Text variant="caption" color="secondary" centered>
          You #{myRank} · Them #{theirRank}
        </Text>
      </View>
    );
  };
  return (
    <View style={layout.stack}>
      <SectionHeading title="Your biggest argument" />
      <Matchup left={mine.title} right={theirs.title} renderFoot={renderRanks} />
      <Button
        variant="glass"
        compact
        icon="stats-chart-outline"
        label="Settle it with a poll"
        onPress={() => createPoll(mine.title, theirs.title)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ ranks: { alignItems: 'center', gap: space.xs, paddingTop: space.sm } });

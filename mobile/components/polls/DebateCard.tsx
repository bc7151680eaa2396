import { useNavigation } from '@react-navigation/native';
import { pollName, pollQuestion, type Poll } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Matchup } from '../ranking/Matchup';
import { layout, Tappable, Text } from '../ui';
import { useStanding } from './standing';

export const DEBATE_CARD_WIDTH = 260;

export function DebateCard({ debate }: { debate: Poll }): ReactNode {
  const navigation = useNavigation();
  const [left, right] = debate.titles;
  const standing = useStanding(debate);
  return (
    <Tappable
      aria-label={[pollQuestion(debate), `${pollName(debate)}.`, standing].join(' ').trim()}
      onPress={() => navigation.navigate('Poll', { pollId: debate.id })}
      style={[layout.card, styles.card]}
    >
      <Matchup left={left} right={right} picked={debate.myVote} width={DEBATE_CARD_WIDTH - 2 * space.md} />
      <Text variant="strong" centered numberOfLines={3}>
        {pollQuestion(debate)}
      </Text>
      <Text variant={standing ? 'small' : 'label'} color={standing ? 'secondary' : 'accentText'} centered>
        {standing ?? 'Cast your vote'}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { width: DEBATE_CARD_WIDTH, flexGrow: 1, gap: space.xs, padding: space.md },
});

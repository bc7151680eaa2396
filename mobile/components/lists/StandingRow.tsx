import { membersByRank, type Standing } from '@reelbout/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { MyList } from '../../hooks/lists/useSharedList';
import { Avatar } from '../profile/Avatar';
import { TitleRow } from '../title/TitleRow';
import { Chip, layout, Text } from '../ui';
import { nameOf } from './describe';

const MAX_RANKS_SHOWN = 5;

interface Props {
  list: MyList;
  standing: Standing;
  onOpen: (titleId: string) => void;
}

export const StandingRow = memo(function StandingRow({ list, standing, onOpen }: Props): ReactNode {
  const { title, rank, score, voters, disputed } = standing;
  // In a crowd, the two extremes and the user stand for the rest.
  const shown = membersByRank(list.members, standing.slot)
    .slice(0, voters)
    .filter(
      ({ member }, place) =>
        voters <= MAX_RANKS_SHOWN || place === 0 || place === voters - 1 || member === list.me,
    );
  const turnout = voters > 0 ? `${voters} of ${list.members.length}` : 'No votes yet';
  const spoken = [
    rank ? `${rank}. ${title.name}` : title.name,
    score === null ? turnout : `score ${Math.round(score)}, ${turnout} voted`,
    disputed && 'disagreement',
    ...shown.map((vote) => `${nameOf(vote.member, list)} #${vote.rank}`),
  ];
  return (
    <TitleRow
      title={title}
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(title.id)}
      leading={
        <Text
          variant="figure"
          color={rank === 1 ? 'gold' : rank ? 'text' : 'muted'}
          centered
          style={styles.rank}
        >
          {rank ?? '–'}
        </Text>
      }
    >
      <View style={[layout.row, styles.line]}>
        {score !== null && <Text variant="smallFigure">{Math.round(score)}</Text>}
        <Text variant="caption" color="muted">
          {turnout}
        </Text>
        {disputed && <Chip icon="flame" label="Disagreement" color="accentText" fill="accentWash" />}
      </View>
      <View style={[layout.row, styles.line]}>
        {shown.map((vote) => (
          <View key={vote.member.uid} style={styles.vote}>
            <Avatar person={vote.member.person} size={20} />
            <Text variant="smallFigure" color={vote.member === list.me ? 'text' : 'secondary'}>
              {vote.rank}
            </Text>
          </View>
        ))}
        {voters > shown.length && (
          <Text variant="caption" color="muted">
            +{voters - shown.length} more
          </Text>
        )}
      </View>
    </TitleRow>
  );
});

const styles = StyleSheet.create({
  rank: { minWidth: 30 },
  line: { flexWrap: 'wrap', rowGap: space.xs, marginTop: 2 },
  vote: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

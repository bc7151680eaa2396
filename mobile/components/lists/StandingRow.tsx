import { membersByRank, ranksFrom, type Standing } from '@reelbout/core';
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

/** Among many voters, the extremes and the user's own rank stand for the rest. */
function describeCrowd({ slot, best, worst }: Standing, { me }: MyList): string {
  const range = best === worst ? `All #${best}` : `#${best} to #${worst}`;
  const mine = ranksFrom(me.scores)[slot];
  return mine ? `${range} · You #${mine}` : range;
}

export const StandingRow = memo(function StandingRow({ list, standing, onOpen }: Props): ReactNode {
  const { title, rank, score, voters, disputed } = standing;
  const crowd = voters > MAX_RANKS_SHOWN && describeCrowd(standing, list);
  const shown = crowd ? [] : membersByRank(list.members, standing.slot).slice(0, voters);
  const turnout = voters > 0 ? `${voters} of ${list.members.length}` : 'No votes yet';
  const spoken = [
    rank ? `${rank}. ${title.name}` : title.name,
    score === null ? turnout : `score ${Math.round(score)}, ${turnout} voted`,
    disputed && 'disagreement',
    crowd,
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
              #{vote.rank}
            </Text>
          </View>
        ))}
        {crowd && (
          <Text variant="caption" color="secondary">
            {crowd}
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

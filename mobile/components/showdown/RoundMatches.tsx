import type { Showdown } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useMyPicks } from '../../hooks/showdown/useMyPicks';
import { useSecondsUntil } from '../../hooks/showdown/useSecondsUntil';
import { useShowdownVote } from '../../hooks/showdown/useShowdownVote';
import { entrantOf } from './describe';
import { OpenMatch } from './OpenMatch';

export function RoundMatches({ showdown, endsAt }: { showdown: Showdown; endsAt: number }): ReactNode {
  const findPick = useMyPicks(showdown);
  const vote = useShowdownVote(showdown);
  const closed = useSecondsUntil(endsAt, (seconds) => seconds === 0);
  const { round, matches } = showdown;
  return (
    <View style={styles.matches}>
      {matches.map((match, index) => {
        const titles = {
          left: entrantOf(showdown, match, 'left').title,
          right: entrantOf(showdown, match, 'right').title,
        };
        return (
          <OpenMatch
            key={match.a + match.b}
            name={matches.length > 1 ? `Match ${index + 1} of ${matches.length}` : 'The final'}
            match={match}
            titles={titles}
            pick={findPick(round, index)}
            onVote={closed ? undefined : (side) => vote(index, side, titles[side])}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ matches: { gap: space.xl } });

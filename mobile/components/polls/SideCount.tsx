import { countOf, type PollResult, type PollSide } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Meter, Text } from '../ui';

interface Props {
  result: PollResult;
  side: PollSide;
  name: string;
  mine?: boolean;
}

export function SideCount({ result, side, name, mine }: Props): ReactNode {
  const { votes, percent } = result[side];
  const behind = result.leader !== null && result.leader !== side;
  return (
    <View testID={`count-${side}`} style={styles.count}>
      <Text variant="display" color={behind ? 'muted' : 'text'} centered>
        {percent}%
      </Text>
      <Meter
        label={`Share of votes for ${name}`}
        share={percent / 100}
        color={behind ? 'muted' : 'accent'}
        height={8}
      />
      <Text variant="small" color="secondary" centered>
        {countOf(votes, 'vote')}
        {mine && (
          <Text variant="label" color="accentText">
            {' · Your\u00a0pick'}
          </Text>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ count: { gap: space.xs } });

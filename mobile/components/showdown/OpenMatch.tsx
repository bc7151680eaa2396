import { pollResult, type ShowdownMatch, type Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH_SIZE } from '../../constants/theme';
import type { MyPick } from '../../hooks/showdown/useMyPicks';
import { SideCount } from '../polls/SideCount';
import { Matchup, type Side } from '../ranking/Matchup';
import { Button, Icon, layout, LiveText, Text } from '../ui';
import { SIDES } from './describe';

interface Props {
  name: string;
  match: ShowdownMatch;
  titles: Record<Side, Title>;
  pick: MyPick | undefined;
  /** Left out once the round's time is up. */
  onVote?: (side: Side) => void;
}

export function OpenMatch({ name, match, titles, pick, onVote }: Props): ReactNode {
  const result = pollResult({ votesLeft: match.votesA, votesRight: match.votesB })!;
  return (
    <View role="group" aria-label={name} style={layout.stack}>
      <View style={layout.row}>
        <View style={styles.rule} />
        <Text variant="caption" color="muted">
          {name}
        </Text>
        <View style={styles.rule} />
      </View>
      <Matchup
        {...titles}
        picked={pick?.side}
        onPick={onVote}
        renderFoot={(side) => <SideCount result={result} side={side} name={titles[side].name} />}
      />
      {pick ? (
        <View style={[layout.row, styles.receipt]}>
          <Icon
            name={pick.pending ? 'time-outline' : 'checkmark-circle'}
            size={18}
            color={pick.pending ? 'gold' : 'green'}
          />
          <LiveText variant="label" numberOfLines={1} style={styles.words}>
            {`${pick.pending ? 'Waiting to send' : 'Your pick'}: ${titles[pick.side].name}`}
          </LiveText>
        </View>
      ) : (
        <View style={styles.buttons}>
          {SIDES.map((side) => (
            <Button
              key={side}
              compact
              label="Vote"
              aria-label={`Vote for ${titles[side].name}`}
              disabled={!onVote}
              onPress={() => onVote?.(side)}
              style={layout.fill}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
  buttons: { flexDirection: 'row', gap: space.md },
  // As tall as the buttons, so that the matches below stay where they are.
  receipt: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  words: { flexShrink: 1 },
});

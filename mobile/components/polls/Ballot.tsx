import { pollQuestion, pollResult, type Poll, type PollSide } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useAppSelector } from '../../store/hooks';
import { selectOffline } from '../../store/slices/connection';
import { selectSignedIn } from '../../store/slices/session';
import { Matchup } from '../ranking/Matchup';
import { Button, LiveText, Text } from '../ui';
import { SideCount } from './SideCount';
import { describeStanding } from './standing';

interface Props {
  poll: Poll;
  picked: PollSide | undefined;
  onVote: (side: PollSide) => void;
}

function useHint({ debate }: Poll, voted: boolean): string {
  const offline = useAppSelector(selectOffline);
  const signedIn = useAppSelector(selectSignedIn);
  if (voted) return offline ? "Your vote is saved, and counts once you're online." : 'Counting your vote…';
  if (signedIn) return 'Vote to see the result.';
  return debate ? 'Sign in and vote to see the result.' : 'Vote to see the result. No account needed.';
}

/** The question and the two posters, with a vote button or a count under each. */
export function Ballot({ poll, picked, onVote }: Props): ReactNode {
  const hint = useHint(poll, Boolean(picked));
  const titles = { left: poll.titles[0], right: poll.titles[1] };
  const result = pollResult(poll);

  const renderFoot = (side: PollSide): ReactNode =>
    result ? (
      <SideCount result={result} side={side} name={titles[side].name} mine={picked === side} />
    ) : (
      <Button
        label={picked === side ? 'Your pick' : 'Vote'}
        aria-label={picked === side ? 'Your pick' : `Vote for ${titles[side].name}`}
        variant={picked ? 'glass' : 'primary'}
        icon={picked === side ? 'time-outline' : undefined}
        disabled={Boolean(picked)}
        onPress={() => onVote(side)}
      />
    );

  return (
    <View style={styles.ballot}>
      <View style={styles.question}>
        <Text role="heading" aria-level={2} variant={poll.question ? 'heading' : 'display'} centered>
          {pollQuestion(poll)}
        </Text>
        <LiveText variant="small" color="secondary" centered>
          {describeStanding(poll) ?? hint}
        </LiveText>
      </View>
      <Matchup
        {...titles}
        picked={picked}
        onPick={result || picked ? undefined : onVote}
        renderFoot={renderFoot}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ballot: { flexGrow: 1, justifyContent: 'center', gap: space.lg, userSelect: 'none' },
  question: { gap: space.xs },
});

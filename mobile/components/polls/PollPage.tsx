import { pollName, pollPath, type Poll } from '@reelbout/core';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { POSTER_RATIO } from '../../constants/theme';
import type { Polling } from '../../hooks/polls/usePoll';
import { useShareLink } from '../../hooks/useShareLink';
import { useAppSelector } from '../../store/hooks';
import { Bone, Button, layout, ReadPlaceholder, RetryBanner, Screen, Skeleton, Text } from '../ui';
import { Ballot } from './Ballot';

function headingOf(poll: Poll | undefined): string {
  if (!poll?.debate) return 'Poll';
  return poll.open ? 'Debate' : 'Closed debate';
}

export function PollPage({
  poll,
  read,
  unsent,
  picked,
  vote,
  onRankOwn,
}: Polling & { onRankOwn: () => void }): ReactNode {
  const share = useShareLink();
  const isNewcomer = useAppSelector((state) => !state.onboarding.finished);
  return (
    <Screen title={headingOf(poll)} trailing={isNewcomer ? 'Reelbout' : undefined}>
      <ScrollView tabIndex={0} contentContainerStyle={layout.page}>
        {poll ? (
          <>
            {/* That the server does not know an unsent poll is no failure. */}
            <RetryBanner read={unsent ? { ...read, failure: undefined } : read} />
            <Ballot poll={poll} picked={picked} onVote={vote} />
            <Text variant="small" color="muted" centered>
              {unsent ? 'You can share this poll once it has synced.' : ' '}
            </Text>
          </>
        ) : (
          <ReadPlaceholder read={read}>
            <Skeleton style={[layout.row, layout.fill]}>
              <Bone flex={1} aspectRatio={POSTER_RATIO} />
              <Bone flex={1} aspectRatio={POSTER_RATIO} />
            </Skeleton>
          </ReadPlaceholder>
        )}
      </ScrollView>
      {(poll || isNewcomer) && (
        <View style={layout.footer}>
          {poll && (
            <Button
              label="Share"
              icon="share-outline"
              variant={picked && !isNewcomer ? 'primary' : 'glass'}
              disabled={unsent}
              onPress={() => share(pollPath(poll.id), pollName(poll))}
              style={!isNewcomer && layout.fill}
            />
          )}
          {isNewcomer && (
            <Button
              label="Rank your own"
              variant={picked ? 'primary' : 'glass'}
              onPress={onRankOwn}
              style={layout.fill}
            />
          )}
        </View>
      )}
    </Screen>
  );
}

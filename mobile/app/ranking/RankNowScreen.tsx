import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { countOf } from '@reelbout/core';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { CanonBout } from '../../components/ranking/CanonBout';
import { CanonRow } from '../../components/ranking/CanonRow';
import { NeedTitles } from '../../components/ranking/NeedTitles';
import { RankMoves } from '../../components/ranking/RankMoves';
import { Button, EmptyState, layout, Meter, Screen } from '../../components/ui';
import { usePlacement } from '../../hooks/ranking/usePlacement';

export function RankNowScreen({ route }: StaticScreenProps<{ titleId: string }>): ReactNode {
  const navigation = useNavigation();
  const { entry, bouts, votesNeeded, placed, keepGoing } = usePlacement(route.params.titleId);
  const voting = !placed && bouts.current;
  return (
    <Screen title="Rank now" trailing={voting && `Vote ${bouts.voteCount + 1} of ${votesNeeded}`}>
      <ScrollView contentContainerStyle={layout.page}>
        {voting ? (
          <>
            <Meter label="Votes cast" share={bouts.voteCount / votesNeeded} />
            <CanonBout bouts={bouts} />
            <RankMoves moves={bouts.moves} />
          </>
        ) : placed && entry ? (
          <EmptyState
            icon="trophy"
            heading={`#${entry.rank} in your canon`}
            message={`${entry.title.name} found its place after ${countOf(entry.votes, 'vote')}.`}
            action={{ label: 'Done', onPress: navigation.goBack }}
          >
            {bouts.current && <Button variant="plain" label="Keep ranking it" onPress={keepGoing} />}
            {bouts.canUndo && <Button variant="plain" label="Undo" onPress={bouts.undo} />}
          </EmptyState>
        ) : (
          <NeedTitles filter="all" />
        )}
        {entry && <CanonRow entry={entry} />}
      </ScrollView>
    </Screen>
  );
}

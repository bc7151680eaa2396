import { StackActions, useNavigation } from '@react-navigation/native';
import type { Bout, Title } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useAppDispatch } from '../../store/hooks';
import { voteRetracted } from '../../store/slices/votes';
import { TitleRow } from '../title/TitleRow';
import { Button, ConfirmSheet, SectionHeading, Text } from '../ui';
import { RematchSheet } from './RematchSheet';

const PAGE_SIZE = 20;

const OUTCOMES = {
  win: { verb: 'Beat', color: 'green' },
  draw: { verb: 'Drew with', color: 'secondary' },
  loss: { verb: 'Lost to', color: 'accentText' },
} as const;

interface Props {
  title: Title;
  bouts: Bout[];
  heading: string;
  note?: string;
}

/** Votes that a title took part in, each of which can be asked again or taken back. */
export function PastBouts({ title, bouts, heading, note }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [open, setOpen] = useState<{ sheet: 'rematch' | 'takeBack'; bout: Bout }>();
  const close = (): void => setOpen(undefined);
  if (bouts.length === 0) return null;

  const takeBack = ({ vote }: Bout): void => {
    close();
    dispatch(voteRetracted(vote.id));
  };

  const renderBout = (bout: Bout): ReactNode => {
    const { verb, color } = OUTCOMES[bout.outcome];
    const { rank, title: opponent } = bout.opponent;
    const actions = (
      <View>
        <Button
          variant="plain"
          compact
          label="Rematch"
          aria-label={`Rematch with ${opponent.name}`}
          onPress={() => setOpen({ sheet: 'rematch', bout })}
        />
        <Button
          variant="plain"
          compact
          label="Take back"
          aria-label={`Take back the vote with ${opponent.name}`}
          onPress={() => setOpen({ sheet: 'takeBack', bout })}
        />
      </View>
    );
    return (
      <TitleRow
        key={bout.vote.id}
        title={opponent}
        label={`${verb} ${opponent.name}, number ${rank}`}
        trailing={actions}
        // Navigating would replace the title that is open.
        onPress={() => navigation.dispatch(StackActions.push('Title', { titleId: opponent.id }))}
      >
        <Text variant="label" color={color}>
          {verb} #{rank}
        </Text>
      </TitleRow>
    );
  };

  return (
    <View style={styles.section}>
      <SectionHeading title={heading} />
      {note && (
        <Text variant="small" color="secondary">
          {note}
        </Text>
      )}
      {bouts.slice(0, shownCount).map(renderBout)}
      {bouts.length > shownCount && (
        <Button
          variant="glass"
          compact
          label="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {open?.sheet === 'rematch' && (
        <RematchSheet left={title} right={open.bout.opponent.title} onClose={close} />
      )}
      {open?.sheet === 'takeBack' && (
        <ConfirmSheet
          heading="Take this vote back?"
          message={`Your vote between ${title.name} and ${open.bout.opponent.title.name} will stop counting.`}
          confirm={{ label: 'Take it back', onPress: () => takeBack(open.bout) }}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });

import { agreements, disagreements, type Standing } from '@reelbout/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { EmptyState, SectionHeading, Text } from '../ui';

const ROWS_EACH = 5;

interface Props {
  standings: Standing[];
  renderRow: (standing: Standing) => ReactElement;
}

export function Agreement({ standings, renderRow }: Props): ReactNode {
  if (standings.every(({ voters }) => voters < 2)) {
    return (
      <EmptyState
        icon="git-compare-outline"
        heading="Nothing to compare yet"
        message="Once two members have voted on the same titles, you'll see where you agree."
      />
    );
  }
  const sections = [
    {
      title: 'Where you agree most',
      rows: agreements(standings),
      none: 'No common ground so far. Keep voting.',
    },
    {
      title: 'Biggest disagreements',
      rows: disagreements(standings),
      none: 'Nothing to argue about so far.',
    },
  ];
  return sections.map(({ title, rows, none }) => (
    <View key={title} style={styles.section}>
      <SectionHeading title={title} />
      {rows.slice(0, ROWS_EACH).map(renderRow)}
      {rows.length === 0 && <Text color="secondary">{none}</Text>}
    </View>
  ));
}

const styles = StyleSheet.create({ section: { gap: space.sm, paddingVertical: space.sm } });

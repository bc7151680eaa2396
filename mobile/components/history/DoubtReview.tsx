import type { HistoryRow, Title } from '@reelbout/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { describeTitle } from '../title/describe';
import { TitleResults } from '../title/TitleResults';
import { TitleRow } from '../title/TitleRow';
import { Button, Icon, layout, SearchField, Text } from '../ui';
import { Candidates } from './Candidates';

interface Props {
  row: HistoryRow;
  /** True for a moment after an answer, so that a double tap does not skip the next row. */
  resting: boolean;
  onChoose: (title: Title) => void;
  onSkip: () => void;
}

/** One row of the file, and the titles to choose from. */
export function DoubtReview({ row, resting, onChoose, onSkip }: Props): ReactNode {
  const [text, setText] = useState('');
  const { name, year, type, status } = row;
  const facts = type ? describeTitle({ year, type }) : (year ?? 'No year');
  const renderRow = (title: Title): ReactElement => (
    <TitleRow
      title={title}
      label={`Choose ${title.name}, ${describeTitle(title)}`}
      onPress={() => onChoose(title)}
      leading={<Icon name="ellipse-outline" color="muted" />}
    />
  );
  return (
    <>
      <View style={styles.top}>
        <View>
          <Text variant="label" color="muted">
            Which title is this?
          </Text>
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={3}>
            {name}
          </Text>
          <Text color="secondary">{`${facts} · ${status === 'seen' ? 'Seen' : 'Want to watch'}`}</Text>
        </View>
        <SearchField label="Search for another" value={text} onChange={setText} />
      </View>
      <View style={layout.fill}>
        {text.trim() ? (
          <TitleResults text={text} renderRow={renderRow} />
        ) : (
          <Candidates row={row} renderRow={renderRow} />
        )}
      </View>
      <View style={layout.footer}>
        <Button
          variant="glass"
          label="Skip this one"
          disabled={resting}
          onPress={onSkip}
          style={layout.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});

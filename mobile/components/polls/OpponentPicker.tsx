import type { Title } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Poster } from '../title/Poster';
import { TitleResults } from '../title/TitleResults';
import { TitleRow } from '../title/TitleRow';
import { layout, SearchField, Text } from '../ui';

export function OpponentPicker({
  title,
  onPick,
}: {
  title: Title;
  onPick: (opponent: Title) => void;
}): ReactNode {
  const [text, setText] = useState('');
  return (
    <>
      <View style={styles.top}>
        <View style={layout.row}>
          <Poster title={title} width={40} />
          <Text variant="strong" numberOfLines={3} style={layout.fill}>
            {title.name}{' '}
            <Text variant="strong" color="accentText">
              vs…
            </Text>
          </Text>
        </View>
        <SearchField label="Search for an opponent" value={text} onChange={setText} />
      </View>
      <TitleResults
        text={text}
        exceptId={title.id}
        renderRow={(opponent) => <TitleRow title={opponent} onPress={() => onPick(opponent)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});

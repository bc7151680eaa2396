import { useNavigation } from '@react-navigation/native';
import { countOf, MAX_LIST_TITLES } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { MyList } from '../../hooks/lists/useSharedList';
import { TitleResults } from '../title/TitleResults';
import { Button, layout, LiveText, Screen, SearchField, UnderlinedTabs } from '../ui';
import { CandidateRow } from './CandidateRow';
import { FromMyCanon } from './FromMyCanon';

const SOURCES = (['All titles', 'My canon'] as const).map((value) => ({ value, label: value }));
const SEARCH_LABELS = { film: 'Search films', tv: 'Search shows', both: 'Search films and shows' };

export function TitlePicker({ list }: { list: MyList }): ReactNode {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [source, setSource] = useState(SOURCES[0].value);
  const count = list.titles.length;
  return (
    <Screen
      searching
      title={<SearchField label={SEARCH_LABELS[list.kind]} value={text} onChange={setText} />}
    >
      <UnderlinedTabs label="Where to look" options={SOURCES} value={source} onChange={setSource} />
      {source === 'My canon' ? (
        <FromMyCanon list={list} text={text} />
      ) : (
        <TitleResults text={text} renderRow={(title) => <CandidateRow list={list} title={title} />} />
      )}
      <View style={[layout.row, layout.footer]}>
        <LiveText variant="small" color="secondary" style={layout.fill}>
          {count < MAX_LIST_TITLES
            ? `${countOf(count, 'title')} in the list`
            : `The list is full, at ${MAX_LIST_TITLES} titles`}
        </LiveText>
        <Button label="Done" onPress={navigation.goBack} />
      </View>
    </Screen>
  );
}

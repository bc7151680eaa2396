import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { PeopleResults } from '../../components/people/PeopleResults';
import { StatusButtons } from '../../components/title/StatusButtons';
import { TitleResults } from '../../components/title/TitleResults';
import { TitleRow } from '../../components/title/TitleRow';
import { Screen, SearchField, UnderlinedTabs } from '../../components/ui';

const TABS = [
  { value: 'titles', label: 'Films and shows' },
  { value: 'people', label: 'People' },
];

export function SearchScreen({ route }: StaticScreenProps<{ tab: 'people' } | undefined>): ReactNode {
  const [text, setText] = useState('');
  const [tab, setTab] = useState<string>(route.params?.tab ?? 'titles');
  const label = tab === 'people' ? 'Search people' : 'Search films and shows';
  return (
    <Screen searching title={<SearchField label={label} value={text} onChange={setText} autoFocus />}>
      <UnderlinedTabs label="What to search" options={TABS} value={tab} onChange={setTab} />
      {tab === 'people' ? (
        <PeopleResults text={text} />
      ) : (
        <TitleResults
          text={text}
          renderRow={(title) => <TitleRow title={title} trailing={<StatusButtons title={title} />} />}
        />
      )}
    </Screen>
  );
}

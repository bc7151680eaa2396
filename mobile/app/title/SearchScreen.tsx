import { useState, type ReactNode } from 'react';
import { StatusButtons } from '../../components/title/StatusButtons';
import { TitleResults } from '../../components/title/TitleResults';
import { TitleRow } from '../../components/title/TitleRow';
import { Screen, SearchField } from '../../components/ui';

export function SearchScreen(): ReactNode {
  const [text, setText] = useState('');
  return (
    <Screen title={<SearchField label="Search films and shows" value={text} onChange={setText} autoFocus />}>
      <TitleResults
        text={text}
        renderRow={(title) => <TitleRow title={title} trailing={<StatusButtons title={title} />} />}
      />
    </Screen>
  );
}

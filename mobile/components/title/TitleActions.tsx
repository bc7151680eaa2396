import { useNavigation } from '@react-navigation/native';
import type { Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { useTitleStatus } from '../../hooks/title/useTitleStatus';
import { ActionRow, IconAction } from '../ui';

/** A `narrow` row leaves out the poll. */
export function TitleActions({ title, narrow }: { title: Title; narrow?: boolean }): ReactNode {
  const navigation = useNavigation();
  const { status, toggle } = useTitleStatus(title);
  const [seen, wanted] = [status === 'seen', status === 'want'];

  const rankNow = (): void => {
    if (!seen) toggle('seen');
    navigation.navigate('RankNow', { titleId: title.id });
  };

  return (
    <ActionRow>
      <IconAction
        role="checkbox"
        aria-checked={seen}
        label="Seen"
        icon={seen ? 'eye' : 'eye-outline'}
        color={seen ? 'accentText' : 'text'}
        onPress={() => toggle('seen')}
      />
      <IconAction
        role="checkbox"
        aria-checked={wanted}
        label="Want"
        icon={wanted ? 'bookmark' : 'bookmark-outline'}
        color={wanted ? 'green' : 'text'}
        onPress={() => toggle('want')}
      />
      <IconAction label="Rank now" icon="podium-outline" color="text" onPress={rankNow} />
      {!narrow && (
        <IconAction
          label="Create poll"
          icon="stats-chart-outline"
          color="text"
          onPress={() => navigation.navigate('NewPoll', { titleId: title.id })}
        />
      )}
    </ActionRow>
  );
}

import type { Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { useTitleStatus } from '../../hooks/title/useTitleStatus';
import { IconButton } from '../ui';

/** Round Seen and Want switches, for a row or a card. */
export function StatusButtons({ title }: { title: Title }): ReactNode {
  const { status, toggle } = useTitleStatus(title);
  const [seen, wanted] = [status === 'seen', status === 'want'];
  return (
    <>
      <IconButton
        role="checkbox"
        aria-checked={seen}
        label={`Seen: ${title.name}`}
        icon={seen ? 'eye' : 'eye-outline'}
        fill={seen ? 'accent' : 'glass'}
        onPress={() => toggle('seen')}
      />
      <IconButton
        role="checkbox"
        aria-checked={wanted}
        label={`Want: ${title.name}`}
        icon={wanted ? 'bookmark' : 'bookmark-outline'}
        color={wanted ? 'background' : 'text'}
        fill={wanted ? 'green' : 'glass'}
        onPress={() => toggle('want')}
      />
    </>
  );
}

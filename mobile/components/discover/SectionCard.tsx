import type { DiscoverSection, TrailerCard } from '@reelbout/core';
import { memo, type ReactNode } from 'react';
import { PosterCard } from './PosterCard';
import { WideCard } from './WideCard';

interface Props {
  section: DiscoverSection;
  title: TrailerCard;
  index: number;
  width: number;
}

/** A title as its section draws it, in the rail and under "See all". */
export const SectionCard = memo(function SectionCard({ section, title, index, width }: Props): ReactNode {
  if (section === 'trailers') return <WideCard title={title} width={width} />;
  return <PosterCard title={title} width={width} place={section === 'trending' ? index + 1 : undefined} />;
});

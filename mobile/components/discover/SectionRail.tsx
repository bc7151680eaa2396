import { useNavigation } from '@react-navigation/native';
import type { DiscoverSection } from '@reelbout/core';
import type { ReactNode } from 'react';
import type { Sections } from '../../hooks/discover/useDiscover';
import type { Read } from '../../hooks/useRead';
import { Banner } from '../ui';
import { Rail } from './Rail';
import { SectionCard } from './SectionCard';
import { RAIL_POSTER_WIDTH, RAIL_WIDE_WIDTH, SECTION_HEADINGS } from './sections';

interface Props {
  section: DiscoverSection;
  sections: Sections;
  read: Read<unknown>;
}

export function SectionRail({ section, sections, read }: Props): ReactNode {
  const navigation = useNavigation();
  const titles = sections[section];
  const width = section === 'trailers' ? RAIL_WIDE_WIDTH : RAIL_POSTER_WIDTH;
  const retry = { label: 'Retry', onPress: read.retry, busy: read.fetching };
  return (
    <Rail
      heading={SECTION_HEADINGS[section]}
      items={titles ?? []}
      itemWidth={width}
      renderItem={(title, index) => (
        <SectionCard section={section} title={title} index={index} width={width} />
      )}
      onSeeAll={() => navigation.navigate('DiscoverSection', { section })}
      fallback={!titles && <Banner icon="warning" text="This section didn't load." action={retry} />}
    />
  );
}

import type { DiscoverPage, DiscoverSection, TrailerCard } from '@reelbout/core';
import { useMemo } from 'react';
import { discoverApi } from '../../services/discoverApi';
import { usePreferences } from '../usePreferences';
import { useRead, type Read } from '../useRead';

/** A section that could not be loaded is null. */
export type Sections = Record<DiscoverSection, TrailerCard[] | null>;

function sectionsOf({ titles, sections }: DiscoverPage): Sections {
  const byId = new Map(titles.map((title) => [title.id, title]));
  const fill = (ids: string[] | null): TrailerCard[] | null => ids && ids.flatMap((id) => byId.get(id) ?? []);
  return {
    trending: fill(sections.trending),
    theaters: fill(sections.theaters),
    trailers: fill(sections.trailers),
  };
}

export function useDiscover(): { read: Read<DiscoverPage>; sections: Sections | undefined } {
  const { country } = usePreferences();
  const read = useRead(discoverApi.endpoints.discoverPage, { country });
  const { data } = read;
  return { read, sections: useMemo(() => data && sectionsOf(data), [data]) };
}

import type { DiscoverSection } from '@reelbout/core';

export const SECTION_HEADINGS: Record<DiscoverSection, string> = {
  trending: 'Trending',
  theaters: 'In theaters',
  trailers: 'Trailers today',
};

export const RAIL_POSTER_WIDTH = 124;
export const RAIL_WIDE_WIDTH = 272;

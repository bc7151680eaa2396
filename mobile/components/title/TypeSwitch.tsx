import type { TypeFilter } from '@reelbout/core';
import { memo, type ReactNode } from 'react';
import { Segmented } from '../ui';

const OPTIONS = [
  { value: 'film', label: 'Films' },
  { value: 'tv', label: 'TV' },
  { value: 'all', label: 'All' },
] as const;

export const TypeSwitch = memo(function TypeSwitch(props: {
  value: TypeFilter;
  onChange: (filter: TypeFilter) => void;
}): ReactNode {
  return <Segmented label="Films, TV or all" options={OPTIONS} {...props} />;
});

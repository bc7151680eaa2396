import { countOf } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import type { Tonight } from '../../hooks/watch/useTonight';
import { TypeSwitch } from '../title/TypeSwitch';
import { Button, IconButton, Segmented, Sheet, Text } from '../ui';

const TIMES = [
  { value: 30, label: '30m' },
  { value: 60, label: '1h' },
  { value: 90, label: '90m' },
  { value: 120, label: '2h' },
  { value: Infinity, label: 'Any' },
];

export function FilterButton({
  tonight: { filters, filterCount, setFilters, count },
}: {
  tonight: Tonight;
}): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton icon="options-outline" label="Filters" count={filterCount} onPress={() => setOpen(true)} />
      {open && (
        <Sheet heading="What fits tonight?" onClose={close}>
          <TypeSwitch value={filters.type} onChange={(type) => setFilters({ ...filters, type })} />
          <Text variant="label" color="secondary">
            Time for a film or one episode
          </Text>
          <Segmented
            label="Time available"
            options={TIMES}
            value={filters.minutes}
            onChange={(minutes) => setFilters({ ...filters, minutes })}
          />
          <Button label={count > 0 ? `Pick from ${countOf(count, 'title')}` : 'Done'} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

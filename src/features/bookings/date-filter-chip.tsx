import { useState, type ReactElement } from 'react';

import { DateField } from '@/components/date-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { FilterChip } from './filter-chip';
import { TRIP_SCOPES, type TripFilters, type TripScope } from './trip-filters';

type DateFilter = Pick<TripFilters, 'scope' | 'from' | 'to'>;

interface DateFilterProps {
  filter: DateFilter;
  onChange: (filter: DateFilter) => void;
}

function DateRangeSheet({ filter, onChange, onClose }: DateFilterProps & { onClose: () => void }): ReactElement {
  const { filters } = useText().bookings;
  const today = useFormat().localDate();
  const [range, setRange] = useState({ from: filter.from ?? today, to: filter.to ?? filter.from ?? today });
  const applyRange = (): void => {
    onClose();
    onChange({ ...range, scope: undefined });
  };

  return (
    <Sheet title={filters.chooseDates} onClose={onClose} footer={<Button label={filters.apply} onPress={applyRange} />}>
      <DateField
        label={filters.from}
        value={range.from}
        onChange={(from) => setRange({ from, to: from > range.to ? from : range.to })}
      />
      <DateField
        label={filters.to}
        value={range.to}
        onChange={(to) => setRange({ from: to < range.from ? to : range.from, to })}
      />
    </Sheet>
  );
}

export function DateFilterChip({ filter, onChange }: DateFilterProps): ReactElement {
  const { filters } = useText().bookings;
  const format = useFormat();
  const [isRangeOpen, setIsRangeOpen] = useState(false);

  const describeRange = ({ from, to }: DateFilter): string | undefined => {
    if (from && to) return from === to ? format.date(from) : filters.range(format.date(from), format.date(to));
    if (from) return filters.since(format.date(from));
    return to && filters.until(format.date(to));
  };
  const rangeLabel = describeRange(filter);

  return (
    <>
      <FilterChip<TripScope | 'range'>
        title={filters.date}
        icon="event"
        anyLabel={filters.anyDate}
        options={[
          ...TRIP_SCOPES.map((value) => ({ value, label: filters.scopes[value] })),
          { value: 'range', label: filters.chooseDates },
        ]}
        value={rangeLabel ? 'range' : filter.scope}
        valueLabel={rangeLabel}
        onChange={(scope) =>
          scope === 'range' ? setIsRangeOpen(true) : onChange({ scope, from: undefined, to: undefined })
        }
      />
      {isRangeOpen && <DateRangeSheet filter={filter} onChange={onChange} onClose={() => setIsRangeOpen(false)} />}
    </>
  );
}

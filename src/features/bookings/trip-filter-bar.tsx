import type { ReactElement } from 'react';

import { useApiQuery } from '@/api/use-api-query';
import { useFullList } from '@/api/use-full-list';
import { ChipRow } from '@/components/ui/chip-row';
import { Chip } from '@/components/ui/chips';
import { TRIP_STATUSES } from '@/features/trips/trip-status';
import { getMemberName } from '@/lib/member-name';
import { useText } from '@/locales/use-text';

import { DateFilterChip } from './date-filter-chip';
import { FilterChip } from './filter-chip';
import type { TripFilters } from './trip-filters';

/** Names the customer that a link filtered by. Pressing it removes the filter. */
function CustomerChip({ customerId, onRemove }: { customerId: string; onRemove: () => void }): ReactElement {
  const { customers } = useText();
  const customer = useApiQuery('/customers/{id}', { path: { id: customerId } }).data;
  return <Chip isSelected icon="close" label={customer?.name ?? customers.customer} onPress={onRemove} />;
}

interface TripFilterBarProps {
  filters: TripFilters;
  onChange: (filters: TripFilters) => void;
}

export function TripFilterBar({ filters, onChange }: TripFilterBarProps): ReactElement {
  const text = useText();
  const labels = text.bookings.filters;
  const drivers = useFullList('/members', { query: { can_drive: true } }).data ?? [];
  const vehicles = useFullList('/vehicles').data ?? [];
  const { statuses = [], customerId } = filters;
  const updateFilters = (changes: TripFilters): void => onChange({ ...filters, ...changes });

  return (
    <ChipRow>
      {customerId && <CustomerChip customerId={customerId} onRemove={() => updateFilters({ customerId: undefined })} />}
      <DateFilterChip filter={filters} onChange={updateFilters} />
      <FilterChip
        title={labels.status}
        icon="filter-list"
        anyLabel={labels.anyStatus}
        options={TRIP_STATUSES.map((value) => ({ value, label: text.trips.statuses[value] }))}
        value={statuses.length === 1 ? statuses[0] : undefined}
        valueLabel={statuses.length > 1 ? labels.statusCount(statuses.length) : undefined}
        onChange={(status) => updateFilters({ statuses: status && [status] })}
      />
      <FilterChip
        title={labels.driver}
        icon="person"
        anyLabel={labels.anyDriver}
        options={drivers.map((driver) => ({ value: driver.id, label: getMemberName(driver) }))}
        value={filters.driverId}
        onChange={(driverId) => updateFilters({ driverId })}
      />
      <FilterChip
        title={labels.vehicle}
        icon="directions-car"
        anyLabel={labels.anyVehicle}
        options={vehicles.map(({ id, reg_no, type }) => ({ value: id, label: reg_no, description: type }))}
        value={filters.vehicleId}
        onChange={(vehicleId) => updateFilters({ vehicleId })}
      />
    </ChipRow>
  );
}

import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { SearchField } from '@/components/ui/search-field';
import { useSearch } from '@/hooks/use-search';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf, TripListParams } from '@/navigation/routes';

import { FilteredTrips } from './filtered-trips';
import { parseTripFilters } from './trip-filters';

function TripSearch({ params }: { params?: TripListParams }): ReactElement {
  const { bookings } = useText();
  const search = useSearch(params?.q);
  const [filters, setFilters] = useState(() => parseTripFilters(params));
  return (
    <Screen title={bookings.trips} headerContent={<SearchField label={bookings.search} {...search.field} />}>
      <FilteredTrips searchQuery={search.query} filters={filters} onFiltersChange={setFilters} />
    </Screen>
  );
}

/** The trips behind a figure or record on another screen. A link with other filters starts the search afresh. */
export function TripListScreen({ route }: ScreenPropsOf<'TripList'>): ReactElement {
  return <TripSearch key={JSON.stringify(route.params)} params={route.params} />;
}

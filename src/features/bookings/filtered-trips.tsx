import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { usePagedList } from '@/api/use-paged-list';
import { QueryList } from '@/components/query-list';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { TripCard } from '@/features/trips/trip-card';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { TripFilterBar } from './trip-filter-bar';
import { getHeadingDate, hasAnyFilter, toTripQuery, type TripFilters } from './trip-filters';

interface FilteredTripsProps {
  searchQuery: string | undefined;
  filters: TripFilters;
  onFiltersChange: (filters: TripFilters) => void;
}

/** The filter bar and the trips that match, under a heading for each day. */
export function FilteredTrips({ searchQuery, filters, onFiltersChange }: FilteredTripsProps): ReactElement {
  const { bookings, common } = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const query = { ...toTripQuery(filters), q: searchQuery };
  const list = usePagedList('/trips', { query });

  const getDate = (trip: Trip): string => getHeadingDate(format.localDate(trip.start_at), format.localDate(), filters);
  const renderTrip = (trip: Trip, index: number): ReactElement => {
    const date = getDate(trip);
    const previousTrip = list.items[index - 1];
    const isFirstOfDay = !previousTrip || getDate(previousTrip) !== date;
    return (
      <View className="gap-1.5">
        {isFirstOfDay && <SectionHeader title={format.relativeDate(date)} />}
        <TripCard trip={trip} />
      </View>
    );
  };

  // With nothing from today on, the next step is a booking, as it is with no trips at all.
  const isCurrent = filters.scope === 'current';
  const isFiltered = hasAnyFilter(isCurrent ? { ...filters, scope: undefined } : filters);
  const clearAction = { label: bookings.filters.clear, onPress: () => onFiltersChange({}) };
  const addAction = {
    label: bookings.newBooking,
    icon: 'add',
    onPress: () => navigation.navigate('BookingForm'),
  } as const;

  return (
    <>
      <View className="px-4 pt-3">
        <TripFilterBar filters={filters} onChange={onFiltersChange} />
      </View>
      <QueryList
        // A new query starts at the top of its results.
        key={JSON.stringify(query)}
        list={list}
        getKey={(trip) => trip.id}
        renderItem={renderTrip}
        skeleton={<ListSkeleton shape="card" />}
        empty={
          isFiltered || searchQuery ? (
            <EmptyState
              icon="search-off"
              tone="muted"
              {...common.noMatch}
              action={isFiltered ? clearAction : undefined}
            />
          ) : (
            <EmptyState
              icon="route"
              {...bookings.empty}
              title={isCurrent ? bookings.noCurrentTrips : bookings.empty.title}
              action={addAction}
            />
          )
        }
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Tabs } from '@/components/ui/tabs';
import { DatePickerButton } from '@/features/schedule/date-picker-button';
import { DayStrip } from '@/features/schedule/day-strip';
import { ScheduleView } from '@/features/schedule/schedule-view';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useSearch } from '@/hooks/use-search';
import { parseDateParam } from '@/lib/date-param';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { FilteredTrips } from './filtered-trips';
import { getDefaultFilters, type TripFilters } from './trip-filters';

const VIEWS = ['list', 'schedule'] as const;

export function TripsScreen({ route, navigation }: ScreenPropsOf<'Trips'>): ReactElement {
  const { bookings, schedule } = useText();
  const format = useFormat();
  const search = useSearch();
  const [chosenFilters, setChosenFilters] = useState<TripFilters>();
  const filters = chosenFilters ?? getDefaultFilters(search.query);
  const today = format.localDate(useNow());
  const date = parseDateParam(route.params?.date) ?? today;
  const isSchedule = route.params?.view === 'schedule';
  const selectDate = (selectedDate: string): void => navigation.setParams({ date: selectedDate });

  return (
    <Screen
      title={bookings.trips}
      actions={
        <>
          {isSchedule && date !== today && (
            <IconButton variant="header" icon="today" label={schedule.goToToday} onPress={() => selectDate(today)} />
          )}
          {isSchedule && <DatePickerButton date={date} onSelect={selectDate} />}
          <IconButton
            variant="accent"
            icon="add"
            label={bookings.newBooking}
            onPress={() => navigation.navigate('BookingForm', isSchedule ? { date } : undefined)}
          />
        </>
      }
      headerContent={
        isSchedule ? (
          <DayStrip today={today} date={date} onSelect={selectDate} />
        ) : (
          <SearchField label={bookings.search} {...search.field} />
        )
      }
    >
      <Tabs
        options={VIEWS.map((value) => ({ value, label: bookings.views[value] }))}
        value={isSchedule ? 'schedule' : 'list'}
        onChange={(view) => navigation.setParams({ view })}
      />
      {isSchedule ? (
        <ScheduleView date={date} />
      ) : (
        <FilteredTrips searchQuery={search.query} filters={filters} onFiltersChange={setChosenFilters} />
      )}
    </Screen>
  );
}

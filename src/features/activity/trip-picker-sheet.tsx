import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePagedList } from '@/api/use-paged-list';
import { QueryList } from '@/components/query-list';
import { RowGroup } from '@/components/ui/card';
import { NoMatchState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { joinDetails } from '@/features/trips/join-details';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

interface TripPickerSheetProps {
  onSelect: (tripId: string) => void;
  onClose: () => void;
}

export function TripPickerSheet({ onSelect, onClose }: TripPickerSheetProps): ReactElement {
  const { activity, earnings } = useText();
  const format = useFormat();
  const [searchText, setSearchText] = useState('');
  const trips = usePagedList('/trips', { query: { q: useDebouncedValue(searchText.trim()) || undefined } });

  return (
    <Sheet title={activity.filters.trip} layout="list" onClose={onClose}>
      <View className="px-4 pt-2">
        <SearchField label={activity.filters.searchTrips} value={searchText} onChange={setSearchText} />
      </View>
      <QueryList
        list={trips}
        getKey={(trip) => trip.id}
        empty={<NoMatchState />}
        renderItem={(trip) => (
          <RowGroup>
            <Row
              title={joinDetails(trip.number, trip.customer.name)}
              subtitle={joinDetails(
                format.date(format.localDate(trip.start_at)),
                earnings.route(trip.pickup, trip.drop),
              )}
              onPress={() => {
                onClose();
                onSelect(trip.id);
              }}
            />
          </RowGroup>
        )}
      />
    </Sheet>
  );
}

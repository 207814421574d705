import { type ReactElement } from 'react';
import { View } from 'react-native';

import { usePagedList } from '@/api/use-paged-list';
import { QueryList } from '@/components/query-list';
import { RowGroup } from '@/components/ui/card';
import { NoMatchState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { useFormat } from '@/hooks/use-format';
import { useSearch } from '@/hooks/use-search';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';

interface TripPickerSheetProps {
  onSelect: (tripId: string) => void;
  onClose: () => void;
}

export function TripPickerSheet({ onSelect, onClose }: TripPickerSheetProps): ReactElement {
  const { activity, common } = useText();
  const format = useFormat();
  const search = useSearch();
  const trips = usePagedList('/trips', { query: { q: search.query } });

  return (
    <Sheet title={activity.filters.trip} layout="list" onClose={onClose}>
      <View className="px-4 pt-2">
        <SearchField label={activity.filters.searchTrips} {...search.field} />
      </View>
      <QueryList
        list={trips}
        getKey={(trip) => trip.id}
        empty={<NoMatchState />}
        renderItem={(trip) => (
          <RowGroup>
            <Row
              title={joinDetails(trip.number, trip.customer.name)}
              subtitle={joinDetails(format.date(format.localDate(trip.start_at)), common.route(trip.pickup, trip.drop))}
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

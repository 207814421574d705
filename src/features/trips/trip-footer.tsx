import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Member, Trip } from '@/api/types';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { canAddEntry } from '@/features/entries/entry-rules';
import { useText } from '@/locales/use-text';
import { hasAccess } from '@/navigation/access';
import { useMember } from '@/session/use-session';

import type { TripSheetName } from './open-sheet';

const TILE_ICONS = {
  checkpoint: 'add-location-alt',
  expense: 'receipt-long',
  payment: 'payments',
  refund: 'undo',
  note: 'edit-note',
} satisfies Record<string, IconName>;

type TileType = keyof typeof TILE_ICONS;

interface TripFooterProps {
  trip: Trip;
  onOpenSheet: (name: TripSheetName) => void;
}

function listTileTypes(trip: Trip, member: Member): TileType[] {
  const types: TileType[] =
    trip.status === 'cancelled'
      ? ['expense', 'payment', 'refund', 'note']
      : ['checkpoint', 'expense', 'payment', 'note'];
  return types.filter((type) => canAddEntry(type, trip, member));
}

function EntryTile({ type, onPress }: { type: TileType; onPress: () => void }): ReactElement {
  const { entries } = useText();
  return (
    <Pressable
      role="button"
      aria-label={entries.actions[type].title}
      onPress={() => onPress()}
      className="flex-1 gap-1 active:opacity-60"
    >
      <View className="h-11 items-center justify-center rounded-xl bg-primary-tint">
        <Icon name={TILE_ICONS[type]} size={22} color="primary" />
      </View>
      <Text
        variant="caption"
        color="foreground"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className="text-center font-semibold"
      >
        {entries.types[type]}
      </Text>
    </Pressable>
  );
}

/** Puts the way to a driver's next trip within reach of the thumb, which the header's Back is not. */
function MyTripsButton(): ReactElement {
  const { myTrips } = useText();
  const navigation = useNavigation();
  const openMyTrips = (): void => navigation.navigate('Tabs', { screen: 'MyTrips' }, { pop: true });
  return <Button icon="route" label={myTrips.goBack} onPress={openMyTrips} />;
}

/** The step that moves the trip on. Starting and ending are the driver's, so the office sees them subdued. */
function NextStepButton({ trip, onOpenSheet }: TripFooterProps): ReactElement | null {
  const { assign, start, end, close } = useText().trips;
  const member = useMember();
  const isDriving = trip.driver_id === member.id;
  switch (trip.status) {
    case 'unassigned':
      return <Button icon="person-add" label={assign.action} onPress={() => onOpenSheet('assign')} />;
    case 'scheduled':
      return (
        <Button
          variant={isDriving ? 'accent' : 'secondary'}
          icon="play-arrow"
          label={start.action}
          onPress={() => onOpenSheet('start')}
        />
      );
    case 'in_progress':
      return (
        <Button
          variant={isDriving ? 'primary' : 'secondary'}
          icon="sports-score"
          label={end.action}
          onPress={() => onOpenSheet('end')}
        />
      );
    case 'completed':
      if (!hasAccess(member, 'office')) return <MyTripsButton />;
      return <Button icon="lock" label={close.action} onPress={() => onOpenSheet('close')} />;
    default:
      return null;
  }
}

/** Reports whether the member can do anything on the trip. Every member who can may add a note. */
export function hasFooter(trip: Trip, member: Member): boolean {
  return canAddEntry('note', trip, member);
}

export function TripFooter({ trip, onOpenSheet }: TripFooterProps): ReactElement {
  const { entries } = useText();
  const tileTypes = listTileTypes(trip, useMember());
  return (
    <>
      {tileTypes.length > 1 ? (
        <View className="flex-row gap-2">
          {tileTypes.map((type) => (
            <EntryTile key={type} type={type} onPress={() => onOpenSheet(type)} />
          ))}
        </View>
      ) : (
        <Button
          variant="secondary"
          icon={TILE_ICONS.note}
          label={entries.actions.note.title}
          onPress={() => onOpenSheet('note')}
        />
      )}
      <NextStepButton trip={trip} onOpenSheet={onOpenSheet} />
    </>
  );
}

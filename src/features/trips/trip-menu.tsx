import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { Trip } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { canAddEntry } from '@/features/entries/entry-rules';
import { useText } from '@/locales/use-text';
import { useMember } from '@/session/use-session';

import type { TripSheetName } from './open-sheet';
import { canCancel, canCorrectOdometer, canEdit, canReprice, hasNotStarted } from './trip-rules';

interface TripMenuProps {
  trip: Trip;
  onOpenSheet: (name: TripSheetName) => void;
}

function useOfficeActions({ trip, onOpenSheet }: TripMenuProps): SheetAction[] {
  const { trips, entries } = useText();
  const { menu } = trips;
  const member = useMember();
  const { navigate } = useNavigation();
  const { id: tripId, customer_id: customerId, quotation_id: quotationId } = trip;
  const actions: (SheetAction | false)[] = [
    canEdit(trip) && { label: menu.edit, icon: 'edit', onPress: () => navigate('BookingForm', { tripId }) },
    hasNotStarted(trip) && { label: menu.reassign, icon: 'swap-horiz', onPress: () => onOpenSheet('assign') },
    canReprice(trip) && { label: menu.reprice, icon: 'sell', onPress: () => navigate('TripPrice', { tripId }) },
    trip.status === 'cancelled' &&
      !trip.invoice_id && {
        label: trips.cancel.changeFee,
        icon: 'sell',
        onPress: () => onOpenSheet('cancellationFee'),
      },
    canCorrectOdometer(trip) && {
      label: trips.correction.action,
      icon: 'speed',
      onPress: () => onOpenSheet('correction'),
    },
    canAddEntry('refund', trip, member) && {
      label: entries.actions.refund.title,
      icon: 'undo',
      onPress: () => onOpenSheet('refund'),
    },
    {
      label: menu.openCustomer,
      description: trip.customer.phone,
      icon: 'person',
      onPress: () => navigate('CustomerDetail', { customerId }),
    },
    typeof quotationId === 'string' && {
      label: menu.openQuotation,
      icon: 'request-quote',
      onPress: () => navigate('QuotationDetail', { quotationId }),
    },
    { label: menu.activity, icon: 'history', onPress: () => navigate('Activity', { tripId }) },
    canCancel(trip) && {
      label: trips.cancel.action,
      icon: 'block',
      isDestructive: true,
      onPress: () => onOpenSheet('cancel'),
    },
  ];
  return actions.filter((action) => action !== false);
}

/** The office's secondary actions on a trip. */
export function TripMenu(props: TripMenuProps): ReactElement {
  const { menu } = useText().trips;
  const actions = useOfficeActions(props);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="headerPlain"
        icon="more-vert"
        label={menu.title}
        onPress={() => setIsOpen(true)}
        className="-ml-2 -mr-3"
      />
      {isOpen && <ActionSheet title={menu.title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useErrorToast } from '@/api/use-error-toast';
import { Button } from '@/components/ui/button';
import { confirmAction } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useTripMutation } from '@/features/trips/use-trip-mutation';
import { useText } from '@/locales/use-text';

import { useStatusChange, type StatusChange } from './use-status-change';

interface QuotationProps {
  quotation: Schemas['Quotation'];
}

const STATUS_BUTTONS = {
  sent: { labelKey: 'markSent', icon: 'send', variant: 'primary' },
  accepted: { labelKey: 'accept', icon: 'check', variant: 'primary' },
  rejected: { labelKey: 'reject', icon: 'close', variant: 'destructive' },
} as const;

function StatusButton({ id, status }: StatusChange): ReactElement {
  const { quotations } = useText();
  const showError = useErrorToast();
  const change = useStatusChange();
  const { labelKey, ...appearance } = STATUS_BUTTONS[status];

  // The new status unmounts this button, which would drop callbacks passed to `mutate`.
  const changeStatus = async (): Promise<void> => {
    if (status === 'rejected' && !(await confirmAction({ ...quotations.rejectDialog, isDestructive: true }))) return;
    await change
      .mutateAsync({ id, status })
      .then(() => showToast('success', quotations.statusChanged[status]), showError);
  };

  return (
    <Button
      {...appearance}
      label={quotations[labelKey]}
      isLoading={change.isPending}
      onPress={changeStatus}
      className="flex-1"
    />
  );
}

function ConvertButton({ quotation }: QuotationProps): ReactElement {
  const { quotations, bookings } = useText();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const isAccepted = quotation.status === 'accepted';
  const conversion = useTripMutation((api) =>
    api.post('/quotations/{id}/convert', { path: { id: quotation.id }, body: { confirm_unaccepted: !isAccepted } }),
  );

  const convertQuotation = async (): Promise<void> => {
    if (!isAccepted && !(await confirmAction(quotations.convertDialog))) return;
    conversion.mutate(undefined, {
      onSuccess: (trip) => {
        showToast('success', bookings.booked(trip.number));
        navigation.navigate('TripDetail', { tripId: trip.id });
      },
      onError: showError,
    });
  };

  return (
    <Button
      variant={isAccepted ? 'primary' : 'secondary'}
      icon="event-available"
      label={quotations.convert}
      isLoading={conversion.isPending}
      onPress={convertQuotation}
    />
  );
}

/** The next steps that a quotation's status allows. */
export function QuotationActions({ quotation }: QuotationProps): ReactElement {
  const { quotations, bookings, common } = useText();
  const navigation = useNavigation();
  const { id, status, trip_id: tripId } = quotation;

  if (tripId) {
    const openTrip = (): void => navigation.navigate('TripDetail', { tripId });
    return <Button icon="route" label={bookings.openTrip} onPress={openTrip} />;
  }
  switch (status) {
    case 'draft':
      return (
        <View className="flex-row gap-2.5">
          <Button
            variant="secondary"
            icon="edit"
            label={common.edit}
            onPress={() => navigation.navigate('QuotationForm', { quotationId: id })}
            className="flex-1"
          />
          <StatusButton id={id} status="sent" />
        </View>
      );
    case 'sent':
      return (
        <>
          <ConvertButton quotation={quotation} />
          <View className="flex-row gap-2.5">
            <StatusButton id={id} status="rejected" />
            <StatusButton id={id} status="accepted" />
          </View>
        </>
      );
    case 'accepted':
      return <ConvertButton quotation={quotation} />;
    default:
      return (
        <Button
          icon="content-copy"
          label={quotations.duplicate}
          onPress={() => navigation.navigate('QuotationForm', { duplicateId: id })}
        />
      );
  }
}

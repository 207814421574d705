import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Trip } from '@/api/types';
import { FormFigureField } from '@/components/form/form-text-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { BackdateField, createBackdateSchema } from '@/features/entries/backdate-field';
import { applyDraft, FormPhotoField, type FormDraft } from '@/features/entries/form-photo-field';
import { useOutboxSubmit } from '@/features/entries/use-outbox-submit';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import { useActiveTrip } from '@/outbox/use-driver-trips';
import { useTripActions } from '@/outbox/use-trip-actions';

import { DistancePreview } from './distance-preview';
import { calculateDistanceKm, createStartOdometerSchema } from './odometer-rules';
import { useOnBehalfText } from './use-on-behalf-text';

interface StartTripValues {
  odometer: string;
  photoFile: string | null;
  createdAt: string | null;
}

interface StartTripSheetProps {
  trip: Trip;
  draft?: FormDraft;
  onClose: () => void;
  onStarted?: () => void;
}

export function StartTripSheet({ trip, draft, onClose, onStarted }: StartTripSheetProps): ReactElement {
  const text = useText();
  const format = useFormat();
  const { start, odometer: odometerText } = text.trips;
  const actions = useTripActions(trip);
  const activeTrip = useActiveTrip();
  const onBehalfText = useOnBehalfText(trip);
  const vehicleOdometerKm = trip.vehicle?.odometer_km ?? 0;

  const schema = z.object({
    odometer: createStartOdometerSchema(text, format, vehicleOdometerKm),
    photoFile: z.string().nullable(),
    createdAt: createBackdateSchema(text),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: applyDraft<StartTripValues>({ odometer: '', photoFile: null, createdAt: null }, draft),
  });
  const { isDirty } = form.formState;
  const typedOdometer = useWatch({ control: form.control, name: 'odometer' });
  const { submit, isBusy } = useOutboxSubmit(form, {
    enqueue: ({ odometer, createdAt, photoFile }) => actions.startTrip({ odometer, created_at: createdAt }, photoFile),
    successMessage: start.done,
    onSuccess: () => {
      onClose();
      onStarted?.();
    },
  });

  if (activeTrip && activeTrip.id !== trip.id && activeTrip.driver_id === trip.driver_id) {
    return (
      <Sheet title={start.action} onClose={onClose}>
        <Banner
          tone="warning"
          icon="warning-amber"
          title={start.otherTripActive(activeTrip.number)}
          message={start.otherTripActiveMessage}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={start.action}
      subtitle={joinDetails(trip.vehicle?.reg_no, onBehalfText)}
      onClose={onClose}
      isDirty={isDirty || draft !== undefined}
      footer={<Button variant="accent" icon="play-arrow" label={start.action} isLoading={isBusy} onPress={submit} />}
    >
      {format.localDate(trip.start_at) > format.localDate() && (
        <Banner tone="warning" icon="event" title={start.early(format.dateTime(trip.start_at))} />
      )}
      <FormFigureField
        control={form.control}
        name="odometer"
        kind="integer"
        label={start.odometer}
        hint={odometerText.lastReading(format.distance(vehicleOdometerKm))}
        autoFocus
      />
      <DistancePreview
        label={odometerText.sinceLastReading}
        distanceKm={calculateDistanceKm(vehicleOdometerKm, typedOdometer)}
      />
      <FormPhotoField form={form} name="photoFile" formName="start" tripId={trip.id} label={odometerText.photo} />
      <BackdateField control={form.control} name="createdAt" />
    </Sheet>
  );
}

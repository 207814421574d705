import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Trip } from '@/api/types';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormFigureField } from '@/components/form/form-text-field';
import { createReasonSchema, ReasonField } from '@/components/form/reason-field';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chips';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { DistancePreview } from './distance-preview';
import { calculateDistanceKm, createCorrectionSchema, type OdometerReading } from './odometer-rules';
import { useTripMutation } from './use-trip-mutation';

const READINGS = ['start', 'end'] as const;

export function CorrectOdometerSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactElement {
  const text = useText();
  const format = useFormat();
  const { correction, odometer: odometerText } = text.trips;
  const hasEnded = trip.end_odo !== null;
  const [reading, setReading] = useState<OdometerReading>(hasEnded ? 'end' : 'start');
  const recordedKm = trip[`${reading}_odo`] ?? 0;

  const schema = z.object({
    odometer: createCorrectionSchema(text, format, trip, reading),
    reason: createReasonSchema(text),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { odometer: '', reason: '' } });
  const typedOdometer = useWatch({ control: form.control, name: 'odometer' });
  const showSubmitError = useSubmitErrorHandler(form);
  const save = useTripMutation((api, values: z.output<typeof schema> & { reading: OdometerReading }, clientId) =>
    api.post('/trips/{id}/odometer-corrections', { path: { id: trip.id }, body: { ...values, client_id: clientId } }),
  );
  const onSuccess = (): void => {
    showToast('success', correction.done);
    onClose();
  };
  const submit = form.handleSubmit((values) =>
    save.mutate({ ...values, reading }, { onSuccess, onError: showSubmitError }),
  );

  const distanceKm =
    reading === 'start'
      ? calculateDistanceKm(typedOdometer, trip.end_odo)
      : calculateDistanceKm(trip.start_odo, typedOdometer);
  return (
    <Sheet
      title={correction.action}
      subtitle={hasEnded ? undefined : correction.readings.start}
      onClose={onClose}
      isDirty={form.formState.isDirty}
      footer={<Button label={correction.submit} isLoading={save.isPending} onPress={submit} />}
    >
      {hasEnded && (
        <ChipGroup
          label={correction.reading}
          options={READINGS.map((value) => ({ value, label: correction.readings[value] }))}
          value={reading}
          onChange={(value) => {
            form.clearErrors('odometer');
            setReading(value);
          }}
        />
      )}
      <FormFigureField
        control={form.control}
        name="odometer"
        kind="integer"
        label={correction.odometer}
        hint={correction.current(format.distance(recordedKm))}
      />
      {hasEnded && <DistancePreview label={odometerText.tripDistance} distanceKm={distanceKm} />}
      <ReasonField control={form.control} name="reason" suggestions={correction.commonReasons} />
    </Sheet>
  );
}

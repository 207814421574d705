import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Trip } from '@/api/types';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormTextField } from '@/components/form/form-text-field';
import { ReasonField } from '@/components/form/reason-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { DistancePreview } from './distance-preview';
import { calculateDistanceKm, createCorrectionSchema, type Correction } from './odometer-rules';
import { useTripMutation } from './use-trip-mutation';

export function CorrectOdometerSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactElement {
  const text = useText();
  const format = useFormat();
  const { correction, odometer: odometerText } = text.trips;
  const hasEnded = trip.end_odo !== null;

  const form = useForm({
    resolver: zodResolver(createCorrectionSchema(text, format, trip)),
    defaultValues: { start_odo: String(trip.start_odo ?? ''), end_odo: String(trip.end_odo ?? ''), reason: '' },
  });
  const [typedStart, typedEnd] = useWatch({ control: form.control, name: ['start_odo', 'end_odo'] });
  const showSubmitError = useSubmitErrorHandler(form);
  const save = useTripMutation((api, { start_odo, end_odo, reason }: Correction, clientId) =>
    api.post('/trips/{id}/odometer-corrections', {
      path: { id: trip.id },
      body: {
        client_id: clientId,
        reason,
        ...(start_odo !== trip.start_odo && { start_odo }),
        ...(end_odo !== null && end_odo !== trip.end_odo && { end_odo }),
      },
    }),
  );
  const onSuccess = (): void => {
    showToast('success', correction.done);
    onClose();
  };
  const submit = form.handleSubmit((values) => save.mutate(values, { onSuccess, onError: showSubmitError }));

  return (
    <Sheet
      title={correction.action}
      onClose={onClose}
      isDirty={form.formState.isDirty}
      footer={<Button label={correction.submit} isLoading={save.isPending} onPress={submit} />}
    >
      {(hasEnded ? (['start', 'end'] as const) : (['start'] as const)).map((reading) => (
        <FormTextField
          key={reading}
          control={form.control}
          name={`${reading}_odo`}
          kind="integer"
          label={correction.readings[reading]}
          hint={correction.current(format.distance(trip[`${reading}_odo`] ?? 0))}
        />
      ))}
      {hasEnded && (
        <DistancePreview label={odometerText.tripDistance} distanceKm={calculateDistanceKm(typedStart, typedEnd)} />
      )}
      <ReasonField control={form.control} name="reason" suggestions={correction.commonReasons} />
    </Sheet>
  );
}

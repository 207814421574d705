import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import type { Trip } from '@/api/types';
import { FormFigureField } from '@/components/form/form-text-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SignaturePad } from '@/features/documents/signature-pad';
import { BackdateField, createBackdateSchema } from '@/features/entries/backdate-field';
import { EntrySheet } from '@/features/entries/entry-sheet';
import { applyDraft, FormPhotoField, type FormDraft } from '@/features/entries/form-photo-field';
import { useOutboxSubmit } from '@/features/entries/use-outbox-submit';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import { useTripActions } from '@/outbox/use-trip-actions';

import { DistancePreview } from './distance-preview';
import { calculateDistanceKm, createEndOdometerSchema } from './odometer-rules';
import { useOnBehalfText } from './use-on-behalf-text';

interface EndTripValues {
  odometer: string;
  /** SVG path data; empty when the guest has not signed. */
  signature: string;
  photoFile: string | null;
  createdAt: string | null;
}

const EMPTY_VALUES: EndTripValues = { odometer: '', signature: '', photoFile: null, createdAt: null };

/** A driver cannot add a payment after the end, so the sheet offers it first. */
function LastPaymentPrompt({ trip }: { trip: Trip }): ReactElement {
  const { trips, entries } = useText();
  const format = useFormat();
  const [isRecording, setIsRecording] = useState(false);
  return (
    <>
      {Big(trip.balance_due).gt(0) && (
        <Banner
          tone="warning"
          icon="payments"
          title={trips.end.toCollect(format.money(trip.balance_due))}
          action={{ label: entries.actions.payment.title, onPress: () => setIsRecording(true) }}
        />
      )}
      {isRecording && <EntrySheet trip={trip} initialType="payment" onClose={() => setIsRecording(false)} />}
    </>
  );
}

/** The pad opens on request, because the keyboard and the pad do not fit on one screen. */
function SignatureField({ value, onChange }: { value: string; onChange: (path: string) => void }): ReactElement {
  const { end } = useText().trips;
  const [isOpen, setIsOpen] = useState(value !== '');
  if (isOpen) return <SignaturePad value={value} onChange={onChange} />;
  return (
    <Button
      variant="secondary"
      icon="draw"
      label={end.addSignature}
      onPress={() => {
        Keyboard.dismiss();
        setIsOpen(true);
      }}
    />
  );
}

interface EndTripSheetProps {
  trip: Trip;
  draft?: FormDraft;
  onClose: () => void;
}

export function EndTripSheet({ trip, draft, onClose }: EndTripSheetProps): ReactElement {
  const text = useText();
  const format = useFormat();
  const { end, odometer: odometerText } = text.trips;
  const actions = useTripActions(trip);
  const onBehalfText = useOnBehalfText(trip);
  const startOdometerKm = trip.start_odo ?? 0;
  const startedAt = trip.started_at ?? trip.start_at;

  const schema = z.object({
    odometer: createEndOdometerSchema(text, format, startOdometerKm),
    signature: z.string(),
    photoFile: z.string().nullable(),
    createdAt: createBackdateSchema(text).refine(
      (instant) => instant === undefined || Date.parse(instant) >= Date.parse(startedAt),
      end.beforeStart(format.dateTime(startedAt)),
    ),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: applyDraft(EMPTY_VALUES, draft) });
  const { control } = form;
  const { isDirty } = form.formState;
  const typedOdometer = useWatch({ control, name: 'odometer' });
  const { field: signatureField } = useController({ control, name: 'signature' });
  const { submit, isBusy } = useOutboxSubmit(form, {
    enqueue: ({ odometer, signature, createdAt, photoFile }) =>
      actions.endTrip({ odometer, signature: signature || undefined, created_at: createdAt }, photoFile),
    successMessage: end.done,
    onSuccess: onClose,
  });

  return (
    <Sheet
      title={end.action}
      subtitle={joinDetails(trip.vehicle?.reg_no, onBehalfText)}
      onClose={onClose}
      isDirty={isDirty || draft !== undefined}
      footer={<Button icon="sports-score" label={end.action} isLoading={isBusy} onPress={submit} />}
    >
      <LastPaymentPrompt trip={trip} />
      <FormFigureField
        control={control}
        name="odometer"
        kind="integer"
        label={end.odometer}
        hint={odometerText.startReading(format.distance(startOdometerKm))}
        autoFocus
      />
      <DistancePreview
        label={odometerText.tripDistance}
        distanceKm={calculateDistanceKm(startOdometerKm, typedOdometer)}
      />
      <SignatureField value={signatureField.value} onChange={signatureField.onChange} />
      <FormPhotoField form={form} name="photoFile" formName="end" tripId={trip.id} label={odometerText.photo} />
      <BackdateField control={control} name="createdAt" />
    </Sheet>
  );
}

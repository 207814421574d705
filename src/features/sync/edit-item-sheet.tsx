import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApiQuery } from '@/api/use-api-query';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormTextField } from '@/components/form/form-text-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { MAX_NOTE_LENGTH, MAX_PLACE_LENGTH } from '@/features/entries/entry-form';
import {
  createEndOdometerSchema,
  createOdometerSchema,
  createStartOdometerSchema,
} from '@/features/trips/odometer-rules';
import { useFormat } from '@/hooks/use-format';
import { createDecimalSchema, createTextSchema } from '@/lib/field-schemas';
import { MAX_AMOUNT } from '@/lib/pricing';
import { useText } from '@/locales/use-text';
import { getProblem, isUnsentStart, type EntryPayload, type OutboxItem } from '@/outbox/outbox-item';
import type { EntryItem } from '@/outbox/overlay-timeline';
import { useOutbox } from '@/outbox/use-outbox';

const KEYBOARDS = { odometer: 'number-pad', amount: 'decimal-pad', place: 'default', text: 'default' } as const;
type FieldName = keyof typeof KEYBOARDS;
type EditableValues = Partial<Pick<EntryPayload, FieldName>>;

function listFields({ payload }: EntryItem): FieldName[] {
  return (Object.keys(KEYBOARDS) as FieldName[]).filter((name) => (payload as EditableValues)[name] !== undefined);
}

/** True if the member's input was at fault, and not the state of the trip. */
export function isEditable(item: OutboxItem): item is EntryItem {
  const code = getProblem(item)?.code ?? '';
  const isInputError = /^(odometer|refund|validation)_/.test(code);
  return isInputError && item.stage === 'action' && item.kind !== 'void' && listFields(item).length > 0;
}

/** Checks a reading against the server's trip. The overlaid trip would include the actions that wait behind `item`. */
function useOdometerSchema(item: EntryItem): z.ZodType<number, string> {
  const text = useText();
  const format = useFormat();
  const trip = useApiQuery('/trips/{id}', { path: { id: item.trip.id } }).data;
  if (isUnsentStart(item)) return createStartOdometerSchema(text, format, trip?.vehicle?.odometer_km ?? 0);
  const startOdometerKm = trip?.start_odo ?? null;
  return startOdometerKm === null ? createOdometerSchema(text) : createEndOdometerSchema(text, format, startOdometerKm);
}

interface EditItemSheetProps {
  item: EntryItem;
  reason: string;
  onClose: () => void;
}

/** Corrects a rejected item, which keeps its time, its photo and its position in the queue. */
export function EditItemSheet({ item, reason, onClose }: EditItemSheetProps): ReactElement {
  const text = useText();
  const labels = text.sync.edit;
  const outbox = useOutbox();
  const fields = listFields(item);
  const payload: EditableValues = item.payload;

  const odometerSchema = useOdometerSchema(item);
  const { required } = labels;
  const schema = z
    .object({
      odometer: odometerSchema,
      amount: createDecimalSchema(text, { required, max: MAX_AMOUNT }),
      place: createTextSchema(text, { required, maxLength: MAX_PLACE_LENGTH }),
      text: createTextSchema(text, { maxLength: MAX_NOTE_LENGTH }),
    })
    .partial();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(fields.map((name) => [name, String(payload[name] ?? '')])),
  });
  const showSubmitError = useSubmitErrorHandler(form);

  const submit = form.handleSubmit((values) =>
    outbox.retry({ ...item, payload: { ...item.payload, ...values } } as EntryItem).then(onClose, showSubmitError),
  );

  return (
    <Sheet
      title={labels.title}
      subtitle={item.trip.number}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={labels.action} isLoading={form.formState.isSubmitting} onPress={submit} />}
    >
      <Banner tone="error" icon="error-outline" title={reason} />
      {fields.map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={labels[name]}
          keyboardType={KEYBOARDS[name]}
        />
      ))}
    </Sheet>
  );
}

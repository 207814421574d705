import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Trip } from '@/api/types';
import { createReasonSchema, ReasonField } from '@/components/form/reason-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import type { TimelineEntry } from '@/outbox/use-timeline';
import { useTripActions } from '@/outbox/use-trip-actions';

import { useEntryDescriber } from './use-entry-describer';
import { useOutboxSubmit } from './use-outbox-submit';

interface VoidEntrySheetProps {
  trip: Trip;
  entry: TimelineEntry;
  onClose: () => void;
}

export function VoidEntrySheet({ trip, entry, onClose }: VoidEntrySheetProps): ReactElement {
  const text = useText();
  const { sheet } = text.entries;
  const { title, amount } = useEntryDescriber()(entry);
  const actions = useTripActions(trip);
  const form = useForm({
    resolver: zodResolver(z.object({ reason: createReasonSchema(text) })),
    defaultValues: { reason: '' },
  });
  const { isDirty } = form.formState;
  const { submit, isBusy } = useOutboxSubmit(form, {
    enqueue: ({ reason }) => actions.voidEntry(entry, reason),
    successMessage: sheet.voided,
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={sheet.voidTitle}
      subtitle={joinDetails(title, amount)}
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button variant="destructive" label={sheet.void} isLoading={isBusy} onPress={submit} />}
    >
      <Text color="muted">{sheet.voidExplanation}</Text>
      <ReasonField control={form.control} name="reason" suggestions={sheet.commonReasons} />
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chips';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';
import { useTripActions } from '@/outbox/use-trip-actions';
import { useMember } from '@/session/use-session';

import { BackdateField } from './backdate-field';
import { EntryFields } from './entry-fields';
import { createEntrySchema, getDefaultEntryValues } from './entry-form';
import { canAddEntry, type AddedEntryType } from './entry-rules';
import { applyDraft, type FormDraft } from './form-photo-field';
import { useOutboxSubmit } from './use-outbox-submit';

/** Photos and readings have no button of their own: the note sheet switches to them. */
const NOTE_SHEET_TYPES: AddedEntryType[] = ['note', 'photo', 'odometer'];

interface EntrySheetProps {
  trip: Trip;
  initialType: AddedEntryType;
  subtitle?: string;
  draft?: FormDraft;
  onClose: () => void;
}

/** The Add Entry sheet. It saves to the outbox, so it works without a connection. */
export function EntrySheet({ trip, initialType, subtitle, draft, onClose }: EntrySheetProps): ReactElement {
  const text = useText();
  const format = useFormat();
  const member = useMember();
  const actions = useTripActions(trip);
  const form = useForm({
    resolver: zodResolver(createEntrySchema(trip, text, format)),
    defaultValues: applyDraft(getDefaultEntryValues(initialType, trip, member.id), draft),
  });
  const { isDirty } = form.formState;
  const [type, createdAt] = useWatch({ control: form.control, name: ['type', 'createdAt'] });
  const labels = text.entries.actions[type];
  const { submit, isBusy } = useOutboxSubmit(form, {
    enqueue: ({ entry, photoFile }) => actions.addEntry(entry, photoFile),
    successMessage: labels.saved,
    onSuccess: onClose,
  });

  const typeOptions = NOTE_SHEET_TYPES.filter((value) => canAddEntry(value, trip, member)).map((value) => ({
    value,
    label: text.entries.types[value],
  }));
  const changeType = (newType: AddedEntryType): void => {
    form.clearErrors();
    form.setValue('type', newType);
  };

  return (
    <Sheet
      title={labels.title}
      subtitle={subtitle}
      onClose={onClose}
      isDirty={isDirty || draft !== undefined}
      footer={<Button label={labels.save} isLoading={isBusy} onPress={submit} />}
    >
      {NOTE_SHEET_TYPES.includes(type) && typeOptions.length > 1 && (
        <ChipGroup label={text.entries.form.type} options={typeOptions} value={type} onChange={changeType} />
      )}
      <EntryFields type={type} form={form} trip={trip} />
      <BackdateField control={form.control} name="createdAt" />
      {actions.hasPosition && createdAt === null && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="my-location" size={14} color="success" />
          <Text variant="caption" className="shrink">
            {text.entries.form.locationAdded}
          </Text>
        </View>
      )}
    </Sheet>
  );
}

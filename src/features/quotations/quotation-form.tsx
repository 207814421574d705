import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import type { RequestBody, Schemas } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useErrorMessage } from '@/api/use-error-message';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormDateField } from '@/components/form/form-date-field';
import { FormScreen } from '@/components/form/form-screen';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { BookingFields } from '@/features/bookings/booking-fields';
import { createItinerarySchema, toRequestBody } from '@/features/bookings/itinerary-schema';
import type { BookingValues } from '@/features/bookings/use-new-booking-values';
import { LiveTotal } from '@/features/pricing/live-totals';
import { createPriceSchema } from '@/features/pricing/price-schema';
import { useFormat } from '@/hooks/use-format';
import { useRecordForm } from '@/hooks/use-record-form';
import { addDays } from '@/lib/time-zone';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { CACHE_QUOTATION, useStatusChange } from './use-status-change';

const DEFAULT_VALIDITY_DAYS = 7;

interface QuotationFormProps {
  initialValues: BookingValues;
  /** The quotation to change. Without it, saving creates one. */
  quotation?: Schemas['Quotation'];
  subtitle?: string;
}

export function QuotationForm({ initialValues, quotation, subtitle }: QuotationFormProps): ReactElement {
  const text = useText();
  const { quotations } = text;
  const today = useFormat().localDate();
  const navigation = useNavigation<ScreenPropsOf<'QuotationForm'>['navigation']>();
  const getErrorMessage = useErrorMessage();
  const [shouldMarkSent, setShouldMarkSent] = useState(false);

  const validitySchema = z.object({
    valid_until: z.string().refine((date) => date >= today, quotations.validUntilPast),
  });
  const { form, allowLeaving } = useRecordForm(
    createItinerarySchema(text).and(createPriceSchema(text)).and(validitySchema),
    { ...initialValues, valid_until: quotation?.valid_until ?? addDays(today, DEFAULT_VALIDITY_DAYS) },
  );
  const showSubmitError = useSubmitErrorHandler(form, { customer_archived: 'customer' });
  const statusChange = useStatusChange();
  const save = useApiMutation(
    (api, body: RequestBody<'put', '/quotations/{id}'>, clientId) =>
      quotation
        ? api.put('/quotations/{id}', { path: { id: quotation.id }, body })
        : api.post('/quotations', { body: { ...body, client_id: clientId } }),
    CACHE_QUOTATION,
  );

  const openQuotation = (quotationId: string): void => {
    allowLeaving();
    if (quotation) navigation.popTo('QuotationDetail', { quotationId });
    else navigation.replace('QuotationDetail', { quotationId });
  };
  const finishDraft = ({ id }: Schemas['Quotation']): void => {
    showToast('success', quotations.saved);
    openQuotation(id);
  };
  // The quotation exists by now, so the form closes on failure too: saving it again would create a second one.
  const markSent = ({ id }: Schemas['Quotation']): void =>
    statusChange.mutate(
      { id, status: 'sent' },
      {
        onSuccess: () => showToast('success', quotations.statusChanged.sent),
        onError: (error) => showToast('error', quotations.savedNotSent(getErrorMessage(error))),
        onSettled: () => openQuotation(id),
      },
    );
  const submitForm = (isSent: boolean): Promise<void> =>
    form.handleSubmit((values) => {
      setShouldMarkSent(isSent);
      save.mutate(toRequestBody(values), { onSuccess: isSent ? markSent : finishDraft, onError: showSubmitError });
    })();

  const isSaving = save.isPending || statusChange.isPending;
  const getButtonProps = (isSent: boolean): Omit<ComponentProps<typeof Button>, 'label'> => ({
    isLoading: isSaving && isSent === shouldMarkSent,
    isDisabled: isSaving && isSent !== shouldMarkSent,
    onPress: () => submitForm(isSent),
    className: 'flex-1',
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={quotation?.number ?? quotations.newQuotation}
        subtitle={subtitle}
        footer={
          <>
            <LiveTotal />
            <View className="flex-row gap-2.5">
              {quotation?.status === 'sent' ? (
                <Button label={text.bookings.saveChanges} {...getButtonProps(false)} />
              ) : (
                <>
                  <Button variant="secondary" label={quotations.saveDraft} {...getButtonProps(false)} />
                  <Button icon="send" label={quotations.markSent} {...getButtonProps(true)} />
                </>
              )}
            </View>
          </>
        }
      >
        <BookingFields savedItinerary={quotation} />
        <FormDateField control={form.control} name="valid_until" kind="date" label={quotations.validUntil} />
      </FormScreen>
    </FormProvider>
  );
}

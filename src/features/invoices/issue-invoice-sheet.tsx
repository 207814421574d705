import { keepPreviousData } from '@tanstack/react-query';
import Big from 'big.js';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { getQueryKey } from '@/api/query-keys';
import type { Schemas, Trip } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useApiQuery } from '@/api/use-api-query';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormSwitchRow } from '@/components/form/form-switch-row';
import { QueryView } from '@/components/query-view';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { StateField } from '@/features/settings/state-field';
import { useText } from '@/locales/use-text';

import { CustomerCard, PriceCard } from './invoice-sections';

interface GstOptions {
  place_of_supply: string;
  reverse_charge: boolean;
}

function GstFields({ control, taxPct }: { control: Control<GstOptions>; taxPct: string }): ReactElement {
  const { invoices } = useText();
  return (
    <>
      <StateField control={control} name="place_of_supply" label={invoices.placeOfSupply} />
      {Big(taxPct).eq(0) && (
        <RowGroup>
          <FormSwitchRow
            control={control}
            name="reverse_charge"
            title={invoices.reverseCharge}
            subtitle={invoices.issue.reverseChargeHint}
          />
        </RowGroup>
      )}
    </>
  );
}

interface IssueInvoiceSheetProps {
  trip: Trip;
  onIssued: (invoiceId: string) => void;
  onClose: () => void;
}

/** Shows the invoice as the server would issue it, because it cannot be edited afterwards. */
export function IssueInvoiceSheet({ trip, onIssued, onClose }: IssueInvoiceSheetProps): ReactElement {
  const { issue } = useText().invoices;
  const form = useForm<GstOptions>({ defaultValues: { place_of_supply: '', reverse_charge: false } });
  const placeOfSupply = useWatch({ control: form.control, name: 'place_of_supply' });
  const preview = useApiQuery(
    '/trips/{id}/invoice-preview',
    { path: { id: trip.id }, query: { place_of_supply: placeOfSupply } },
    { placeholderData: keepPreviousData, staleTime: 0 },
  );

  // The server chooses the default place of supply.
  const defaultPlace = placeOfSupply === '' && !preview.isFetching && preview.data?.place_of_supply;
  useEffect(() => {
    if (defaultPlace) form.setValue('place_of_supply', defaultPlace);
  }, [defaultPlace, form]);

  const showSubmitError = useSubmitErrorHandler(form);
  const issuance = useApiMutation(
    (api, options: GstOptions, clientId) =>
      api.post('/invoices', { body: { ...options, trip_id: trip.id, client_id: clientId } }),
    { getUpdatedKey: ({ id }: Schemas['Invoice']) => getQueryKey('/invoices/{id}', { path: { id } }) },
  );
  const submit = form.handleSubmit((options) =>
    issuance.mutate(options, {
      onSuccess: (invoice) => {
        showToast('success', issue.done(invoice.number));
        onIssued(invoice.id);
      },
      onError: showSubmitError,
    }),
  );

  return (
    <Sheet
      title={issue.title}
      subtitle={trip.number}
      onClose={onClose}
      footer={
        preview.data && (
          <Button
            label={issue.confirm}
            isLoading={issuance.isPending}
            isDisabled={preview.isFetching}
            onPress={submit}
          />
        )
      }
    >
      <QueryView query={preview} skeleton={<ListSkeleton shape="card" rowCount={2} />}>
        {(invoice) => (
          <>
            <CustomerCard invoice={invoice} />
            {invoice.tax_scheme !== 'plain' && <GstFields control={form.control} taxPct={invoice.amounts.tax_pct} />}
            <PriceCard invoice={invoice} />
            <Text variant="caption">{issue.warning}</Text>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { getQueryKey } from '@/api/query-keys';
import type { RequestBody, Schemas } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useApiQuery } from '@/api/use-api-query';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormLoader } from '@/components/form/form-loader';
import { FormScreen } from '@/components/form/form-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { showToast } from '@/components/ui/toast';
import { StateField } from '@/features/settings/state-field';
import { useRecordForm } from '@/hooks/use-record-form';
import { pickChangedValues } from '@/lib/changed-values';
import { createGstinSchema, getGstinStateCode, usesGst } from '@/lib/gst';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useOrganization } from '@/session/use-session';

import { createCustomerSchema, toCustomerValues } from './customer-schema';
import { DuplicatePhoneWarning } from './duplicate-phone-warning';

function CustomerForm({ customer }: { customer?: Schemas['Customer'] }): ReactElement {
  const text = useText();
  const { common, customers } = text;
  const navigation = useNavigation();
  const { currency } = useOrganization();
  const { form, allowLeaving } = useRecordForm(createCustomerSchema(text, currency), toCustomerValues(customer));
  const { control } = form;
  const { dirtyFields, isSubmitted } = form.formState;
  const phoneInput = useWatch({ control, name: 'phone' });
  const showSubmitError = useSubmitErrorHandler(form);
  const save = useApiMutation(
    (api, body: RequestBody<'post', '/customers'>, clientId) =>
      customer
        ? api.patch('/customers/{id}', { path: { id: customer.id }, body: pickChangedValues(body, dirtyFields) })
        : api.post('/customers', { body: { ...body, client_id: clientId } }),
    { getUpdatedKey: ({ id }) => getQueryKey('/customers/{id}', { path: { id } }) },
  );
  const submitForm = form.handleSubmit((values) =>
    save.mutate(values, {
      onSuccess: () => {
        showToast('success', customers.saved);
        allowLeaving();
        navigation.goBack();
      },
      onError: showSubmitError,
    }),
  );

  // A GSTIN starts with its state's code.
  const changeTaxId = (input: string): void => {
    form.setValue('tax_id', input, { shouldDirty: true, shouldValidate: isSubmitted });
    const gstin = usesGst(currency) && createGstinSchema(text).safeParse(input).data;
    if (gstin) form.setValue('state_code', getGstinStateCode(gstin), { shouldDirty: true });
  };

  return (
    <FormScreen
      title={customer ? customers.editCustomer : customers.newCustomer}
      footer={<Button label={customers.save} isLoading={save.isPending} onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label={customers.name} kind="name" autoFocus={!customer} />
      <FormTextField control={control} name="phone" label={customers.phone} kind="phone" autoComplete="off" />
      <DuplicatePhoneWarning phoneInput={phoneInput} customerId={customer?.id} />
      <FormTextField
        control={control}
        name="email"
        label={common.optional(customers.email)}
        kind="email"
        autoComplete="off"
      />
      <FormTextField control={control} name="notes" label={common.optional(customers.notes)} kind="multiline" />
      <SectionHeader title={customers.billing} />
      <FormTextField
        control={control}
        name="tax_id"
        label={common.optional(usesGst(currency) ? customers.gstin : customers.taxId)}
        kind="identifier"
        onChangeText={changeTaxId}
      />
      <FormTextField control={control} name="address" label={common.optional(customers.address)} kind="multiline" />
      {usesGst(currency) && <StateField control={control} name="state_code" />}
    </FormScreen>
  );
}

function EditCustomerLoader({ customerId }: { customerId: string }): ReactElement {
  const query = useApiQuery('/customers/{id}', { path: { id: customerId } });
  return (
    <FormLoader title={useText().customers.editCustomer} query={query}>
      {(customer) => <CustomerForm customer={customer} />}
    </FormLoader>
  );
}

export function CustomerFormScreen({ route }: ScreenPropsOf<'CustomerForm'>): ReactElement {
  const customerId = route.params?.customerId;
  return customerId ? <EditCustomerLoader customerId={customerId} /> : <CustomerForm />;
}

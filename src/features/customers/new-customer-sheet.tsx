import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { RequestBody, Schemas } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useText } from '@/locales/use-text';

import { createContactSchema } from './customer-schema';
import { DuplicatePhoneWarning } from './duplicate-phone-warning';

const PHONE_CHARACTERS = /^[\d\s()+.-]+$/;

interface NewCustomerSheetProps {
  /** What the user searched for, which starts the name or the phone. */
  searchText: string;
  onCreated: (customer: Schemas['Customer']) => void;
  onClose: () => void;
}

/** Creates a customer from a name and a phone number, without leaving the form behind it. */
export function NewCustomerSheet({ searchText, onCreated, onClose }: NewCustomerSheetProps): ReactElement {
  const text = useText();
  const { customers } = text;
  const isPhone = PHONE_CHARACTERS.test(searchText);
  const hasName = searchText !== '' && !isPhone;
  const form = useForm({
    resolver: zodResolver(createContactSchema(text)),
    defaultValues: isPhone ? { name: '', phone: searchText } : { name: searchText, phone: '' },
  });
  const { control } = form;
  const phoneInput = useWatch({ control, name: 'phone' });
  const showSubmitError = useSubmitErrorHandler(form);
  const save = useApiMutation((api, body: RequestBody<'post', '/customers'>, clientId) =>
    api.post('/customers', { body: { ...body, client_id: clientId } }),
  );
  const submitForm = form.handleSubmit((values) =>
    save.mutate(values, {
      onSuccess: (customer) => {
        showToast('success', customers.saved);
        onCreated(customer);
      },
      onError: showSubmitError,
    }),
  );

  return (
    <Sheet
      title={customers.newCustomer}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={customers.save} isLoading={save.isPending} onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label={customers.name} kind="name" autoFocus={!hasName} />
      <FormTextField
        control={control}
        name="phone"
        label={customers.phone}
        kind="phone"
        autoComplete="off"
        autoFocus={hasName}
      />
      <DuplicatePhoneWarning phoneInput={phoneInput} />
    </Sheet>
  );
}

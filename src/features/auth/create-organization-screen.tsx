import type { ReactElement } from 'react';
import { z } from 'zod';

import type { RequestBody } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormScreen } from '@/components/form/form-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { createMemberNameSchema } from '@/features/members/member-fields';
import { createOrganizationShape, CurrencyField, TimeZoneField } from '@/features/settings/organization-fields';
import { getDefaultCurrency, getDeviceTimeZone } from '@/features/settings/time-zones';
import { useRecordForm } from '@/hooks/use-record-form';
import { useText } from '@/locales/use-text';
import { useSessionActions } from '@/session/use-session';

export function CreateOrganizationScreen(): ReactElement {
  const text = useText();
  const labels = text.auth.create;
  const actions = useSessionActions();
  const timezone = getDeviceTimeZone();
  const schema = z.object({
    ...createOrganizationShape(text),
    owner_name: createMemberNameSchema(text, { isRequired: false }),
  });
  const { form } = useRecordForm(schema, {
    name: '',
    owner_name: '',
    currency: getDefaultCurrency(timezone),
    timezone,
  });
  const showSubmitError = useSubmitErrorHandler(form);
  // Success replaces this screen, so the toast cannot wait for the mutation's callback.
  const create = useApiMutation(async (_, body: RequestBody<'post', '/organizations'>, clientId) => {
    await actions.createOrganization({ ...body, client_id: clientId });
    showToast('success', labels.created(body.name));
  });
  const submitForm = form.handleSubmit((body) => create.mutate(body, { onError: showSubmitError }));

  return (
    <FormScreen
      title={labels.title}
      subtitle={labels.subtitle}
      footer={<Button label={labels.submit} isLoading={create.isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        kind="name"
        label={text.settings.name}
        placeholder={labels.namePlaceholder}
        autoFocus
      />
      <FormTextField
        control={form.control}
        name="owner_name"
        kind="name"
        autoComplete="name"
        label={labels.ownerName}
        hint={labels.ownerNameHint}
      />
      <CurrencyField control={form.control} name="currency" />
      <TimeZoneField control={form.control} name="timezone" />
    </FormScreen>
  );
}

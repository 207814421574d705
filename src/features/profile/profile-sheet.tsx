import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { RequestBody } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { createMemberNameSchema } from '@/features/members/member-fields';
import { allowEmpty, createPhoneSchema } from '@/lib/field-schemas';
import { useText } from '@/locales/use-text';
import { useMember, useSessionActions } from '@/session/use-session';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const text = useText();
  const { profile } = text;
  const member = useMember();
  const actions = useSessionActions();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        name: createMemberNameSchema(text, { isRequired: true }),
        phone: allowEmpty(createPhoneSchema(text)),
      }),
    ),
    defaultValues: { name: member.name, phone: member.phone },
  });
  const showSubmitError = useSubmitErrorHandler(form);
  const save = useApiMutation(async (api, body: RequestBody<'patch', '/me'>) => {
    await api.patch('/me', { body });
    await actions.refresh();
  });
  const submitForm = form.handleSubmit((body) =>
    save.mutate(body, {
      onSuccess: () => {
        showToast('success', profile.saved);
        onClose();
      },
      onError: showSubmitError,
    }),
  );

  return (
    <Sheet
      title={profile.details}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={text.common.save} isLoading={save.isPending} onPress={submitForm} />}
    >
      <FormTextField control={form.control} name="name" kind="name" autoComplete="name" label={profile.name} />
      <FormTextField control={form.control} name="phone" kind="phone" label={profile.phone} />
    </Sheet>
  );
}

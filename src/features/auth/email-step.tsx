import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApiMutation } from '@/api/use-api-mutation';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormTextField } from '@/components/form/form-text-field';
import { Text } from '@/components/ui/text';
import { createEmailSchema } from '@/lib/field-schemas';
import { useText } from '@/locales/use-text';
import { useSessionActions } from '@/session/use-session';

import { AuthFrame } from './auth-frame';
import { SubmitButton } from './submit-button';

export function EmailStep({ defaultEmail }: { defaultEmail: string }): ReactElement {
  const text = useText();
  const labels = text.auth.email;
  const actions = useSessionActions();
  const form = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(text) })),
    defaultValues: { email: defaultEmail },
  });
  const showSubmitError = useSubmitErrorHandler(form);
  const requestCode = useApiMutation((_, email: string) => actions.requestCode(email));
  const submitForm = form.handleSubmit(({ email }) => requestCode.mutate(email, { onError: showSubmitError }));

  return (
    <AuthFrame title={labels.title} message={labels.message}>
      <FormTextField
        control={form.control}
        name="email"
        kind="email"
        label={labels.label}
        placeholder={labels.placeholder}
        returnKeyType="go"
        onSubmitEditing={() => !requestCode.isPending && submitForm()}
      />
      <SubmitButton label={labels.submit} request={requestCode} onSubmit={submitForm} />
      <Text variant="caption" className="text-center">
        {labels.note}
      </Text>
    </AuthFrame>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { RequestBody } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { showToast } from '@/components/ui/toast';
import { useRecordForm } from '@/hooks/use-record-form';
import { pickChangedValues } from '@/lib/changed-values';
import { useSessionActions } from '@/session/use-session';

type OrganizationChanges = RequestBody<'patch', '/organization'>;

interface OrganizationForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submitForm: () => void;
  isSaving: boolean;
}

/** A settings form. Submitting saves the changed fields, reloads the session's organization and leaves the screen. */
export function useOrganizationForm<Values extends FieldValues, Output extends OrganizationChanges>(
  schema: z.ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
  successMessage: string,
): OrganizationForm<Values, Output> {
  const navigation = useNavigation();
  const actions = useSessionActions();
  const { form, allowLeaving } = useRecordForm(schema, initialValues);
  const { dirtyFields } = form.formState;
  const showSubmitError = useSubmitErrorHandler(form);
  const save = useApiMutation(async (api, body: OrganizationChanges) => {
    await api.patch('/organization', { body });
    await actions.refresh();
  });

  const submitForm = form.handleSubmit((values) =>
    save.mutate(pickChangedValues(values, dirtyFields), {
      onSuccess: () => {
        showToast('success', successMessage);
        allowLeaving();
        navigation.goBack();
      },
      onError: showSubmitError,
    }),
  );
  return { form, submitForm, isSaving: save.isPending };
}

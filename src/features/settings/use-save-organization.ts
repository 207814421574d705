import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { RequestBody } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { showToast } from '@/components/ui/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { pickChangedValues } from '@/lib/changed-values';
import { useSessionActions } from '@/session/use-session';

type OrganizationChanges = RequestBody<'patch', '/organization'>;

/** Saves the changed fields of a settings `form`, reloads the session's organization and leaves the screen. */
export function useSaveOrganization<Values extends FieldValues, Output extends OrganizationChanges>(
  form: UseFormReturn<Values, unknown, Output>,
  successMessage: string,
): { submitForm: () => void; isSaving: boolean } {
  const navigation = useNavigation();
  const actions = useSessionActions();
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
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
  return { submitForm, isSaving: save.isPending };
}

import { getQueryKey } from '@/api/query-keys';
import { useApiMutation } from '@/api/use-api-mutation';
import { useErrorToast } from '@/api/use-error-toast';
import { confirmAction } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useText } from '@/locales/use-text';

interface CustomerArchive {
  archiveCustomer: () => Promise<void>;
  restoreCustomer: () => void;
  isSaving: boolean;
}

export function useCustomerArchive(customerId: string): CustomerArchive {
  const { customers } = useText();
  const showError = useErrorToast();
  const path = { id: customerId };
  const update = useApiMutation(
    (api, archived: boolean) => api.patch('/customers/{id}', { path, body: { archived } }),
    { getUpdatedKey: () => getQueryKey('/customers/{id}', { path }) },
  );
  const setArchived = (isArchived: boolean): void =>
    update.mutate(isArchived, {
      onSuccess: () => showToast('success', isArchived ? customers.archiveDone : customers.restoreDone),
      onError: showError,
    });

  return {
    archiveCustomer: async () => {
      if (await confirmAction({ ...customers.archiveDialog, isDestructive: true })) setArchived(true);
    },
    restoreCustomer: () => setArchived(false),
    isSaving: update.isPending,
  };
}

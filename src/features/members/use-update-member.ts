import { getQueryKey } from '@/api/query-keys';
import type { RequestBody } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useErrorToast } from '@/api/use-error-toast';
import { showToast } from '@/components/ui/toast';
import { useMember, useSessionActions } from '@/session/use-session';

type MemberChanges = RequestBody<'patch', '/members/{id}'>;

interface UpdateOptions {
  successMessage: string;
  onSuccess?: () => void;
  /** Defaults to a toast with the cause. */
  onError?: (error: unknown) => void;
}

interface MemberUpdate {
  updateMember: (changes: MemberChanges, options: UpdateOptions) => void;
  isSaving: boolean;
}

/** Saves changes to a member. A change to the signed-in member also reloads the session, which holds their role. */
export function useUpdateMember(memberId: string): MemberUpdate {
  const showError = useErrorToast();
  const actions = useSessionActions();
  const isSelf = useMember().id === memberId;
  const path = { id: memberId };
  const update = useApiMutation(
    async (api, body: MemberChanges) => {
      const member = await api.patch('/members/{id}', { path, body });
      if (isSelf) await actions.refresh();
      return member;
    },
    { getUpdatedKey: () => getQueryKey('/members/{id}', { path }) },
  );

  return {
    isSaving: update.isPending,
    // A change to the member's own role unmounts the screen, after which the callbacks of `mutate` would not run.
    updateMember: (changes, { successMessage, onSuccess, onError = showError }) =>
      void update.mutateAsync(changes).then(() => {
        showToast('success', successMessage);
        onSuccess?.();
      }, onError),
  };
}

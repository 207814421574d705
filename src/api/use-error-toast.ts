import { showToast } from '@/components/ui/toast';

import { useErrorMessage } from './use-error-message';

/** Returns the function that shows the cause of a failed action as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast('error', getErrorMessage(error));
}

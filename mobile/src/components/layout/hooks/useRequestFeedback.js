import { useCallback } from 'react';

import { useToast } from '../../../context/ToastContext';
import { getErrorMessage } from '../../../i18n/errorMessages';

/**
 * Returns `awaitRequest(request, successMessage)`, which awaits a mutation, shows its error or the
 * optional `successMessage` in a toast, and resolves to whether it succeeded.
 */
const useRequestFeedback = () => {
  const showToast = useToast();

  return useCallback(
    async (request, successMessage) => {
      const { error } = await request;
      if (error) showToast(getErrorMessage(error), { tone: 'error' });
      else if (successMessage) showToast(successMessage, { tone: 'success' });
      return !error;
    },
    [showToast],
  );
};

export default useRequestFeedback;

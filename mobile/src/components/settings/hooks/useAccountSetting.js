import { useUpdateAccountMutation } from '../../../api/accountApi';
import useAccount from '../../../state/hooks/useAccount';
import useRequestFeedback from '../../layout/hooks/useRequestFeedback';

/**
 * Returns `[value, saveValue]` for the account's field `fieldName`. A new value shows at once, and
 * reverts with an error toast when it cannot be saved.
 */
const useAccountSetting = (fieldName) => {
  const account = useAccount();
  const awaitRequest = useRequestFeedback();
  const [updateAccount, { isLoading, originalArgs }] = useUpdateAccountMutation();

  const saveValue = (value) => awaitRequest(updateAccount({ [fieldName]: value }));

  return [(isLoading ? originalArgs : account)[fieldName], saveValue];
};

export default useAccountSetting;

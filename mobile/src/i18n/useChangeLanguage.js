import { useDispatch, useSelector } from 'react-redux';

import { selectAccount, useUpdateAccountMutation } from '../api/accountApi';
import useRequestFeedback from '../components/layout/hooks/useRequestFeedback';
import { setAppLanguage } from '../state/settingsSlice';

/**
 * Returns `changeLanguage(language)`.
 * For a member with a profile it saves the language first, so that translations follow it.
 */
const useChangeLanguage = () => {
  const dispatch = useDispatch();
  const awaitRequest = useRequestFeedback();
  const hasProfile = useSelector((state) => Boolean(selectAccount(state)?.profile));
  const [updateAccount] = useUpdateAccountMutation();

  return async (language) => {
    if (hasProfile && !(await awaitRequest(updateAccount({ language })))) return;
    dispatch(setAppLanguage(language));
  };
};

export default useChangeLanguage;

import { useLayoutEffect } from 'react';
import { useDispatch } from 'react-redux';

import useAccount from '../state/hooks/useAccount';
import { setAppLanguage } from '../state/settingsSlice';

/** Makes the interface follow the account's language, into which the server translates. */
const useAccountLanguage = () => {
  const dispatch = useDispatch();
  const { language } = useAccount();

  useLayoutEffect(() => {
    dispatch(setAppLanguage(language));
  }, [dispatch, language]);
};

export default useAccountLanguage;

import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '../../../context/ToastContext';

/** Returns `openLink(url)`, which tells the member when no installed app handles `url`. */
const useOpenLink = () => {
  const { t } = useTranslation();
  const showToast = useToast();

  return async (url) => {
    try {
      await Linking.openURL(url);
    } catch {
      showToast(t('errors.link_unavailable'), { tone: 'error' });
    }
  };
};

export default useOpenLink;

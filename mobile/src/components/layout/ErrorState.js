import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessages';
import EmptyState from './EmptyState';
import useAnnouncement from './hooks/useAnnouncement';

/** Explains a failed request's `error` and offers Retry. */
const ErrorState = ({ error, onRetry, isBusy, children }) => {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon="cloudy-night"
      title={t('common.loadFailed')}
      message={message}
      actionLabel={t('common.retry')}
      onAction={onRetry}
      isBusy={isBusy}
    >
      {children}
    </EmptyState>
  );
};

export default ErrorState;

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '../../../context/ToastContext';
import { getErrorMessage } from '../../../i18n/errorMessages';
import navigationRef from '../../../navigation/navigationRef';
import { saveLikeComment } from '../../../state/likeCommentsSlice';
import { dismissRefusedLike, selectRefusedLike } from '../../../state/outbox';
import { getStoreReason } from '../utils/swipeActions';

/** Says why the server refused a queued like, and saves its comment for the returned card. */
const useRefusedLikeListener = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const refusedLike = useSelector(selectRefusedLike);

  useEffect(() => {
    if (!refusedLike) return;
    const { id, profile, comment, priority, error } = refusedLike;
    const { userId, name } = profile;

    if (error.code !== 'not_found') dispatch(saveLikeComment({ userId, comment }));
    dispatch(dismissRefusedLike(id));
    showToast(t('feed.likeRefused', { name, reason: getErrorMessage(error) }), { tone: 'error' });
    if (error.code === 'limit')
      navigationRef.navigate('Store', { reason: getStoreReason(priority) });
  }, [dispatch, refusedLike, showToast, t]);
};

export default useRefusedLikeListener;

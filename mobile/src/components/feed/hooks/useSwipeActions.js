import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { useToast } from '../../../context/ToastContext';
import { getErrorMessage } from '../../../i18n/errorMessages';
import useAccount from '../../../state/hooks/useAccount';
import useServerNow from '../../../state/hooks/useServerNow';
import {
  removeLikeComment,
  saveLikeComment,
  selectLikeComment,
} from '../../../state/likeCommentsSlice';
import { queueLike, queuePass, selectAllowance } from '../../../state/outbox';
import { getStoreReason } from '../utils/swipeActions';

/**
 * Like, Priority Like and pass, for every screen that offers them.
 *
 * `submitSwipe(profile, action, comment?)` returns whether the swipe was queued. With nothing left
 * to spend it opens the Store instead, and saves the comment for the next attempt.
 * `hasConfirmation` adds a toast, for screens where no card flies out.
 */
const useSwipeActions = ({ hasConfirmation = false } = {}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { dispatch, getState } = useStore();
  const isSuspended = useAccount().status === 'suspended';
  const { likesRemaining, likesResetAt, priorityLikeBalance } = useSelector(selectAllowance);
  // The cached count belongs to the previous day once its reset time has passed.
  const hasLimitReset = Date.parse(likesResetAt) <= useServerNow();

  const allowedActions = {
    pass: true,
    like: !isSuspended && (likesRemaining !== 0 || hasLimitReset),
    priorityLike: !isSuspended && priorityLikeBalance > 0,
  };

  const submitSwipe = (profile, action, typedComment) => {
    const { userId, name } = profile;
    const comment = typedComment ?? selectLikeComment(getState(), userId);
    const priority = action === 'priorityLike';

    if (!allowedActions[action]) {
      dispatch(saveLikeComment({ userId, comment }));
      if (isSuspended) showToast(getErrorMessage({ code: 'account_suspended' }), { tone: 'error' });
      else navigation.navigate('Store', { reason: getStoreReason(priority) });
      return false;
    }

    const isPass = action === 'pass';
    impactAsync(isPass ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium);
    dispatch(isPass ? queuePass({ profile }) : queueLike({ profile, comment, priority }));
    dispatch(removeLikeComment(userId));
    if (hasConfirmation && !isPass) showToast(t('feed.likeSent', { name }), { tone: 'success' });
    return true;
  };

  return { allowedActions, submitSwipe };
};

export default useSwipeActions;

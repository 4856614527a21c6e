import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import uuid from 'react-native-uuid';

import { useActivateBoostMutation } from '../../../api/billingApi';
import useAccount from '../../../state/hooks/useAccount';
import useRequestFeedback from '../../layout/hooks/useRequestFeedback';

const useBoostActivation = () => {
  const awaitRequest = useRequestFeedback();
  const { boostUntil } = useAccount();
  const [requestActivation, { isLoading }] = useActivateBoostMutation();
  // A retry after a lost response repeats the id, so the server spends only one Boost.
  const activationIdRef = useRef(null);

  useEffect(() => {
    activationIdRef.current = uuid.v4();
  }, [boostUntil]);

  const activateBoost = async () => {
    const isActivated = await awaitRequest(
      requestActivation({ activationId: activationIdRef.current }),
    );
    if (isActivated) notificationAsync(NotificationFeedbackType.Success);
  };

  return { activateBoost, isActivating: isLoading };
};

export default useBoostActivation;

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOffline } from '../../../state/connectionSlice';
import { selectUnrecordedPurchases } from '../../../state/purchasesSlice';
import {
  purchaseProduct,
  restorePurchases,
  retryUnrecordedPurchases,
} from '../../../state/purchaseThunks';

/**
 * Runs one Store operation at a time. `outcome` is the last `{status, productId, error}`, and
 * `getPurchaseProps` and `restoreProps` give a button its handler and its states.
 */
const usePurchases = () => {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const unrecordedPurchases = useSelector(selectUnrecordedPurchases);
  const [runningOperation, setRunningOperation] = useState(null);
  const [outcome, setOutcome] = useState(null);

  const runOperation = async (operation, thunk) => {
    setOutcome(null);
    setRunningOperation(operation);
    const result = await dispatch(thunk);
    if (result?.status === 'recorded') notificationAsync(NotificationFeedbackType.Success);
    setOutcome(result);
    setRunningOperation(null);
  };

  const getButtonProps = (operation, thunk) => {
    const isBusy = runningOperation === operation;
    // Buying a product whose purchase is not recorded yet would charge the member twice.
    const isUnrecorded = unrecordedPurchases.some(({ productId }) => productId === operation);
    return {
      isBusy,
      disabled: !isBusy && (isOffline || isUnrecorded || runningOperation !== null),
      onPress: () => runOperation(operation, thunk),
    };
  };

  return {
    outcome,
    hasUnrecordedPurchase: unrecordedPurchases.length > 0 && runningOperation === null,
    getPurchaseProps: (productId) => getButtonProps(productId, purchaseProduct(productId)),
    restoreProps: getButtonProps('restore', restorePurchases()),
    retryRecording: () => runOperation('retry', retryUnrecordedPurchases()),
    clearOutcome: () => setOutcome(null),
  };
};

export default usePurchases;

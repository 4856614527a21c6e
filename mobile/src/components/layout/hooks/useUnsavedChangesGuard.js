import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import useConfirmDiscard from './useConfirmDiscard';

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true.
 * Returns `allowLeaving`, to call between a successful save and the navigation that follows it.
 */
const useUnsavedChangesGuard = (hasUnsavedChanges) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
};

export default useUnsavedChangesGuard;

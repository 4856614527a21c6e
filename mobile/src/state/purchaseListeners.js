import { selectCanSynchronize } from './connectionSlice';
import { hasBecomeTrue } from './listenerPredicates';
import { retryUnrecordedPurchases } from './purchaseThunks';

/** Retries on launch, on sign-in, on reconnect and on return to the foreground. */
export const addPurchaseListeners = (startListening) => {
  startListening({
    predicate: hasBecomeTrue(selectCanSynchronize),
    effect: (action, { dispatch }) => dispatch(retryUnrecordedPurchases()),
  });
};

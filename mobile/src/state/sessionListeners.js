import { accountApi } from '../api/accountApi';
import { rejectSession } from '../api/requestEvents';
import { selectIsSignedIn } from './sessionSlice';
import { clearSession, refreshAgedToken } from './sessionThunks';

export const addSessionListeners = (startListening) => {
  startListening({
    actionCreator: rejectSession,
    effect: (action, { dispatch, getState }) => {
      if (selectIsSignedIn(getState())) dispatch(clearSession());
    },
  });

  startListening({
    matcher: accountApi.endpoints.getAccount.matchFulfilled,
    effect: ({ payload: account }, { dispatch }) => dispatch(refreshAgedToken(account.serverTime)),
  });
};

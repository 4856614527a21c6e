import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { checkServerHealth } from '../api/client';
import { reportNoResponse } from '../api/requestEvents';
import {
  markSocketUnavailable,
  selectIsAppActive,
  selectIsOffline,
  selectIsSocketConnected,
  setAppActive,
  setServerReachable,
} from './connectionSlice';
import { hasChanged } from './listenerPredicates';
import { selectIsSignedIn } from './sessionSlice';

const OFFLINE_CHECK_INTERVAL_MS = 3000;
// This exceeds the health check's timeout, so that an outage is reported as offline.
const SOCKET_UNAVAILABLE_DELAY_MS = 10_000;

const selectIsWaitingForSocket = (state) =>
  selectIsSignedIn(state) &&
  selectIsAppActive(state) &&
  !selectIsOffline(state) &&
  !selectIsSocketConnected(state);

const checkForRecovery = () => async (dispatch, getState) => {
  if (selectIsOffline(getState()) && (await checkServerHealth()))
    dispatch(setServerReachable(true));
};

/** Dispatches the changes of the phone's network and of the app state. */
export const addDeviceListeners = (dispatch) => {
  // netinfo's `isInternetReachable` is not used: on iOS it requests a third party's URL, and on
  // Android it is false on any network that fails the system's own check.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    dispatch(isConnected === false ? setServerReachable(false) : checkForRecovery()),
  );

  AppState.addEventListener('change', (appState) => {
    // iOS reports "inactive" under system dialogs, while the app stays visible and connected.
    if (appState !== 'inactive') dispatch(setAppActive(appState === 'active'));
  });
};

/** The app is offline from a network loss or a failed health check until a check succeeds. */
export const addConnectionListeners = (startListening) => {
  // Failures during a check share it, so an outage is detected within the check's timeout.
  startListening({
    actionCreator: reportNoResponse,
    effect: async (action, { dispatch, getState, subscribe, unsubscribe }) => {
      if (selectIsOffline(getState())) return;
      unsubscribe();
      if (!(await checkServerHealth())) dispatch(setServerReachable(false));
      subscribe();
    },
  });

  startListening({
    predicate: hasChanged(selectIsOffline),
    effect: async (action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      while (selectIsOffline(getState())) {
        await delay(OFFLINE_CHECK_INTERVAL_MS);
        await dispatch(checkForRecovery());
      }
    },
  });

  startListening({
    predicate: hasChanged(selectIsWaitingForSocket),
    effect: async (action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      if (!selectIsWaitingForSocket(getState())) return;
      await delay(SOCKET_UNAVAILABLE_DELAY_MS);
      dispatch(markSocketUnavailable());
    },
  });

  // After a network loss, an open socket would only fail at its next heartbeat.
  startListening({
    predicate: hasChanged(selectIsOffline),
    effect: (action, { extra: { socket }, getState }) => {
      if (selectIsOffline(getState())) socket.disconnect();
      else if (selectIsSignedIn(getState())) socket.connect();
    },
  });
};

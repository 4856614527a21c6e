import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { reportNoResponse } from '../api/requestEvents';
import { setAppActive, setServerReachable, selectIsOffline } from './connectionSlice';
import { hasChanged } from './listenerPredicates';
import { selectIsSignedIn } from './sessionSlice';

const HEALTH_CHECK_TIMEOUT_MS = 8000;
const OFFLINE_CHECK_INTERVAL_MS = 3000;

/** Tracks the app state, and whether the server is reachable. If not, the app is offline. */
export const addConnectionListeners = (startListening, dispatch, apiUrl) => {
  // Until the first failure, the app's own requests and heartbeats show that the server responds.
  let isHealthCheckEnabled = false;

  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => {
      // Android also reports its own verdict, and netinfo emits no event to correct a wrong one.
      dispatch(setServerReachable(response.ok));
      return response.ok;
    },
    reachabilityRequestTimeout: HEALTH_CHECK_TIMEOUT_MS,
    reachabilityShortTimeout: OFFLINE_CHECK_INTERVAL_MS,
    reachabilityShouldRun: () => isHealthCheckEnabled,
  });

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) isHealthCheckEnabled = true;
    // `isInternetReachable` is null while a check is in flight.
    if (isHealthCheckEnabled && typeof isInternetReachable === 'boolean') {
      dispatch(setServerReachable(isInternetReachable));
    }
  });

  AppState.addEventListener('change', (appState) => {
    // iOS reports "inactive" under system dialogs, while the app stays visible and connected.
    if (appState !== 'inactive') dispatch(setAppActive(appState === 'active'));
  });

  startListening({
    actionCreator: reportNoResponse,
    effect: (action, { getState }) => {
      isHealthCheckEnabled = true;
      if (!selectIsOffline(getState())) NetInfo.refresh();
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

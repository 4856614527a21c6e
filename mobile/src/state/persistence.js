import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTransform, persistReducer } from 'redux-persist';

import { markSignedOut } from './sessionSlice';

/**
 * Stores a slice under its own key, so that a large cache is not rewritten for each keystroke and
 * an unreadable cache cannot take the outbox with it.
 *
 * `whitelist` names the stored fields, and `trim(value)` bounds each of them. State
 * that was stored with another `version` is discarded.
 */
export const persistDeviceSlice = (
  { reducerPath, reducer },
  { whitelist, trim, version = 1 } = {},
) =>
  persistReducer(
    {
      key: reducerPath,
      storage: AsyncStorage,
      version,
      migrate: async (storedState) =>
        storedState?._persist?.version === version ? storedState : undefined,
      whitelist,
      transforms: trim ? [createTransform(trim, null, { whitelist })] : [],
      // After its default timeout, redux-persist overwrites the stored state with the initial one.
      timeout: 0,
    },
    reducer,
  );

/** Like `persistDeviceSlice`, for a slice that sign-out erases. */
export const persistAccountSlice = ({ reducerPath, reducer }, options) =>
  persistDeviceSlice({ reducerPath, reducer: resetOnSignOut(reducer) }, options);

export const resetOnSignOut = (reducer) => (state, action) =>
  reducer(markSignedOut.match(action) ? undefined : state, action);

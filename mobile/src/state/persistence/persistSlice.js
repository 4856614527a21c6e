import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMigrate, createTransform, persistReducer } from 'redux-persist';

import { markSignedOut } from '../sessionSlice';

const FIRST_VERSION = 1;

/**
 * Stores a slice under its own key, so that a large cache is not rewritten for each keystroke and
 * an unreadable cache does not affect the outbox.
 *
 * `whitelist` names the stored fields, and `trim(value)` bounds each of them. `migrations[N]`
 * converts the state of version N - 1 to version N, and the highest N is the current version.
 */
export const persistDeviceSlice = (
  { reducerPath, reducer },
  { whitelist, trim, migrations = {} } = {},
) =>
  persistReducer(
    {
      key: reducerPath,
      storage: AsyncStorage,
      version: Math.max(FIRST_VERSION, ...Object.keys(migrations).map(Number)),
      migrate: createMigrate(migrations),
      whitelist,
      transforms: trim ? [createTransform(trim, null, { whitelist })] : [],
      // After its default timeout, redux-persist overwrites the stored state with the initial one.
      timeout: 0,
    },
    reducer,
  );

export const resetOnSignOut = (reducer) => (state, action) =>
  reducer(markSignedOut.match(action) ? undefined : state, action);

/** Like `persistDeviceSlice`, for a slice that sign-out erases. */
export const persistAccountSlice = ({ reducerPath, reducer }, options) =>
  persistDeviceSlice({ reducerPath, reducer: resetOnSignOut(reducer) }, options);

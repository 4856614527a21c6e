import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { baseApi } from '../api/baseApi';
import { apiClient } from '../api/client';
import { createSocketClient } from '../api/socketClient';
import { celebrationsSlice } from './celebrationsSlice';
import { clockSlice } from './clockSlice';
import { addConnectionListeners } from './connectionListeners';
import { connectionSlice } from './connectionSlice';
import { addConversationListeners } from './conversations/conversationListeners';
import { conversationsSlice } from './conversations/conversationsSlice';
import { draftsSlice } from './conversations/draftsSlice';
import { deviceSlice } from './deviceSlice';
import { excludedProfilesSlice } from './excludedProfilesSlice';
import { likeCommentsSlice } from './likeCommentsSlice';
import { onboardingSlice } from './onboardingSlice';
import { addOutboxListener } from './outbox/outboxListener';
import { outboxSlice } from './outbox/outboxSlice';
import { persistAccountSlice, persistDeviceSlice, resetOnSignOut } from './persistence';
import {
  trimConversations,
  trimExcludedUserIds,
  trimQueries,
  trimTranslations,
} from './persistenceLimits';
import { purchasesSlice } from './purchasesSlice';
import { addPurchaseListener } from './purchaseThunks';
import { addRefetchListeners } from './refetchListeners';
import { addSessionListeners } from './sessionListeners';
import { sessionSlice } from './sessionSlice';
import { restoreSession } from './sessionThunks';
import { settingsSlice } from './settingsSlice';
import { addSocketListeners } from './socketListeners';
import { translationsSlice } from './translationsSlice';
import { addVisibilityListeners } from './visibilityListeners';

const createReducers = () => ({
  connection: connectionSlice.reducer,
  purchases: persistDeviceSlice(purchasesSlice),
  session: persistDeviceSlice(sessionSlice, { whitelist: ['accountId'] }),
  settings: persistDeviceSlice(settingsSlice),

  api: persistAccountSlice(baseApi, { whitelist: ['queries'], trim: trimQueries }),
  celebrations: resetOnSignOut(celebrationsSlice.reducer),
  clock: persistAccountSlice(clockSlice),
  conversations: persistAccountSlice(conversationsSlice, {
    whitelist: ['byId'],
    trim: trimConversations,
  }),
  device: persistAccountSlice(deviceSlice),
  drafts: persistAccountSlice(draftsSlice),
  excludedProfiles: persistAccountSlice(excludedProfilesSlice, {
    whitelist: ['userIds'],
    trim: trimExcludedUserIds,
  }),
  likeComments: persistAccountSlice(likeCommentsSlice),
  onboarding: persistAccountSlice(onboardingSlice),
  outbox: persistAccountSlice(outboxSlice),
  translations: persistAccountSlice(translationsSlice, {
    whitelist: ['resultsByKey'],
    trim: trimTranslations,
  }),
});

/** Creates the store, restores the persisted state and resumes the stored session. */
export const createAppStore = (services) => {
  apiClient.defaults.baseURL = services.apiUrl;
  const socket = createSocketClient(services.apiUrl);
  const extra = { services, socket, flushState: () => persistor.flush() };
  const { middleware: listenerMiddleware, startListening } = createListenerMiddleware({ extra });

  const store = configureStore({
    reducer: createReducers(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks traverse every cached message on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(baseApi.middleware),
  });

  addConnectionListeners(startListening, store.dispatch, services.apiUrl);
  addConversationListeners(startListening);
  addOutboxListener(startListening);
  addPurchaseListener(startListening);
  addRefetchListeners(startListening);
  addSessionListeners(startListening);
  addSocketListeners(socket, store.dispatch);
  addVisibilityListeners(startListening);

  const persistor = persistStore(store, null, () => store.dispatch(restoreSession()));
  return { store, persistor };
};

import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { baseApi } from '../api/baseApi';
import { apiClient } from '../api/client';
import { createSocketClient } from '../api/socketClient';
import { addConnectionListeners, addDeviceListeners } from './connectionListeners';
import { addConversationListeners } from './conversations/conversationListeners';
import { addFeedListeners } from './feedListeners';
import { addOutboxListeners } from './outbox/outboxListeners';
import { addPurchaseListeners } from './purchaseListeners';
import { createReducers } from './reducers';
import { addRefetchListeners } from './refetchListeners';
import { addSessionListeners } from './sessionListeners';
import { restoreSession } from './sessionThunks';
import { addSocketListeners } from './socketListeners';
import { addVisibilityListeners } from './visibilityListeners';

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

  addConnectionListeners(startListening);
  addConversationListeners(startListening);
  addDeviceListeners(store.dispatch);
  addFeedListeners(startListening);
  addOutboxListeners(startListening);
  addPurchaseListeners(startListening);
  addRefetchListeners(startListening);
  addSessionListeners(startListening);
  addSocketListeners(socket, store.dispatch);
  addVisibilityListeners(startListening);

  const persistor = persistStore(store, null, () => store.dispatch(restoreSession()));
  return { store, persistor };
};

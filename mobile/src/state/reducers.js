import { baseApi } from '../api/baseApi';
import { celebrationsSlice } from './celebrationsSlice';
import { clockSlice } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { conversationsSlice } from './conversations/conversationsSlice';
import { draftsSlice } from './conversations/draftsSlice';
import { deviceSlice } from './deviceSlice';
import { excludedProfilesSlice } from './excludedProfilesSlice';
import { likeCommentsSlice } from './likeCommentsSlice';
import { onboardingSlice } from './onboardingSlice';
import { outboxSlice } from './outbox/outboxSlice';
import {
  trimConversations,
  trimDrafts,
  trimExcludedUserIds,
  trimQueries,
  trimTranslations,
} from './persistence/limits';
import {
  persistAccountSlice,
  persistDeviceSlice,
  resetOnSignOut,
} from './persistence/persistSlice';
import { purchasesSlice } from './purchasesSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { translationsSlice } from './translationsSlice';

/**
 * Every release must open the state that earlier releases have stored. A change to the format of a
 * persisted slice needs its `migrations` option here, and a new file in persistence/fixtures.
 */
export const createReducers = () => ({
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
  drafts: persistAccountSlice(draftsSlice, { whitelist: ['texts', 'languages'], trim: trimDrafts }),
  excludedProfiles: persistAccountSlice(excludedProfilesSlice, {
    whitelist: ['userIds'],
    trim: trimExcludedUserIds,
  }),
  likeComments: persistAccountSlice(likeCommentsSlice, {
    whitelist: ['byUserId'],
    trim: trimDrafts,
  }),
  onboarding: persistAccountSlice(onboardingSlice),
  outbox: persistAccountSlice(outboxSlice),
  translations: persistAccountSlice(translationsSlice, {
    whitelist: ['resultsByKey'],
    trim: trimTranslations,
  }),
});

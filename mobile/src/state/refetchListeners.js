import { selectAccount } from '../api/accountApi';
import { invalidateTags } from '../api/baseApi';
import { selectCanSynchronize, selectWasInterrupted } from './connectionSlice';
import { selectOpenConversationId } from './conversations/conversationsSlice';
import { catchUpConversation } from './conversations/conversationThunks';
import { hasBecomeTrue } from './listenerPredicates';

const TRANSLATED_TAGS = [
  'Feed',
  'Likes',
  'Match',
  'Matches',
  'Picks',
  'Profile',
  'Report',
  'TranslationCheck',
];

/** Conversations other than the open one catch up when they are opened. */
const refetchTranslatedData = () => (dispatch, getState) => {
  dispatch(invalidateTags(TRANSLATED_TAGS));
  const conversationId = selectOpenConversationId(getState());
  if (conversationId) dispatch(catchUpConversation(conversationId));
};

const hasAccountFieldChanged = (fieldName) => (action, state, previousState) => {
  const account = selectAccount(state);
  const previousAccount = selectAccount(previousState);
  return Boolean(account && previousAccount) && account[fieldName] !== previousAccount[fieldName];
};

/** Becomes true on reconnect and on return to the foreground. */
const selectHasResumed = (state) => selectWasInterrupted(state) && selectCanSynchronize(state);

/** Refetches cached data at the moments when socket events have not kept it current. */
export const addRefetchListeners = (startListening) => {
  startListening({
    predicate: hasBecomeTrue(selectHasResumed),
    effect: (action, { dispatch }) => {
      dispatch(invalidateTags(['Account']));
      dispatch(refetchTranslatedData());
    },
  });

  startListening({
    predicate: hasAccountFieldChanged('language'),
    effect: (action, { dispatch }) => dispatch(refetchTranslatedData()),
  });

  startListening({
    predicate: hasAccountFieldChanged('tier'),
    effect: (action, { dispatch }) => dispatch(invalidateTags(['Likes'])),
  });
};

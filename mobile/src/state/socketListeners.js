import { invalidateTags } from '../api/baseApi';
import { rejectSession, reportNoResponse } from '../api/requestEvents';
import { markSocketConnected, markSocketDisconnected } from './connectionSlice';
import { receiveLiveMessage } from './conversations/conversationThunks';
import { receiveMatch, removeMatch } from './conversations/matchesCache';
import { storeTranslations } from './translationsSlice';

const SESSION_ERROR_CODES = ['unauthorized', 'account_banned'];

/** Dispatches an action for each socket event. */
export const addSocketListeners = (socket, dispatch) => {
  socket.on('connect', () => dispatch(markSocketConnected()));

  socket.on('connect_error', ({ data: error }) => {
    if (SESSION_ERROR_CODES.includes(error?.code)) dispatch(rejectSession(error));
    else dispatch(reportNoResponse());
  });

  socket.on('disconnect', (reason) => {
    dispatch(markSocketDisconnected());
    // The server closes the sockets of a revoked token, and GET /me then returns the cause.
    if (reason === 'io server disconnect') dispatch(invalidateTags(['Account']));
    else if (reason !== 'io client disconnect') dispatch(reportNoResponse());
  });

  socket.on('message:new', (message) => dispatch(receiveLiveMessage(message)));
  socket.on('message:translated', ({ text }) => dispatch(storeTranslations([text])));
  socket.on('translation:ready', ({ translations }) => dispatch(storeTranslations(translations)));
  socket.on('match:new', (match) => dispatch(receiveMatch(match)));
  socket.on('match:ended', ({ id }) => dispatch(removeMatch(id)));
  socket.on('like:new', () => dispatch(invalidateTags(['Likes'])));
  socket.on('account:updated', () => dispatch(invalidateTags(['Account'])));
};

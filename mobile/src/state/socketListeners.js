import { invalidateTags } from '../api/baseApi';
import { serverDidNotRespond, sessionRejected } from '../api/requestEvents';
import { socketConnected, socketDisconnected } from './connectionSlice';
import { receiveLiveMessage } from './conversations/conversationThunks';
import { receiveMatch, removeMatch } from './conversations/matchesCache';
import { translationsReceived } from './translationsSlice';

const SESSION_ERROR_CODES = ['unauthorized', 'account_banned'];

/** Dispatches an action for each socket event. */
export const addSocketListeners = (socket, dispatch) => {
  socket.on('connect', () => dispatch(socketConnected()));

  socket.on('connect_error', ({ data: error }) => {
    if (SESSION_ERROR_CODES.includes(error?.code)) dispatch(sessionRejected(error));
    else dispatch(serverDidNotRespond());
  });

  socket.on('disconnect', (reason) => {
    dispatch(socketDisconnected());
    // The server closes the sockets of a revoked token, and GET /me then returns the cause.
    if (reason === 'io server disconnect') dispatch(invalidateTags(['Account']));
    else if (reason !== 'io client disconnect') dispatch(serverDidNotRespond());
  });

  socket.on('message:new', (message) => dispatch(receiveLiveMessage(message)));
  socket.on('message:translated', ({ text }) => dispatch(translationsReceived([text])));
  socket.on('translation:ready', ({ translations }) =>
    dispatch(translationsReceived(translations)),
  );
  socket.on('match:new', (match) => dispatch(receiveMatch(match)));
  socket.on('match:ended', ({ id }) => dispatch(removeMatch(id)));
  socket.on('like:new', () => dispatch(invalidateTags(['Likes'])));
  socket.on('account:updated', () => dispatch(invalidateTags(['Account'])));
};

import { createAction } from '@reduxjs/toolkit';

/** A request or the socket got no response. */
export const serverDidNotRespond = createAction('request/serverDidNotRespond');

/** The server rejected the current token or reported a ban. The payload is the error. */
export const sessionRejected = createAction('request/sessionRejected');

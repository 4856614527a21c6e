import { createAction } from '@reduxjs/toolkit';

/** A request or the socket got no response. */
export const reportNoResponse = createAction('request/reportNoResponse');

/** The server rejected the current token or reported a ban. The payload is the error. */
export const rejectSession = createAction('request/rejectSession');

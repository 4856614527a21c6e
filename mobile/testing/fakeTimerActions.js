/** Actions that also run the requests and timers that they start. They require fake timers. */

import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './device';
import { fakeSocket } from './fakeSocket';

const SHEET_TRANSITION_MS = 300;

export const pressAndWait = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(SHEET_TRANSITION_MS);
};

export const dispatchAndWait = async (store, action) => {
  await act(async () => store.dispatch(action));
  await advanceTime();
};

export const emitAndWait = async (eventName, payload) => {
  await act(async () => fakeSocket.emit(eventName, payload));
  await advanceTime();
};

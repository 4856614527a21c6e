import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

export const pressControl = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name }));

export const pressButton = (name) => pressControl('button', name);

export const enterText = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

/** Presses the last button called `name`, because a dialog renders after the screen. */
export const answerDialog = async (name) =>
  userEvent.press((await screen.findAllByRole('button', { name })).at(-1));

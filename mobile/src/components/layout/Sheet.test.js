import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderWithProviders } from '../../../testing/renderWithProviders';
import Button from './Button';
import Sheet from './Sheet';

const dragSheet = async (translationY) => {
  const handleClose = jest.fn();
  await renderWithProviders(<Sheet isVisible title="Options" onClose={handleClose} />);
  await act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY }]));
  return handleClose;
};

test('a long drag asks to close the sheet', async () => {
  expect(await dragSheet(200)).toHaveBeenCalledTimes(1);
});

test('a short drag leaves the sheet open', async () => {
  expect(await dragSheet(20)).not.toHaveBeenCalled();
});

test('a closed sheet is removed after its transition', async () => {
  const { rerenderAsync } = await renderWithProviders(<Sheet isVisible title="Options" />);

  await rerenderAsync(<Sheet isVisible={false} title="Options" />);

  await waitFor(() => expect(screen.queryByText('Options')).toBeNull());
});

test('a closing sheet ignores presses', async () => {
  const handlePress = jest.fn();
  const footer = <Button label="Continue" onPress={handlePress} />;
  const { rerenderAsync } = await renderWithProviders(<Sheet isVisible footer={footer} />);
  const button = screen.getByRole('button', { name: 'Continue' });

  await rerenderAsync(<Sheet isVisible={false} footer={footer} />);
  await fireEventAsync.press(button);

  expect(handlePress).not.toHaveBeenCalled();
});

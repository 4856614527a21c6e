import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderWithProviders } from '../../../testing/renderWithProviders';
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

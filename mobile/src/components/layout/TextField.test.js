import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing/renderWithProviders';
import TextField from './TextField';

const renderComment = (value) =>
  renderWithProviders(<TextField label="Comment" value={value} maxCodePoints={200} />);

test('200 emoji fit a limit of 200', async () => {
  await renderComment('🌷'.repeat(200));

  expect(screen.getByText('200/200')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('201 emoji get an error that names the limit', async () => {
  await renderComment('🌷'.repeat(201));

  expect(screen.getByRole('alert')).toHaveTextContent(/limit is 200/);
});

import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing/renderWithProviders';
import Photo from './Photo';

const renderSource = async (props) => {
  await renderWithProviders(<Photo url="/media/photos/1/full" label="Portrait" {...props} />);
  return screen.getByLabelText('Portrait').props.source[0];
};

test('a public photo loads from the API address without the token', async () => {
  expect(await renderSource()).toEqual({ uri: 'https://api.example.test/media/photos/1/full' });
});

test('a photo that requires authorization sends the token', async () => {
  const { headers } = await renderSource({ requiresAuthorization: true });

  expect(headers.Authorization).toMatch(/^Bearer /);
});

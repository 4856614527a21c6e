import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import AppErrorBoundary from './AppErrorBoundary';
import AppText from './AppText';

test('Retry on the crash screen renders the app again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  await renderWithProviders(
    <AppErrorBoundary>
      <Content />
    </AppErrorBoundary>,
  );
  Content.mockImplementation(() => <AppText>Recovered</AppText>);

  await pressButton('Retry');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

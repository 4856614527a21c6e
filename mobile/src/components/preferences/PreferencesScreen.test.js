import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { fakeServer } from '../../../testing/fakeServer';
import { enterText, pressButton, pressControl } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import PreferencesScreen from './PreferencesScreen';

const SAVE_ROUTE = 'PUT /preferences';

const renderPreferences = () => {
  fakeServer.respond(SAVE_ROUTE, ({ body }) => body);
  return renderWithProviders(<PreferencesScreen />);
};

const savePreferences = async () => {
  await pressButton('Save and see people');
  return waitFor(() => fakeServer.getRequests(SAVE_ROUTE)[0].body);
};

test('a country found by search is added to the saved countries', async () => {
  await renderPreferences();

  await enterText('Search countries', 'brasil');
  await pressControl('checkbox', 'Brazil');

  expect((await savePreferences()).countries).toEqual(['ES', 'JP', 'BR']);
});

test('"Home country only" saves just the home country', async () => {
  await renderPreferences();

  await pressControl('switch', /Home country only/);

  expect((await savePreferences()).countries).toEqual(['ES']);
});

test('at least one country is required', async () => {
  await renderPreferences();

  await pressButton('Remove Spain');
  await pressButton('Remove Japan');
  await pressButton('Save and see people');

  expect(await screen.findAllByText('Choose at least one country.')).not.toHaveLength(0);
  expect(fakeServer.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('a screen reader can adjust the age range', async () => {
  await renderPreferences();
  const layoutEvent = { nativeEvent: { layout: { width: 300, height: 44 } } };
  await fireEventAsync(screen.getByTestId('age-slider'), 'layout', layoutEvent);

  const thumb = screen.getByRole('adjustable', { name: 'Maximum age' });
  await fireEventAsync(thumb, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await savePreferences()).toMatchObject({ ageMin: 25, ageMax: 39 });
});

test('saving returns to the feed', async () => {
  const { getCurrentRoute } = await renderPreferences();
  await pressControl('checkbox', 'Men');

  await savePreferences();

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Feed' } }),
  );
});

test('a failed save is shown and keeps the edits', async () => {
  await renderPreferences();
  fakeServer.refuse(SAVE_ROUTE, 503, { code: 'service_unavailable' });
  await pressControl('checkbox', 'Men');

  await savePreferences();

  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Men' })).toBeChecked();
});

test('leaving with unsaved edits asks first', async () => {
  await renderPreferences();
  await pressControl('checkbox', 'Men');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

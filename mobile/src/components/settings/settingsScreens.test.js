import { Picker } from '@react-native-picker/picker';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import createTestPush from '../../../testing/createTestPush';
import { buildAccount } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { pressButton, pressControl } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import usePushRegistration from '../notifications/hooks/usePushRegistration';
import LanguageSettingsScreen from './LanguageSettingsScreen';
import NotificationSettingsScreen from './NotificationSettingsScreen';
import TimeSettingsScreen from './TimeSettingsScreen';

beforeEach(() => fakeServer.respond('PATCH /me', ({ body }) => buildAccount(body)));

test('choosing a language saves it', async () => {
  await renderWithProviders(<LanguageSettingsScreen />);

  await pressControl('radio', /Deutsch/);

  expect(fakeServer.getRequestBodies('PATCH /me')).toEqual([{ language: 'de' }]);
});

describe('active hours', () => {
  const pickTime = (label, hour, minute) => {
    const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
    const index = picker.props.children.findIndex(
      ({ props }) => props.value === hour * 60 + minute,
    );
    return fireEventAsync(picker, 'valueChange', hour * 60 + minute, index);
  };

  beforeEach(() => renderWithProviders(<TimeSettingsScreen />));

  test('a range can cross midnight', async () => {
    await pickTime('From', 18, 30);
    await pickTime('Until', 2, 0);
    await pressButton('Save');

    await screen.findByText('Changes saved.');
    expect(fakeServer.getRequestBodies('PATCH /me')[0].activeHours).toEqual({
      startMinute: 1110,
      endMinute: 120,
    });
  });

  test('an empty range cannot be saved', async () => {
    await pickTime('Until', 8, 0);

    expect(screen.getByText('Choose different start and end times.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('notifications', () => {
  const ScreenWithRegistration = () => {
    usePushRegistration();
    return <NotificationSettingsScreen />;
  };

  const renderScreen = (permission) =>
    renderWithProviders(<ScreenWithRegistration />, {
      services: { push: createTestPush({ permission }) },
    });

  test('a switch changes only its own setting', async () => {
    await renderScreen();

    await pressControl('switch', /^Quiet hours/);

    expect(fakeServer.getRequestBodies('PATCH /me')).toEqual([
      { notifications: { likes: true, matches: true, messages: true, quietHours: false } },
    ]);
  });

  test('a switch moves before the server answers', async () => {
    fakeServer.respond('PATCH /me', () => new Promise(() => {}));
    await renderScreen();

    await pressControl('switch', 'New likes');

    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'New likes' })).not.toBeChecked(),
    );
  });

  test('a switch reverts when it cannot be saved', async () => {
    fakeServer.refuse('PATCH /me', 500, { code: 'internal_error' });
    await renderScreen();

    await pressControl('switch', 'New likes');

    await screen.findByText(/Something went wrong/);
    await waitFor(() => expect(screen.getByRole('switch', { name: 'New likes' })).toBeChecked());
  });

  test('Turn on asks for the permission', async () => {
    const { services } = await renderScreen('undetermined');

    await pressButton('Turn on');

    expect(services.push.promptCount).toBe(1);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('a denied permission links to Settings', async () => {
    const { services } = await renderScreen('denied');

    await pressButton('Open Settings');

    expect(services.openSettings).toHaveBeenCalled();
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildOwnProfile } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { answerDialog, enterText, pressButton, pressControl } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import EditProfileScreen from './EditProfileScreen';

const renderScreen = (profileOverrides) =>
  renderWithProviders(<EditProfileScreen />, {
    account: buildAccount({ profile: buildOwnProfile(profileOverrides) }),
  });

const enterName = (name) => enterText('First name', name);

test('Save sends the edited and the unchanged fields, then leaves', async () => {
  fakeServer.respond('PUT /profile', buildAccount());
  const { getCurrentRoute } = await renderScreen();

  await enterName(' Teo ');
  await pressControl('radio', 'Marriage');
  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(fakeServer.getRequests('PUT /profile')[0].body).toEqual({
    name: 'Teo',
    birthDate: '1996-05-14',
    gender: 'man',
    interestedIn: ['woman'],
    homeCountry: 'ES',
    language: 'en',
    timeZone: 'Europe/Madrid',
    interests: ['hiking', 'cooking', 'music'],
    lookingFor: 'marriage',
    distanceApproach: 'visit_often',
    distanceText: 'Long calls and short flights.',
  });
});

test('a blank name is refused without a request', async () => {
  await renderScreen();

  await enterName('  ');
  await pressButton('Save');

  expect(await screen.findByText('Enter your first name.')).toBeOnTheScreen();
  expect(fakeServer.getRequests('PUT /profile')).toEqual([]);
});

test('a failed save keeps the edits', async () => {
  await renderScreen();

  await enterName('Teo');
  await pressButton('Save');

  expect(await screen.findByText(/We can’t reach Same Moon/)).toBeOnTheScreen();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Teo');
});

test('Back asks before discarding edits', async () => {
  const { getCurrentRoute } = await renderScreen();
  await enterName('Teo');

  await pressButton('Back');
  await answerDialog('Keep editing');

  expect(getCurrentRoute().name).toBe('Subject');
});

test('the preview shows unsaved edits', async () => {
  await renderScreen();
  await enterName('Teo');

  await pressButton('Preview');

  expect(screen.getByText(/^Teo/)).toBeOnTheScreen();
});

test.each(['verified', 'pending'])(
  'a %s member can cancel a photo change',
  async (verificationStatus) => {
    await renderScreen({ verificationStatus });

    await pressButton('Photo 1');
    await pressButton('Replace');
    await answerDialog('Cancel');

    expect(fakeServer.getRequests('POST /photos')).toEqual([]);
  },
);

import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildPhoto } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { enterText, pressButton } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { saveOnboardingDraft } from '../../state/onboardingSlice';
import OnboardingScreen from './OnboardingScreen';
import STEPS from './steps';

const ANSWERS = {
  name: 'Ana',
  birthDate: '2000-01-01',
  gender: 'woman',
  interestedIn: ['man'],
  homeCountry: 'ES',
  timeZone: 'Europe/Madrid',
  interests: ['art', 'jazz', 'tea'],
  lookingFor: 'relationship',
  distanceApproach: 'visit_often',
  distanceText: 'Letters and trains.',
};

const renderStep = async (stepKey, { answers, account } = {}) => {
  const view = await renderWithProviders(<></>, {
    account: buildAccount({ profile: null, ...account }),
  });
  const stepIndex = STEPS.findIndex(({ key }) => key === stepKey);
  view.store.dispatch(saveOnboardingDraft({ stepIndex, values: { ...ANSWERS, ...answers } }));
  await view.rerenderAsync(<OnboardingScreen />);
  return view;
};

test('the last step saves the answers of every step with the app language', async () => {
  await renderStep('language');

  for (let index = 1; index < STEPS.length; index += 1) await pressButton('Continue');
  await pressButton('Looks good');

  await waitFor(() =>
    expect(fakeServer.getRequests('PUT /profile')[0].body).toEqual({ ...ANSWERS, language: 'en' }),
  );
});

test.each([
  ['name', { name: ' ' }, 'Enter your first name.'],
  ['birthDate', { birthDate: '1995-02-30' }, /Check the day, month and year/],
  ['gender', { gender: '' }, 'Choose one to continue.'],
  ['interestedIn', { interestedIn: [] }, 'Choose at least one.'],
  ['interests', { interests: ['art'] }, 'Choose 3 to 10 interests.'],
  ['distance', { distanceText: '' }, 'Add a few words.'],
])('the %s step explains a missing or invalid answer', async (stepKey, answers, expectedError) => {
  await renderStep(stepKey, { answers });

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
});

test('an error clears once the answer is corrected', async () => {
  await renderStep('name', { answers: { name: '' } });
  await pressButton('Continue');
  await screen.findByRole('alert');

  await enterText('First name', 'Ana');

  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
});

test('one photo is not enough to continue', async () => {
  await renderStep('photos', { account: { photos: [buildPhoto()] } });

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/at least 2 photos/);
});

test('Continue waits for a running upload', async () => {
  fakeServer.respond('POST /photos', () => new Promise(() => {}));
  const photos = ['a', 'b', 'c', 'd', 'e'].map((id) => buildPhoto({ id }));
  await renderStep('photos', { account: { photos } });

  await pressButton('Add a photo');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Continue' })).toBeBusy());
});

test('a restart resumes on the same step with the typed text', async () => {
  const { rerenderAsync } = await renderStep('language');
  await pressButton('Continue');
  await enterText('First name', 'Lucía');

  await rerenderAsync(<OnboardingScreen key="restarted" />);

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Lucía');
});

test('a field that the server refuses reopens its step with the error', async () => {
  fakeServer.refuse('PUT /profile', 422, { code: 'underage', fields: { birthDate: 'underage' } });
  await renderStep('preview');

  await pressButton('Looks good');

  expect(await screen.findByRole('alert')).toHaveTextContent(/18 or older/);
  expect(screen.getByLabelText('Year')).toHaveDisplayValue('2000');
});

import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { setAppState } from '../../../../testing/device';
import { buildAccount } from '../../../../testing/factories';
import { fakeServer } from '../../../../testing/fakeServer';
import { answerDialog } from '../../../../testing/interactions';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import useTimeZoneOffer from './useTimeZoneOffer';

jest.mock('expo-localization');

const OFFER_TITLE = 'In a new time zone?';

const TimeZoneListener = () => useTimeZoneOffer();

const launchInTimeZone = (timeZone) => {
  getCalendars.mockReturnValue([{ timeZone }]);
  return renderWithProviders(<TimeZoneListener />);
};

const resumeInTimeZone = async (timeZone) => {
  await setAppState('background');
  getCalendars.mockReturnValue([{ timeZone }]);
  await setAppState('active');
};

test('an accepted offer saves the new zone of the device', async () => {
  fakeServer.respond('PATCH /me', ({ body }) => buildAccount(body));
  await launchInTimeZone('Europe/Madrid');

  await resumeInTimeZone('Asia/Tokyo');
  await answerDialog('Update time zone');

  expect(fakeServer.getRequests('PATCH /me')[0].body).toEqual({ timeZone: 'Asia/Tokyo' });
});

test('a declined offer is not repeated', async () => {
  await launchInTimeZone('Europe/Madrid');
  await resumeInTimeZone('Asia/Tokyo');
  await answerDialog('Not now');

  await resumeInTimeZone('Asia/Tokyo');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('there is no offer while the zone of the device is unchanged', async () => {
  await launchInTimeZone('Europe/Lisbon');

  await resumeInTimeZone('Europe/Lisbon');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

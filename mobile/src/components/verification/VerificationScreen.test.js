import { act, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { advanceTime, setAppState } from '../../../testing/device';
import { buildAccount, buildOwnProfile, buildPhoto } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { fakeSocket } from '../../../testing/fakeSocket';
import { pressButton } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import selfieCamera from '../../services/selfieCamera';
import { HEAD_TURN_DURATION_MS } from './hooks/useSelfieScan';
import VerificationScreen from './VerificationScreen';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class CameraView extends jest.requireActual('react').Component {
    takePictureAsync = mockTakePicture;

    componentDidMount() {
      this.props.onCameraReady();
    }

    render() {
      return null;
    }
  },
}));

const setCameraPermission = (granted) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
};

const buildAccountWithStatus = (verificationStatus) =>
  buildAccount({ profile: buildOwnProfile({ verificationStatus }) });

const renderScreen = (account) =>
  renderWithProviders(<VerificationScreen />, { account, services: { selfieCamera } });

const startScan = async () => {
  await renderScreen();
  await pressButton('Agree and continue');
  await pressButton('Start scan');
};

beforeEach(() => {
  jest.useFakeTimers();
  Camera.requestCameraPermissionsAsync.mockClear();
  mockTakePicture.mockReset().mockResolvedValue({ uri: 'file:///frame.jpg' });
  setCameraPermission(true);
  fakeServer.respond('POST /verification', buildAccountWithStatus('pending'));
});

test('the camera permission is requested only after consent', async () => {
  await renderScreen();
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  await pressButton('Agree and continue');

  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a scan takes a forward frame and a head-turn frame, then is pending', async () => {
  await startScan();
  expect(screen.getByText('Turn your head to one side')).toBeOnTheScreen();
  expect(mockTakePicture).toHaveBeenCalledTimes(1);
  fakeServer.respond('GET /me', buildAccountWithStatus('pending'));

  await advanceTime(HEAD_TURN_DURATION_MS);

  expect(await screen.findByText('We’re checking your selfie')).toBeOnTheScreen();
  expect(mockTakePicture).toHaveBeenCalledTimes(2);
});

test('a result that arrives before the upload response is kept', async () => {
  let finishUpload;
  fakeServer.respond(
    'POST /verification',
    () => new Promise((resolve) => (finishUpload = resolve)),
  );
  await startScan();
  await advanceTime(HEAD_TURN_DURATION_MS);
  fakeServer.respond('GET /me', buildAccountWithStatus('verified'));
  await act(async () => fakeSocket.emit('account:updated', {}));
  await advanceTime(1000);

  await act(async () => finishUpload(buildAccountWithStatus('pending')));

  expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
});

test('leaving during a scan uploads nothing', async () => {
  await startScan();

  await pressButton('Back');
  await advanceTime(HEAD_TURN_DURATION_MS);

  expect(fakeServer.getRequests('POST /verification')).toEqual([]);
});

test('a scan that the background interrupts starts again', async () => {
  await startScan();

  await setAppState('background');
  await advanceTime(HEAD_TURN_DURATION_MS);
  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Start scan' })).toBeEnabled();
});

test('a refused upload is explained and can be repeated', async () => {
  fakeServer.refuse('POST /verification', 429, { code: 'rate_limited' });
  await startScan();

  await advanceTime(HEAD_TURN_DURATION_MS);

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start scan' })).toBeEnabled();
});

test('a camera failure is explained', async () => {
  mockTakePicture.mockRejectedValue(new Error('Camera is in use'));

  await startScan();

  expect(await screen.findByText('The camera isn’t available')).toBeOnTheScreen();
});

test('a denied permission links to Settings', async () => {
  setCameraPermission(false);
  const { services } = await renderScreen();

  await pressButton('Agree and continue');
  await pressButton('Open Settings');

  expect(services.openSettings).toHaveBeenCalled();
});

test('the scan opens on return from Settings with the permission granted', async () => {
  setCameraPermission(false);
  await renderScreen();
  await pressButton('Agree and continue');

  await setAppState('background');
  setCameraPermission(true);
  await setAppState('active');

  expect(await screen.findByRole('button', { name: 'Start scan' })).toBeOnTheScreen();
});

test.each([
  ['verified', 'You’re verified'],
  ['failed', 'Try again'],
])('a pending attempt becomes %s on account:updated', async (status, expectedText) => {
  await renderScreen(buildAccountWithStatus('pending'));
  fakeServer.respond('GET /me', buildAccountWithStatus(status));

  await act(async () => fakeSocket.emit('account:updated', {}));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a member with one approved photo cannot start', async () => {
  await renderScreen(buildAccount({ photos: [buildPhoto()] }));

  expect(screen.getByText('Photos come first')).toBeOnTheScreen();
  expect(screen.queryByText('Agree and continue')).toBeNull();
});

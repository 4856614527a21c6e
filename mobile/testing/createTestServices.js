import Button from '../src/components/layout/Button';
import billing from '../src/services/billing';
import createUploadFile from '../src/services/createUploadFile';
import DateTimeField from '../src/services/DateTimeField';
import createTestPush from './createTestPush';

const createTokenStorage = (initialToken) => {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    clearToken: async () => {
      storedToken = null;
    },
  };
};

const createTestServices = ({ token = null, ...overrides } = {}) => ({
  apiUrl: 'https://api.example.test',
  links: {
    termsUrl: 'https://example.test/terms',
    privacyUrl: 'https://example.test/privacy',
    safetyUrl: 'https://example.test/safety',
    supportEmail: 'support@example.test',
  },
  appleAuth: {
    isAvailable: async () => true,
    requestIdentityToken: async (nonce) => `apple-token:${nonce}`,
    SignInButton: ({ onPress }) => <Button label="Sign in with Apple" onPress={onPress} />,
  },
  billing,
  createUploadFile,
  DateTimeField,
  layoutDirection: { isRightToLeft: false, reloadWithDirection: jest.fn() },
  openSettings: jest.fn(),
  photoPicker: {
    pickPhotos: async () => [{ uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' }],
  },
  push: createTestPush(),
  shareFile: jest.fn(),
  tokenStorage: createTokenStorage(token),
  ...overrides,
});

export default createTestServices;

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';
import deviceServices from '../src/services';
import setUpBrowser from './browser/setUpBrowser';
import { API_URL } from './devServer';
import appleAuth from './fakes/appleAuth';
import billing from './fakes/billing';
import photoPicker from './fakes/photoPicker';
import push from './fakes/push';
import selfieCamera from './fakes/selfieCamera';
import DevFrame from './panel/DevFrame';

const services = {
  ...deviceServices,
  ...(Platform.OS === 'web' && setUpBrowser()),
  apiUrl: API_URL,
  links: {
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    safetyUrl: 'https://example.com/safety',
    supportEmail: 'support@example.com',
  },
  appleAuth,
  billing,
  photoPicker,
  push,
  selfieCamera,
};

const DevApp = () => <App services={services} Frame={DevFrame} />;

registerRootComponent(DevApp);

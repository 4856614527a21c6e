import { Linking } from 'react-native';

import appleAuth from './appleAuth';
import billing from './billing';
import createUploadFile from './createUploadFile';
import DateTimeField from './DateTimeField';
import layoutDirection from './layoutDirection';
import photoPicker from './photoPicker';
import push from './push';
import selfieCamera from './selfieCamera';
import shareFile from './shareFile';
import tokenStorage from './tokenStorage';

/** Everything that the app asks of the phone. An entry point adds `apiUrl` and `links`. */
const deviceServices = {
  appleAuth,
  billing,
  createUploadFile,
  DateTimeField,
  layoutDirection,
  openSettings: () => Linking.openSettings(),
  photoPicker,
  push,
  selfieCamera,
  shareFile,
  tokenStorage,
};

export default deviceServices;

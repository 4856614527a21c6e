import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { activateLanguage } from '../src/i18n';
import { fakeServer } from './fakeServer';
import { fakeSocket } from './fakeSocket';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('socket.io-client', () => require('./fakeSocket'));
// The real component loads its font asynchronously, which updates state outside `act`.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// By default a list renders its next batch after 50 ms, which in a slow test is outside `act`.
const LIST_BATCH_DELAY_MS = 60_000;
const reactNative = jest.requireActual('react-native');
const { FlatList } = reactNative;
const DelayedBatchList = (props) => (
  <FlatList updateCellsBatchingPeriod={LIST_BATCH_DELAY_MS} {...props} />
);
jest.spyOn(reactNative, 'FlatList', 'get').mockReturnValue(DelayedBatchList);

configure({ asyncUtilTimeout: 10000 });

beforeEach(async () => {
  activateLanguage('en');
  fakeServer.reset();
  fakeSocket.reset();
  await AsyncStorage.clear();
});

import { getLocales } from 'expo-localization';

import catalog from '../api/generated/catalog.json';

/** Returns the device's region if it is one of the app's countries, else undefined. */
const getDeviceCountry = () =>
  getLocales()
    .map(({ regionCode }) => regionCode)
    .find((regionCode) => catalog.countries.includes(regionCode));

export default getDeviceCountry;

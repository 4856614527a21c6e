import { create } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = 8000;

// The API runs on the machine that serves the bundle.
const getDevHost = () =>
  Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];

export const API_URL = process.env.EXPO_PUBLIC_API_URL || `http://${getDevHost()}:${API_PORT}`;

export const devClient = create({ baseURL: `${API_URL}/dev`, timeout: 5000 });

const path = require('node:path');

const { version } = require('./package.json');
const { languages } = require('./src/api/generated/catalog.json');
const { permissions: englishPrompts } = require('./src/i18n/locales/en.json');

const APPLICATION_ID = 'app.samemoon';
const NIGHT_SKY_COLOR = '#1d1647';
const ACCENT_COLOR = '#d6305c';

// The paths are absolute so that the dev entry point can reuse this configuration.
const resolveAsset = (fileName) => path.join(__dirname, 'assets', fileName);

const buildNativeStrings = (language) => {
  const prompts = require(`./src/i18n/locales/${language}.json`).permissions;
  return {
    ios: {
      NSCameraUsageDescription: prompts.camera,
      NSPhotoLibraryUsageDescription: prompts.photos,
    },
  };
};

module.exports = {
  name: 'Same Moon',
  slug: 'same-moon',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  // The systems know languages by their canonical codes, such as `fil` for `tl`.
  locales: Object.fromEntries(
    languages.map((language) => [
      Intl.getCanonicalLocales(language)[0],
      buildNativeStrings(language),
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // The offline cache holds private messages.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon-foreground.png'),
      backgroundImage: resolveAsset('adaptive-icon-background.png'),
      monochromeImage: resolveAsset('adaptive-icon-foreground.png'),
    },
    // Without it, Android 12 and later can delay a call reminder past the call.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-apple-authentication',
    [
      'expo-camera',
      {
        cameraPermission: englishPrompts.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: englishPrompts.photos,
        cameraPermission: englishPrompts.camera,
        microphonePermission: false,
      },
    ],
    // With its `supportsRTL` option, iOS would reset the direction to the device's at each launch.
    'expo-localization',
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: resolveAsset('splash-icon.png'), imageWidth: 120, backgroundColor: NIGHT_SKY_COLOR },
    ],
  ],
};

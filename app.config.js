const permissionTexts = require('./src/i18n/permissionTexts.json');

// A customer build sets these in its environment and needs no code change.
const APP_NAME = process.env.APP_NAME ?? 'Purser';
const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.purser.mobile';
const APP_ASSET_DIRECTORY = process.env.APP_ASSET_DIRECTORY ?? './assets';
const APP_COLOR = process.env.APP_COLOR ?? '#173B6C';
// Must equal the server's PASSKEY_DOMAIN. Without it, the app offers no passkeys.
const PASSKEY_DOMAIN = process.env.PASSKEY_DOMAIN ?? getSecureHost(process.env.EXPO_PUBLIC_API_URL);

function getSecureHost(url) {
  return url?.startsWith('https://') ? new URL(url).hostname : undefined;
}

/** Returns the texts of the iOS permission prompts in `language`, by Info.plist key. */
function getPermissionTexts(language) {
  return Object.fromEntries(
    Object.entries(permissionTexts[language]).map(([key, text]) => [
      key,
      text.replace('{{appName}}', APP_NAME),
    ]),
  );
}

const LANGUAGE_CODES = Object.keys(permissionTexts);
const DEFAULT_PERMISSION_TEXTS = getPermissionTexts('en');

module.exports = {
  name: APP_NAME,
  slug: 'purser',
  scheme: APP_IDENTIFIER,
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${APP_ASSET_DIRECTORY}/icon.png`,
  locales: Object.fromEntries(LANGUAGE_CODES.map((code) => [code, { ios: getPermissionTexts(code) }])),
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    associatedDomains: PASSKEY_DOMAIN ? [`webcredentials:${PASSKEY_DOMAIN}`] : undefined,
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: { foregroundImage: `${APP_ASSET_DIRECTORY}/adaptive-icon.png`, backgroundColor: APP_COLOR },
    // A restored backup would bring back a queue that the server has already applied.
    allowBackup: false,
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: `${APP_ASSET_DIRECTORY}/splash-icon.png`, imageWidth: 120, backgroundColor: APP_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: DEFAULT_PERMISSION_TEXTS.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        photosPermission: DEFAULT_PERMISSION_TEXTS.NSPhotoLibraryUsageDescription,
        cameraPermission: DEFAULT_PERMISSION_TEXTS.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: DEFAULT_PERMISSION_TEXTS.NSBluetoothAlwaysUsageDescription,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGE_CODES }],
    '@react-native-community/datetimepicker',
    './plugins/withLargeAsyncStorage',
  ],
  extra: { passkeyDomain: PASSKEY_DOMAIN },
  experiments: { reactCompiler: true },
};

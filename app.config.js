const { API_URL, GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST, NODE_ENV } = process.env;

if (API_URL && NODE_ENV !== 'development' && !API_URL.startsWith('https://')) {
  throw new Error('API_URL must start with https:// outside development');
}

const NAVY = '#1E3A5F';
const APP_ID = 'com.muniment.app';

// Firebase's plugin fails without these files, and the app runs without Firebase.
const crashlytics =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? [
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
      ]
    : [];

export default {
  name: 'Muniment',
  slug: 'muniment',
  scheme: 'muniment',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: GOOGLE_SERVICES_PLIST || undefined,
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: NAVY },
    googleServicesFile: GOOGLE_SERVICES_JSON || undefined,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png', themeColor: NAVY },
  experiments: { baseUrl: '/app' },
  extra: { apiUrl: API_URL?.replace(/\/$/, '') },
  plugins: [
    'expo-font',
    'expo-mail-composer',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    ...crashlytics,
  ],
};

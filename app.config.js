const { API_URL, GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST, NODE_ENV } = process.env;

if (API_URL && NODE_ENV !== 'development' && !API_URL.startsWith('https://')) {
  throw new Error('API_URL must start with https:// outside development');
}

const NAVY = '#1E3A5F';
const APP_ID = 'com.muniment.app';

// Libraries and Expo's template ask for these. The system's picker and share sheet need none.
const NEEDLESS_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

// Firebase's plugin fails without these files. react-native.config.js then leaves its code out too.
const crashlytics =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? [
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
        [
          'expo-build-properties',
          { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
        ],
      ]
    : [];

export default {
  name: 'Muniment',
  slug: 'muniment',
  scheme: 'muniment',
  icon: './assets/icon.png',
  orientation: 'default',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    userInterfaceStyle: 'light',
    // The file libraries link Apple's Photos framework, so the App Store asks for this line.
    infoPlist: { NSPhotoLibraryUsageDescription: 'Muniment opens only the pictures you choose.' },
    googleServicesFile: GOOGLE_SERVICES_PLIST || undefined,
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: NEEDLESS_PERMISSIONS.map((name) => `android.permission.${name}`),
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
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 200, backgroundColor: NAVY }],
    ['expo-sqlite', { useSQLCipher: true }],
    '@config-plugins/react-native-pdf',
    ...crashlytics,
  ],
};

import dotenv from 'dotenv';

dotenv.config({ quiet: true });

// Firebase is linked only for a platform that has its file. Without one, its iOS build step fails.
const platforms = {
  ...(!process.env.GOOGLE_SERVICES_PLIST && { ios: null }),
  ...(!process.env.GOOGLE_SERVICES_JSON && { android: null }),
};

export default {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};

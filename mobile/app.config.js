const { SEFER_API_URL, SEFER_CONTACT_EMAIL, GOOGLE_MAPS_ANDROID_KEY, SENTRY_DSN } = process.env;

const APPLICATION_ID = 'et.sefer.app';

export default {
  name: 'Sefer',
  slug: 'sefer',
  scheme: 'sefer',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['android', 'ios'],
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
  },
  plugins: [
    'expo-font',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
  ],
  extra: {
    apiUrl: SEFER_API_URL,
    contactEmail: SEFER_CONTACT_EMAIL,
    hasAndroidMapsKey: Boolean(GOOGLE_MAPS_ANDROID_KEY),
    sentryDsn: SENTRY_DSN,
  },
};

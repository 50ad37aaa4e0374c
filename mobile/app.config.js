import nativeStrings from './locales/native/en.json';

const APPLICATION_ID = 'et.sefer.app';
const BRAND_COLOR = '#078930';
const DARK_BRAND_COLOR = '#065F46';
const MARK_IMAGE = './assets/adaptive-icon-foreground.png';

export default {
  name: 'Sefer',
  slug: 'sefer',
  scheme: 'sefer',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  locales: { am: './locales/native/am.json', en: './locales/native/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: MARK_IMAGE,
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
  },
  plugins: [
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'am'] }],
    [
      'expo-splash-screen',
      {
        image: MARK_IMAGE,
        imageWidth: 280,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BRAND_COLOR },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: nativeStrings.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: nativeStrings.ios.NSCameraUsageDescription,
        photosPermission: nativeStrings.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
  ],
  extra: {
    apiUrl: process.env.SEFER_API_URL,
    contactEmail: process.env.SEFER_CONTACT_EMAIL,
    hasAndroidMapsKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
    sentryDsn: process.env.SENTRY_DSN,
  },
};

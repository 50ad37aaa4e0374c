// The settings come from the environment, or from a .env file. .env.example lists them.
import nativeStrings from './locales/native/en.json';
import privacyManifests from './privacy-manifest.json';

const APPLICATION_ID = 'et.sefer.app';
const BRAND_COLOR = '#078930';
const DARK_BRAND_COLOR = '#065F46';
const MARK_IMAGE = './assets/adaptive-icon-foreground.png';

const getSetting = (name) => process.env[name] || undefined;

const buildNumber = getSetting('SEFER_BUILD_NUMBER') ?? '1';
const androidMapsKey = getSetting('GOOGLE_MAPS_ANDROID_KEY');
// The plugin uploads source maps, and fails a native build that has no token.
const sentryPlugins = getSetting('SENTRY_AUTH_TOKEN') ? ['@sentry/react-native/expo'] : [];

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
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Plain HTTP reaches only a development server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(buildNumber),
    // A backup would copy drafts, unsent photos and the account's email address off the phone.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays, because the camera needs it on Android 9 and older.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    ...sentryPlugins,
  ],
  extra: {
    apiUrl: getSetting('SEFER_API_URL'),
    contactEmail: getSetting('SEFER_CONTACT_EMAIL'),
    hasAndroidMapsKey: Boolean(androidMapsKey),
    sentryDsn: getSetting('SENTRY_DSN'),
  },
};

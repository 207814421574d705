import type { ExpoConfig } from 'expo/config';

import { palettes } from './theme.config';

const APPLICATION_ID = 'app.tourmile';

const LOCATION_PERMISSION_TEXT =
  'Tourmile shares your position with your office while you drive a trip, and shows you the route you have driven.';

const HINDI_PERMISSION_TEXTS = {
  NSLocationWhenInUseUsageDescription:
    'ट्रिप के दौरान Tourmile आपकी लोकेशन ऑफ़िस को भेजता है और आपको तय किया हुआ रास्ता दिखाता है।',
  NSCameraUsageDescription: 'Tourmile मीटर और रसीद की फ़ोटो के लिए कैमरा इस्तेमाल करता है।',
  NSPhotoLibraryUsageDescription: 'Tourmile आपकी चुनी हुई फ़ोटो ट्रिप में जोड़ता है।',
};

/** Throws unless a release build has an HTTPS API address, because every request carries the session token. */
function readApiUrl(): string | undefined {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
  if (!isDevelopmentBuild && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, but is "${apiUrl ?? ''}". ` +
        'Set APP_VARIANT=development for a development build.',
    );
  }
  return apiUrl;
}

export default function createConfig(): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

  return {
    name: 'Tourmile',
    slug: 'tourmile',
    scheme: 'tourmile',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { hi: { ios: HINDI_PERMISSION_TEXTS } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    },
    android: {
      package: APPLICATION_ID,
      // A restored backup would put one phone's outbox and cache on another.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: palettes.light.header,
      },
      // expo-task-manager persists its job, which Android allows only with this permission.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.READ_EXTERNAL_STORAGE'],
    },
    plugins: [
      'expo-font',
      ['expo-localization', { supportedLocales: ['en', 'hi'] }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 96,
          backgroundColor: palettes.light.header,
          dark: { backgroundColor: palettes.dark.header },
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
          isAndroidForegroundServiceEnabled: true,
          isAndroidBackgroundLocationEnabled: false,
          isIosBackgroundLocationEnabled: true,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Tourmile uses the camera for photos of odometers and receipts.',
          photosPermission: 'Tourmile attaches the photo that you choose to a trip.',
          microphonePermission: false,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    extra: {
      apiUrl: readApiUrl(),
      hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
    },
  };
}

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APP_ID = 'in.shuttleadda.app';
const BRAND_COLOR = '#0F766E';
const CAMERA_PERMISSION = 'Shuttle Adda uses the camera to scan players’ passes at check-in.';

const androidMapsKey = process.env.ANDROID_MAPS_API_KEY;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Shared links open in the app only for an HTTPS server, which also serves the association files.
const linkHost = apiUrl?.startsWith('https:') ? new URL(apiUrl).host : null;

const config: ExpoConfig = {
  name: 'Shuttle Adda',
  slug: 'shuttle-adda',
  version: '1.1.0',
  // Google redirects to the application id after sign-in.
  scheme: ['shuttleadda', APP_ID],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is allowed only for a development server on the local network.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Sheets, form steps and the leave guard depend on BackHandler.
    predictiveBackGestureEnabled: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // Libraries of expo-secure-store and expo-notifications add these; the app uses none.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/app/' }],
          },
        ]
      : [],
  },
  web: {
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: BRAND_COLOR,
    lang: 'en-IN',
  },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Shuttle Adda uses the photos that you choose as your payment screenshot, profile photo or venue photo.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Shuttle Adda uses your location to show the nearest games and courts, or to place the pin of a venue that you list.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    '@react-native-community/datetimepicker',
    'expo-web-browser',
  ],
  experiments: { typedRoutes: true, baseUrl: '/app' },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
};

// expo-notifications always adds the push entitlement, which local reminders do not need. Mods run
// in reverse order of registration, so this one runs after those of `plugins`.
export default withEntitlementsPlist(config, (entitlementsConfig) => {
  delete entitlementsConfig.modResults['aps-environment'];
  return entitlementsConfig;
});

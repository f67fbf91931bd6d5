import type { ExpoConfig } from 'expo/config';
import englishTexts from './locales/native/en.json';
import { version } from './package.json';

const appId = process.env.APP_ID ?? 'app.aydede';
const buildNumber = process.env.BUILD_NUMBER ?? '1';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, got "${apiUrl}"`);
}

const BACKGROUND_COLOR = '#11134F';
const ICON_COLOR = '#27247F';
const MARK_PATH = './assets/mark.png';

const statusWidget = {
  // Must equal the name that widgets/StatusWidget.tsx registers.
  name: 'StatusWidget',
  displayName: 'Aydede',
  // The widget extension has no string tables.
  description: 'Sayaç ve sıradaki uyku · Timer and next nap',
  ios: { supportedFamilies: ['systemSmall', 'accessoryRectangular'] },
};

const config: ExpoConfig = {
  name: 'Aydede',
  slug: 'aydede',
  scheme: 'aydede',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: { en: './locales/native/en.json', tr: './locales/native/tr.json' },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: false,
    associatedDomains: [`webcredentials:${process.env.PASSKEY_RP_ID ?? new URL(apiUrl).hostname}`],
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: MARK_PATH,
      monochromeImage: MARK_PATH,
      backgroundColor: ICON_COLOR,
    },
    // Without it, expo-notifications schedules medicine reminders as inexact alarms.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    [
      'expo-splash-screen',
      { image: MARK_PATH, imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-notifications', { icon: MARK_PATH, color: ICON_COLOR }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widgets`,
        groupIdentifier: `group.${appId}`,
        widgets: [statusWidget],
      },
    ],
    '@bacons/apple-targets',
  ],
};

export default config;

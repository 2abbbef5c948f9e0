import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

type Prompts = Record<'camera' | 'location' | 'faceId' | 'motion', string>;

// The page colours of src/theme.ts. Expo compiles this file alone, so it cannot import them.
const PAGE = { light: '#f6d09f', dark: '#1f1512' };

// Libraries and Expo's template ask for these. The app uses none.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** What the app sends to the shop, in Apple's terms. docs/phone.md has the same list in words. */
const COLLECTED_DATA = [
  ...['Name', 'EmailAddress', 'PhoneNumber', 'PhysicalAddress', 'PreciseLocation', 'UserID', 'DeviceID'],
  ...['PaymentInfo', 'OtherFinancialInfo', 'PurchaseHistory', 'CustomerSupport', 'OtherUserContent', 'CrashData'],
];

/** The system calls for which Apple wants a reason, with the reasons that our libraries give. */
const API_REASONS = { FileTimestamp: 'C617.1', UserDefaults: 'CA92.1', SystemBootTime: '35F9.1', DiskSpace: 'E174.1' };

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};

/** Notifications are local, so the app needs no push entitlement. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

function readPrompts(projectRoot: string): Record<string, Prompts> {
  const folder = join(projectRoot, 'core/locales');
  const file = (language: string): string => join(folder, language, 'permissions.json');
  return Object.fromEntries(
    readdirSync(folder)
      .filter((language) => existsSync(file(language)))
      .map((language) => [language === 'zh' ? 'zh-Hans' : language, JSON.parse(readFileSync(file(language), 'utf8'))]),
  );
}

function infoPlistStrings({ camera, location, faceId, motion }: Prompts): Record<string, string> {
  return {
    NSCameraUsageDescription: camera,
    NSLocationWhenInUseUsageDescription: location,
    NSFaceIDUsageDescription: faceId,
    NSMotionUsageDescription: motion,
  };
}

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { env } = process;
  const isRelease = env.APP_VARIANT === 'release';
  if (isRelease && !env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('A release build needs EXPO_PUBLIC_API_URL to start with https://');
  }
  if (isRelease && !env.APP_ID) {
    throw new Error('A release build needs APP_ID, such as com.yourshop.groceries');
  }
  const appId = env.APP_ID || 'com.example.storedelivery';
  const buildNumber = env.APP_BUILD_NUMBER || '1';
  const prompts = readPrompts(projectRoot);
  const { camera, location, faceId, motion } = prompts.en!;

  return withoutPush({
    name: 'Store Delivery',
    slug: 'store-delivery',
    scheme: 'storedelivery',
    version: JSON.parse(readFileSync(join(projectRoot, 'package.json'), 'utf8')).version,
    icon: './assets/images/icon.png',
    userInterfaceStyle: 'automatic',
    locales: Object.fromEntries(Object.entries(prompts).map(([tag, words]) => [tag, { ios: infoPlistStrings(words) }])),
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !isRelease,
        },
      },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        backgroundColor: PAGE.light,
      },
      permissions: ['android.permission.POST_NOTIFICATIONS'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    web: { output: 'single', favicon: './assets/images/favicon.png' },
    plugins: [
      // An app built with Xcode 27 crashes at launch without scenes.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash.png',
          imageWidth: 180,
          backgroundColor: PAGE.light,
          dark: { image: './assets/images/splash.png', backgroundColor: PAGE.dark },
        },
      ],
      ['expo-localization', { supportedLocales: Object.keys(prompts) }],
      ['expo-camera', { cameraPermission: camera, microphonePermission: false, recordAudioAndroid: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // expo-location always links CoreMotion, and the App Store refuses an upload that has no words for it.
          motionUsagePermission: motion,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: faceId }],
      ['expo-secure-store', { faceIDPermission: faceId }],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        },
      ],
    ],
    experiments: { reactCompiler: true },
    extra: {
      hasMapKey: {
        android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
        ios: Boolean(env.GOOGLE_MAPS_IOS_KEY),
      },
    },
  });
}

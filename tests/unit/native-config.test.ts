import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import prompts from '../../core/locales/en/permissions.json';
import { devDependencies } from '../../package.json';
import { themes } from '../../src/theme';

const RELEASE = {
  APP_VARIANT: 'release',
  APP_ID: 'com.cornershop.groceries',
  EXPO_PUBLIC_API_URL: 'https://shop.example',
  GOOGLE_MAPS_ANDROID_KEY: 'android-map-key',
  GOOGLE_MAPS_IOS_KEY: '',
};

async function introspect(settings) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings } },
  );
  return JSON.parse(stdout);
}

describe('the native projects of a release', () => {
  let config, ios, android;

  beforeAll(async () => {
    config = await introspect(RELEASE);
    ios = config._internal.modResults.ios;
    android = config._internal.modResults.android.manifest.manifest;
  });

  test('iOS has our words for camera, when-in-use location and Face ID, and for the motion that a library links', () => {
    const asked = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(asked)).toEqual({
      NSCameraUsageDescription: prompts.camera,
      NSLocationWhenInUseUsageDescription: prompts.location,
      NSFaceIDUsageDescription: prompts.faceId,
      NSMotionUsageDescription: prompts.motion,
    });
    expect(config.locales.en.ios).toEqual(Object.fromEntries(asked));
  });

  test('iOS starts in a scene, as builds with Xcode 27 must', () => {
    const [scene] = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
  });

  test('the iOS privacy manifest denies tracking, and gives a reason for each call that a library declares', () => {
    const declared = Object.keys(devDependencies)
      .filter((name) => /^(expo-|react-native|@react-native)/.test(name))
      .flatMap((name) =>
        readdirSync(`node_modules/${name}`, { recursive: true }).map((file) => `node_modules/${name}/${file}`),
      )
      .filter((file) => file.endsWith('.xcprivacy'))
      .flatMap((file) => readFileSync(file, 'utf8').match(/NSPrivacyAccessedAPICategory\w+/g) ?? []);
    const manifest = config.ios.privacyManifests;
    expect(new Set(manifest.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType))).toEqual(
      new Set(declared),
    );
    expect(manifest.NSPrivacyTracking).toBe(false);
  });

  test('Android reports where the keyboard starts, which it does only for a window that asks to be resized', () => {
    expect(android.application[0].activity[0].$['android:windowSoftInputMode']).toBe('adjustResize');
  });

  test('iOS has no entitlement and does nothing in the background', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('Android asks for camera, foreground location, biometrics and notifications only', () => {
    const asked = android['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('neither system allows plain HTTP', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(android.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  test('the app id and map keys come from the environment', () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([RELEASE.APP_ID, RELEASE.APP_ID]);
    expect(android.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-map-key' },
    });
    expect(config.extra.hasMapKey).toEqual({ android: true, ios: false });
  });

  test('the splash has the page colour of each theme', () => {
    const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
    expect(splash.backgroundColor).toBe(themes.light.colors.page);
    expect(splash.dark.backgroundColor).toBe(themes.dark.colors.page);
  });
});

test('a release refuses a plain-HTTP API address', async () => {
  await expect(introspect({ ...RELEASE, EXPO_PUBLIC_API_URL: 'http://shop.example' })).rejects.toThrow(
    'EXPO_PUBLIC_API_URL to start with https://',
  );
});

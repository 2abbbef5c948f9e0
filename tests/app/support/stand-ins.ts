// In-memory stand-ins for the packages that need a phone. Each is made again for each run of the app.
import { randomBytes, randomUUID, createHash } from 'node:crypto';
import { device, networkState, running, type PermissionName } from './device';

function subscription<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function permission(name: PermissionName) {
  const get = async () => {
    const { status, asksAgain = status !== 'denied' } = device.permissions[name];
    return { status, granted: status === 'granted', canAskAgain: asksAgain, expires: 'never' };
  };
  const request = () => {
    const state = device.permissions[name];
    state.timesAsked++;
    if (state.status === 'undetermined' || state.asksAgain) state.status = state.answer;
    return get();
  };
  return { get, request };
}

function promptBiometrics() {
  device.biometrics.prompts++;
  return device.biometrics.enrolled && device.biometrics.succeeds;
}

const PermissionStatus = { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' };

function asyncStorage() {
  const { app } = running;
  const storage = () => (app.ended ? new Map<string, string>() : device.storage);
  return {
    getItem: async (key: string) => storage().get(key) ?? null,
    setItem: async (key: string, value: string) => void storage().set(key, value),
    removeItem: async (key: string) => void storage().delete(key),
    multiRemove: async (keys: string[]) => keys.forEach((key) => storage().delete(key)),
    getAllKeys: async () => [...storage().keys()],
    clear: async () => storage().clear(),
  };
}

function secureStore() {
  const { app } = running;
  const store = (): typeof device.secureStore => (app.ended ? new Map() : device.secureStore);
  return {
    canUseBiometricAuthentication: () => device.biometrics.enrolled,
    async getItemAsync(key: string) {
      const item = store().get(key);
      if (item?.guarded && !promptBiometrics()) throw new Error('User canceled the operation');
      return item?.value ?? null;
    },
    async setItemAsync(key: string, value: string, options?: { requireAuthentication?: boolean }) {
      const prompts = options?.requireAuthentication && require('react-native').Platform.OS === 'android';
      if (prompts && !promptBiometrics()) throw new Error('User canceled the operation');
      store().set(key, { value, guarded: Boolean(options?.requireAuthentication) });
    },
    getItem: (key: string) => store().get(key)?.value ?? null,
    setItem: (key: string, value: string) => void store().set(key, { value, guarded: false }),
    deleteItemAsync: async (key: string) => void store().delete(key),
  };
}

function fileSystem() {
  class File {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get exists() {
      return device.files.has(this.uri);
    }
    create = () => device.files.set(this.uri, '');
    write = (text: string) => device.files.set(this.uri, text);
    delete = () => device.files.delete(this.uri);
  }
  return { File, Paths: { cache: 'file:///cache' } };
}

function location() {
  const { get, request } = permission('location');
  const position = async () => {
    if (!(await get()).granted) throw new Error('Not authorized to use location services');
    if (device.positioning === 'off') throw new Error('Current location is unavailable');
    if (device.positioning === 'silent') return new Promise(() => {});
    return { coords: { ...device.position, accuracy: 20 }, timestamp: Date.now() };
  };
  return {
    PermissionStatus,
    Accuracy: { Lowest: 1, Low: 2, Balanced: 3, High: 4 },
    getForegroundPermissionsAsync: get,
    requestForegroundPermissionsAsync: request,
    hasServicesEnabledAsync: async () => true,
    getCurrentPositionAsync: position,
    getLastKnownPositionAsync: position,
  };
}

function camera() {
  const { createElement, useEffect } = require('react');
  const { get, request } = permission('camera');
  return {
    PermissionStatus,
    Camera: { getCameraPermissionsAsync: get, requestCameraPermissionsAsync: request },
    useCameraPermissions: require('expo-modules-core').createPermissionHook({ getMethod: get, requestMethod: request }),
    CameraView({ onBarcodeScanned, ...props }: any) {
      useEffect(
        () => onBarcodeScanned && subscription(running.app.cameras, onBarcodeScanned).remove,
        [onBarcodeScanned],
      );
      return createElement('CameraView', { testID: 'camera', ...props });
    },
  };
}

function notifications() {
  const { get, request } = permission('notifications');
  return {
    PermissionStatus,
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    getPermissionsAsync: get,
    requestPermissionsAsync: request,
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    dismissAllNotificationsAsync: async () => {},
    scheduleNotificationAsync: async ({ content }: any) => String(device.notifications.push(content)),
    addNotificationResponseReceivedListener: (listener: any) => subscription(running.app.tapListeners, listener),
  };
}

const esModule = (exports: object) => ({ __esModule: true, ...exports });

export const STAND_INS: Record<string, () => unknown> = {
  '@react-native-async-storage/async-storage': () => esModule({ default: asyncStorage() }),
  'expo-secure-store': secureStore,
  'expo-location': location,
  'expo-camera': camera,
  'expo-notifications': notifications,
  'expo-local-authentication': () => ({
    AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
    SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
    hasHardwareAsync: async () => true,
    isEnrolledAsync: async () => device.biometrics.enrolled,
    getEnrolledLevelAsync: async () => (device.biometrics.enrolled ? 3 : 1),
    supportedAuthenticationTypesAsync: async () => [1],
    authenticateAsync: async () => (promptBiometrics() ? { success: true } : { success: false, error: 'user_cancel' }),
  }),
  'expo-network': () => ({
    getNetworkStateAsync: async () => networkState(),
    addNetworkStateListener: (listener: any) => subscription(running.app.networkListeners, listener),
  }),
  'expo-localization': () => {
    const getLocales = () => [{ languageTag: device.locale, languageCode: device.locale.split('-')[0] }];
    return { getLocales, useLocales: getLocales, getCalendars: () => [{ timeZone: 'Europe/Berlin' }] };
  },
  'expo-crypto': () => ({
    randomUUID,
    getRandomBytes: (count: number) => new Uint8Array(randomBytes(count)),
    CryptoDigestAlgorithm: { SHA1: 'SHA-1', SHA256: 'SHA-256' },
    digestStringAsync: async (algorithm: string, text: string) => createHash(algorithm).update(text).digest('hex'),
  }),
  'expo-file-system': fileSystem,
  'expo-sharing': () => ({ shareAsync: async (uri: string) => void device.sharedFiles.push(uri) }),
  'expo/fetch': () => ({ fetch: globalThis.fetch }),
  'react-native-maps': () => esModule({ default: 'MapView', Marker: 'Marker', PROVIDER_GOOGLE: 'google' }),
  '@bugsnag/expo': () =>
    esModule({ default: { start: jest.fn(), notify: jest.fn(), setUser: jest.fn(), isStarted: jest.fn() } }),
  '@react-native-community/netinfo': () => require('@react-native-community/netinfo/jest/netinfo-mock'),
  'react-native-reanimated': () => require('react-native-reanimated/mock'),
  'expo-linking': () => ({
    ...jest.requireActual('expo-linking'),
    createURL: (path: string) => `app://${path}`,
    addEventListener: () => ({ remove() {} }),
    openURL: async (url: string) => void device.openedLinks.push(url),
    openSettings: async () => void device.openedLinks.push('settings'),
  }),
  'react-native-worklets': () => require('react-native-worklets/lib/module/mock'),
};

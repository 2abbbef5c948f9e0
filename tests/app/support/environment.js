const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** jest-expo's `fetch` is a stub. This hands in Node's, and points the app at this worker's server. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, Headers, Request, Response, AbortController, AbortSignal, TextDecoder };
    Object.assign(this.global.process.env, {
      EXPO_PUBLIC_API_URL: process.env.TEST_SERVER_URLS.split(' ')[process.env.JEST_WORKER_ID - 1],
      EXPO_ROUTER_IMPORT_MODE: 'sync',
    });
  }
};

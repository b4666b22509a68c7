/** Keeps Expo CLI off the network and out of tsconfig.json, and serves the preview's page. */
exports.EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_PUBLIC_FOLDER: 'dev/preview/public',
};

require('tsx/cjs');

// CocoaPods and Gradle read this file without Expo's CLI, which is what loads .env elsewhere.
require('@expo/env').loadProjectEnv(__dirname, { silent: true, mode: process.env.NODE_ENV ?? 'production' });

const { releaseSettings } = require('./adapters/release-settings');

const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    'react-native-nitro-google-signin': ANDROID_ONLY,
    '@iternio/react-native-auto-play': releaseSettings.carPlay ? {} : ANDROID_ONLY,
  },
};

require('tsx/cjs');

// CocoaPods and Gradle read this file without Expo's CLI, which is what loads .env elsewhere.
require('@expo/env').loadProjectEnv(__dirname, { silent: true, mode: process.env.NODE_ENV ?? 'production' });

const { releaseSettings } = require('./adapters/release-settings');

module.exports = {
  dependencies: releaseSettings.carPlay ? {} : { '@iternio/react-native-auto-play': { platforms: { ios: null } } },
};

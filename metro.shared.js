const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

// Uniwind joins its paths onto the working directory.
const fromCwd = (file) => path.relative(process.cwd(), path.join(__dirname, file));

module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [config.resolver.blockList, /\/test-results\//].flat();
  return withUniwindConfig(config, {
    cssEntryFile: fromCwd('src/global.css'),
    dtsFile: fromCwd('src/uniwind-types.d.ts'),
  });
};

const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration of the entry point in `projectRoot`. */
function createMetroConfig(projectRoot) {
  // Expo's default configuration, plus the debug ids that match a bundle to its source map.
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  config.watchFolders = [__dirname];
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/app/styles/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };

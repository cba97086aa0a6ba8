const { readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { assertReleaseServerUrl } = require('./scripts/serverUrl.cjs');

const serverUrl = process.env.BRIMFUL_SERVER_URL;
const defaultConfig = getDefaultConfig(__dirname);
const { assetExts, sourceExts } = defaultConfig.resolver;

module.exports = mergeConfig(defaultConfig, {
  // Metro's own cache key covers neither inlined variables nor the Babel config.
  cacheVersion: JSON.stringify([
    serverUrl,
    readFileSync(require.resolve('./babel.config.cjs'), 'utf8'),
  ]),
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
    // Metro calls this for every bundle, so Gradle and Xcode builds are checked too.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertReleaseServerUrl(serverUrl);
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});

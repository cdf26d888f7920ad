const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '..');

// The only mapping: react-native-web is the preview's renderer.
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
    },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  reporter: { update() {} },
  resolver: { platforms: ['web'], resolveRequest },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});

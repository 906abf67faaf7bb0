const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Phones would otherwise get three's CommonJS build, which calls `process.emitWarning` as it loads.
const three = path.join(path.dirname(require.resolve('three')), 'three.module.js');
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'three'
    ? { type: 'sourceFile', filePath: three }
    : context.resolveRequest(context, name, platform);

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  disableTypeScriptGeneration: true,
});

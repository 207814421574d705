const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const appRoot = path.resolve(__dirname, '../..');

// An export inlines the API address, and Metro does not key its cache by it.
const cacheVersion = process.env.NODE_ENV === 'production' ? process.env.EXPO_PUBLIC_API_URL : '1.0';

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [appRoot], cacheVersion },
  { input: path.join(appRoot, 'global.css'), configPath: path.join(appRoot, 'tailwind.config.js'), inlineRem: 16 },
);

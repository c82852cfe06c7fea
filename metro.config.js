const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const GENERATED = '@generated/';
// Tests and checks bundle data of their own, so that they never touch the app's.
const dataDir = path.resolve(__dirname, process.env.TOWNLAND_DATA ?? 'assets/generated');

// maplibre-gl loads its worker by address, and Expo serves public/ as it is.
fs.cpSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  path.join(__dirname, 'public/maplibre-worker.js'),
);

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'mbtiles', 'pbf');
// In a browser a module is run only when first used, which keeps other screens out of the launch.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.startsWith(GENERATED) ? path.join(dataDir, name.slice(GENERATED.length)) : name,
    platform,
  );

module.exports = config;

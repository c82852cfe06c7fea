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
// That costs a call at each use, so utils/ and its hot loops are exempt. So are the files on the way
// to the first name, whose imports can then run while the databases open.
const eagerFiles = [
  ...fs
    .readdirSync(path.join(__dirname, 'utils'), { recursive: true })
    .map((name) => `utils/${name}`),
  ...['Root', 'Navigation', 'Tabs'].map((name) => `components/app/${name}.tsx`),
  ...['CompassScreen', 'CompassPage', 'CurrentCard'].map(
    (name) => `components/compass/${name}.tsx`,
  ),
];
const blockList = Object.fromEntries(eagerFiles.map((name) => [path.join(__dirname, name), true]));
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === 'web' && { blockList },
  },
});
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.startsWith(GENERATED) ? path.join(dataDir, name.slice(GENERATED.length)) : name,
    platform,
  );

module.exports = config;

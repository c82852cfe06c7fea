import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SOURCES = [
  'app.config.ts',
  'package.json',
  'services/configPlugins',
  'assets/icon.png',
  'assets/mark.png',
  'assets/notice.png',
];
let project;
const read = (name) => readFileSync(path.join(project, name), 'utf8');

beforeAll(async () => {
  project = await mkdtemp(path.join(tmpdir(), 'townland-prebuild-'));
  for (const name of SOURCES) cpSync(name, path.join(project, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);
afterAll(() => rmSync(project, { recursive: true }));

test('Android backs up nothing, to the cloud or to another phone', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(rules).toMatch(
      new RegExp(`<${way}>[^]*<exclude domain="file" path="\\." />[^]*</${way}>`),
    );
  }
});

test('Android asks for foreground location only, and a release has no INTERNET', () => {
  const permissions = (variant) =>
    [
      ...read(`android/app/src/${variant}/AndroidManifest.xml`).matchAll(
        /permission\.(\w+)"( tools:node="remove")?/g,
      ),
    ].map(([, name, isRemoved]) => (isRemoved ? `no ${name}` : name));
  expect(permissions('main').filter((name) => !name.startsWith('no '))).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(permissions('main')).toContain('no ACTIVITY_RECOGNITION');
  expect(permissions('release')).toEqual(['no INTERNET']);
});

test('Android has an icon for the notice of a walk', () => {
  const [, name] = read('android/app/src/main/AndroidManifest.xml').match(
    /foreground_service_icon" android:resource="@drawable\/(\w+)"/,
  );
  expect(read(`android/app/src/main/res/drawable-xhdpi/${name}.png`)).toContain('PNG');
});

test('iOS runs in the background for location and for nothing else', () => {
  expect(read('ios/TownlandCompass/Info.plist')).toMatch(
    /UIBackgroundModes<\/key>\s*<array>\s*<string>location<\/string>\s*<\/array>/,
  );
});

test('Android offers the app for geo: links, and gives them to its one running activity', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const filter = manifest.split('<intent-filter').find((each) => each.includes('scheme="geo"'));
  for (const name of ['action.VIEW', 'category.DEFAULT', 'category.BROWSABLE']) {
    expect(filter).toContain(`android.intent.${name}`);
  }
  expect(manifest).toContain('android:launchMode="singleTask"');
});

test('iOS leaves the databases out of backups before the app starts', () => {
  expect(read('ios/TownlandCompass/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^]*"SQLite"[^]*isExcludedFromBackup = true[^]*setResourceValues[^]*reactNativeFactory = factory/,
  );
});

test('iOS starts through the scene life cycle, and in no other way', () => {
  expect(read('ios/TownlandCompass/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>\w*ExpoAppSceneDelegate/,
  );
  const delegate = read('ios/TownlandCompass/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
});

test.each([
  ['Info.plist', 'phone locked during a walk'],
  ['Supporting/en.lproj/InfoPlist.strings', 'phone locked during a walk'],
  ['Supporting/ga.lproj/InfoPlist.strings', 'faoi ghlas le linn siúlóide'],
])('iOS’s %s gives both of the purposes that the App Store wants', (file, words) => {
  const purposes = read(`ios/TownlandCompass/${file}`).matchAll(
    /NSLocation(\w+)UsageDescription(?:<\/key>\s*)?(.*)/g,
  );
  expect(Object.fromEntries([...purposes].map(([, kind, text]) => [kind, text]))).toEqual({
    WhenInUse: expect.stringContaining(words),
    AlwaysAndWhenInUse: expect.stringContaining(words),
  });
});

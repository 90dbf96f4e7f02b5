import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { dark, light } from '@parish/presentation/palettes';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expo } from './expo';

// Prebuild writes into the project, so it runs on a copy from which node_modules is still found.
mkdirSync('.data', { recursive: true });
const copy = mkdtempSync(join('.data', 'prebuild-'));

beforeAll(async () => {
  const isGenerated = (path) => /phone[\\/](ios|android|node_modules)$/.test(path);
  cpSync('apps/phone', copy, { recursive: true, filter: (path) => !isGenerated(path) });

  await expo(['prebuild', '--no-install'], { cwd: copy });
});
afterAll(() => rmSync(copy, { recursive: true }));

const infoPlist = () =>
  plist.parse(readFileSync(join(copy, 'ios/ParishCommunity/Info.plist'), 'utf8'));

const androidManifest = () =>
  AndroidConfig.Manifest.readAndroidManifestAsync(
    join(copy, 'android/app/src/main/AndroidManifest.xml'),
  );

const iosPermissions = () =>
  Object.keys(infoPlist()).filter((key) => key.includes('UsageDescription'));

test('iOS declares only the permissions that the app uses', () => {
  expect(iosPermissions().sort()).toEqual([
    'NSCalendarsUsageDescription',
    // Never asked for. The App Store wants it because the picker links the camera.
    'NSCameraUsageDescription',
    'NSContactsUsageDescription',
    // For development builds: expo-dev-client has Xcode strip it from a release.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // Never asked for. The App Store wants it because the picker links the photo library.
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('each reason that a release gives for a permission is also in Spanish', () => {
  const spanish = readFileSync(
    join(copy, 'ios/ParishCommunity/Supporting/es.lproj/InfoPlist.strings'),
    'utf8',
  );

  const untranslated = iosPermissions().filter((key) => !spanish.includes(key));

  expect(untranslated).toEqual(['NSLocalNetworkUsageDescription']);
});

test('Android declares only the permissions that the app uses', async () => {
  const { manifest } = await androidManifest();

  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);
});

test('iOS may run the task that refreshes reminders, and has no other background mode', () => {
  expect(infoPlist().BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
  // expo-task-manager always adds `fetch`.
  expect(infoPlist().UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
});

test('iOS refuses plain HTTP beyond the local network', () => {
  expect(infoPlist().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('parishcommunity:// links open the app on iOS', () => {
  const schemes = infoPlist().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

  expect(schemes).toContain('parishcommunity');
});

test('parishcommunity:// links open the app on Android', async () => {
  const schemes = AndroidConfig.Scheme.getSchemesFromManifest(await androidManifest());

  expect(schemes).toContain('parishcommunity');
});

test('iOS embeds the three faces of Literata', () => {
  expect(infoPlist().UIAppFonts).toEqual(
    expect.arrayContaining([
      'Literata_400Regular.ttf',
      'Literata_400Regular_Italic.ttf',
      'Literata_600SemiBold.ttf',
    ]),
  );
});

test('Android embeds the three faces of Literata as one family', () => {
  const family = readFileSync(join(copy, 'android/app/src/main/res/font/xml_literata.xml'), 'utf8');

  expect(family.match(/@font\/\w+/g)).toEqual([
    '@font/literata_400regular',
    '@font/literata_400regular_italic',
    '@font/literata_600semi_bold',
  ]);
});

test('iOS has a splash screen for light and for dark', () => {
  const assets = 'ios/ParishCommunity/Images.xcassets';
  const { colors } = JSON.parse(
    readFileSync(join(copy, assets, 'SplashScreenBackground.colorset/Contents.json'), 'utf8'),
  );

  expect(colors).toMatchObject([{ idiom: 'universal' }, { appearances: [{ value: 'dark' }] }]);
});

test.each([
  ['light', 'values', light.paper],
  ['dark', 'values-night', dark.paper],
])('Android’s %s splash screen has the colour of the app’s paper', (_scheme, folder, paper) => {
  const colors = readFileSync(join(copy, 'android/app/src/main/res', folder, 'colors.xml'), 'utf8');

  expect(colors).toContain(`<color name="splashscreen_background">${paper}<`);
});

test('Android’s notifications have an icon of their own', async () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await androidManifest());

  expect(application['meta-data'].map(({ $ }) => $)).toContainEqual({
    'android:name': 'expo.modules.notifications.default_notification_icon',
    'android:resource': '@drawable/notification_icon',
  });
});

test('iOS claims the links of the server’s host', () => {
  const entitlements = plist.parse(
    readFileSync(join(copy, 'ios/ParishCommunity/ParishCommunity.entitlements'), 'utf8'),
  );

  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:api.example.org',
  ]);
});

test('Android claims the server’s links that have a screen', async () => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await androidManifest());

  const { data } = activity['intent-filter'].find(({ $ }) => $?.['android:autoVerify'] === 'true');

  expect(
    data.map(({ $ }) => $['android:host'] + ($['android:path'] ?? $['android:pathPrefix'])),
  ).toEqual([
    'api.example.org/sign-in/link',
    'api.example.org/messages/',
    'api.example.org/parishes/',
    'api.example.org/bulletins/',
  ]);
});

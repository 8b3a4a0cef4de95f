import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { XML } from 'expo/config-plugins';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import withoutAndroidBackup from '@/plugins/withoutAndroidBackup';

const LANGUAGES = ['en', 'tr', 'de'];
const IOS_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const config = JSON.parse(
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { ios, android } = config._internal.modResults;

const findPluginOptions = (name) => config.plugins.find((plugin) => plugin[0] === name)[1];
const readPermissionTexts = async (language) => (await import(join(process.cwd(), config.locales[language]))).ios;

describe('pictures', () => {
  test('the app icon has the size and the opacity that the App Store requires', async () => {
    expect(await sharp(config.icon).metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  test.each([
    ['adaptive icon', config.android.adaptiveIcon.foregroundImage],
    ['themed icon', config.android.adaptiveIcon.monochromeImage],
    ['notification icon', findPluginOptions('expo-notifications').icon],
    ['splash image', findPluginOptions('expo-splash-screen').image],
  ])('the %s has a transparent background', async (_name, path) => {
    expect((await sharp(path).stats()).isOpaque).toBe(false);
  });
});

describe('iOS', () => {
  test('has our name, identifier and scheme', () => {
    expect(ios.infoPlist.CFBundleDisplayName).toBe('Standbook');
    expect(config.ios.bundleIdentifier).toBe('app.standbook.mobile');
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('standbook');
  });

  test('declares only the permissions that the app uses', () => {
    const declaredKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(declaredKeys.sort()).toEqual(IOS_PERMISSION_KEYS);
  });

  test.each(IOS_PERMISSION_KEYS)('has a different %s in each language', async (key) => {
    const texts = (await Promise.all(LANGUAGES.map(readPermissionTexts))).map((textsByKey) => textsByKey[key]);
    expect(new Set(texts.filter(Boolean)).size).toBe(LANGUAGES.length);
  });

  test('falls back to the English permission texts', async () => {
    expect(ios.infoPlist).toMatchObject(await readPermissionTexts('en'));
  });

  test('has no push or other entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('requires HTTPS outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  test('has our identifier and scheme', () => {
    const intentData = application.activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);
    expect(config.android.package).toBe('app.standbook.mobile');
    expect(intentData.map(({ $ }) => $['android:scheme'])).toEqual(['standbook']);
  });

  test('declares only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(permissions.map(({ $ }) => $['android:name']).sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('does not enable plain HTTP in the main manifest', () => {
    expect(application.$).not.toHaveProperty(['android:usesCleartextTraffic']);
  });

  test('switches backups off and refers to our extraction rules', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', async (section) => {
    const projectRoot = await mkdtemp(join(tmpdir(), 'standbook-plugin-'));
    onTestFinished(() => rm(projectRoot, { recursive: true }));
    await mkdir(join(projectRoot, 'android'));

    await withoutAndroidBackup({}).mods.android.dangerous({ modRequest: { projectRoot } });

    const path = join(projectRoot, 'android/app/src/main/res/xml/data_extraction_rules.xml');
    const [{ exclude }] = (await XML.readXMLAsync({ path }))['data-extraction-rules'][section];
    expect(exclude.map(({ $ }) => $.domain)).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  test('raises the size limit of AsyncStorage', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});

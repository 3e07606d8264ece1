import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { version } from '../package.json';
import { APP_FOLDER, runExpo } from './support/expoCli';
import { readSettings } from '../plugins/settings';

const PROJECT_ID = '3f1c9b52-7d4e-4a86-9c01-5e2b8a6d7f30';

describe('the introspected config', () => {
  let config, manifest, application, ios;

  beforeAll(() => {
    const { stdout } = runExpo(['config', '--type', 'introspect', '--json'], {
      ANDROID_STORE_URL: 'https://store.example.org/android',
      PUSH_PROJECT_ID: PROJECT_ID,
    });
    config = JSON.parse(stdout);
    ({ manifest } = config._internal.modResults.android.manifest);
    [application] = manifest.application;
    ({ ios } = config._internal.modResults);
  });

  const permissions = (node) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === node)
      .map(({ $ }) => $['android:name']);

  const metaData = (name) =>
    application['meta-data'].find(({ $ }) => $['android:name'] === name).$['android:value'];

  test('Android is asked for the network and for push: no location, camera, storage or anything else', () => {
    expect(permissions(undefined).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.WAKE_LOCK',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test("every permission in a library's own manifest is either one of those or blocked", () => {
    const root = join(APP_FOLDER, '..');
    const { packages } = JSON.parse(readFileSync(join(root, 'package-lock.json'), 'utf8'));
    const wanted = Object.keys(packages)
      .map((folder) => join(root, folder, 'android/src/main/AndroidManifest.xml'))
      .filter((file) => existsSync(file))
      .flatMap((file) => [
        ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
      ])
      .map(([, name]) => name);
    expect(wanted).toContain('android.permission.ACCESS_WIFI_STATE');
    expect([...permissions(undefined), ...permissions('remove')]).toEqual(
      expect.arrayContaining(wanted)
    );
  });

  test('iOS is asked for nothing but push, and allows no plain HTTP on the internet', () => {
    expect(
      Object.keys(ios.infoPlist).filter((key) => /UsageDescription|Background/.test(key))
    ).toEqual([]);
    expect(Object.keys(ios.entitlements)).toEqual(['aps-environment']);
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('the install ID is kept out of backups and of transfers to a new phone', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('neither Firebase nor an update service is called at launch', () => {
    expect(metaData('firebase_messaging_auto_init_enabled')).toBe('false');
    expect(metaData('expo.modules.updates.ENABLED')).toBe('false');
  });

  test('the app has its name, its version, and only the settings that were given', () => {
    expect(config).toMatchObject({ name: 'Local Bus Timetable', scheme: 'localbus', version });
    expect(config.extra).toEqual({
      storeUrls: { android: 'https://store.example.org/android' },
      pushProjectId: PROJECT_ID,
    });
  });
});

describe('the server address', () => {
  const REFUSAL = 'EXPO_PUBLIC_SERVER_URL must be an HTTPS address';

  const build = (command, address) => () =>
    readSettings(
      address === undefined ? {} : { EXPO_PUBLIC_SERVER_URL: address },
      command.split(' ')
    );

  test.each([
    'export',
    'export -p ios',
    'export --platform=all',
    'export --platform web --platform android',
    'export:embed --platform android --dev false',
  ])('must be HTTPS for "expo %s"', (command) => {
    for (const address of [undefined, '', 'http://buses.example.org', 'buses.example.org']) {
      expect(build(command, address)).toThrow(REFUSAL);
    }
    expect(build(command, 'https://buses.example.org')).not.toThrow();
  });

  test.each([
    'start',
    'export --platform web',
    'export -p web',
    'export:embed --dev true',
    'prebuild',
  ])('is not needed for "expo %s"', (command) => expect(build(command)).not.toThrow());

  test('stops a real export when it is missing', () => {
    const { status, stderr } = runExpo(['export', '--platform', 'android']);
    expect(status).toBe(1);
    expect(stderr).toContain(REFUSAL);
  });
});

test('a bad setting is refused by name, and an empty one is the same as none', () => {
  expect(() => readSettings({ IOS_STORE_URL: 'apple' }, ['start'])).toThrow(/^IOS_STORE_URL must/);
  expect(readSettings({ PUSH_PROJECT_ID: ' ' }, ['start'])).toEqual(readSettings({}, ['start']));
});

// Generates this platform's native project, which needs no SDK, and reads it. Nothing is compiled.

import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

import { APP_FOLDER, runExpo } from '../support/expoCli';

const MAIN = 'app/src/main';

let project;

const read = (path) => readFileSync(join(project, Platform.OS, path), 'utf8');

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'timetable-native-'));
  for (const name of ['app.config.js', 'package.json', 'plugins', 'assets']) {
    cpSync(join(APP_FOLDER, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(APP_FOLDER, '../node_modules'), join(project, 'node_modules'));
  const args = ['prebuild', project, '--platform', Platform.OS, '--no-install'];
  expect(runExpo(args)).toMatchObject({ status: 0 });
});

afterAll(() => rmSync(project, { recursive: true, force: true }));

if (Platform.OS === 'android') {
  test('the HTTP client pings and has no cache, and is in place before React Native starts', () => {
    const [beforeStart] = read(`${MAIN}/java/app/localbus/timetable/MainApplication.kt`).split(
      'loadReactNative(this)'
    );
    // Given a context, the builder would add the cache.
    expect(beforeStart).toMatch(/setOkHttpClientFactory {\s+\S+createClientBuilder\(\)\s+\.ping/);
  });

  test("the oldest Android is 7.1, the first that trusts Let's Encrypt", () => {
    expect(read('gradle.properties')).toMatch(/^android\.minSdkVersion=25$/m);
  });

  test('storage that fails to open is neither deleted nor a crash', () => {
    const source = readFileSync(
      join(
        project,
        'node_modules/@react-native-async-storage/async-storage/android/src/main',
        'java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java'
      ),
      'utf8'
    );
    const [opening] = source.match(/boolean ensureDatabase\(\) {[^]+?\n {2}}/);
    expect(opening).toContain('getWritableDatabase()');
    expect(opening).not.toMatch(/deleteDatabase|throw \w+;/);
  });

  test('the system offers the app in English and Hindi', () => {
    expect(read(`${MAIN}/AndroidManifest.xml`)).toContain('localeConfig="@xml/locales_config"');
    expect(read(`${MAIN}/res/xml/locales_config.xml`).match(/name="\w+"/g)).toEqual([
      'name="en"',
      'name="hi"',
    ]);
  });

  test("text is broken into lines as React Native measures it, and not by its glyphs' bounds", () => {
    const style = (name) =>
      read(`${MAIN}/res/values/styles.xml`)
        .split('<style ')
        .find((each) => each.startsWith(`name="${name}"`));
    expect(style('AppTheme')).toContain('"android:textViewStyle">@style/AppText<');
    expect(style('AppText')).toMatch(
      /parent="Widget.AppCompat.TextView"[^]*"android:useBoundsForWidth".*>false</
    );
  });

  test('the rules that keep storage out of transfers are in the project', () => {
    expect(read(`${MAIN}/res/xml/data_extraction_rules.xml`)).toContain('<device-transfer>');
  });
} else {
  test('a scene starts the app, as iOS 27 requires', () => {
    expect(read('LocalBusTimetable/Info.plist')).toContain('EXExpoAppSceneDelegate');
    const delegate = read('LocalBusTimetable/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('UIWindow(frame:');
  });

  test('the system offers the app in English and Hindi', () => {
    expect(read('LocalBusTimetable/Info.plist').replace(/\s/g, '')).toContain(
      '<key>CFBundleLocalizations</key><array><string>en</string><string>hi</string></array>'
    );
  });
}

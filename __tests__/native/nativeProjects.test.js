import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import appConfig from '../../app.config';
import { version } from '../../package.json';

const PROJECT_ROOT = path.dirname(require.resolve('../../package.json'));
const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];
const PREBUILD_TIMEOUT_MS = 300_000;

const IOS_SOURCES = 'ios/Bothways';
const ANDROID_SOURCES = 'android/app/src/main';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const [, alternateIcons] = appConfig.plugins.find(([name]) => name === 'expo-alternate-app-icons');
const ALTERNATE_ICON_NAMES = alternateIcons.map(({ name }) => name);

let outputDirectory;
let manifest;
let application;

const resolveOutput = (...segments) => path.join(outputDirectory, ...segments);
const readOutput = (...segments) => fs.readFileSync(resolveOutput(...segments), 'utf8');

function getPlistValue(plist, key) {
  return plist.match(new RegExp(`<key>${key}</key>\\s*<string>(.*)</string>`))?.[1];
}

function getPermissionNames({ isRemoved }) {
  return manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'])
    .sort();
}

beforeAll(async () => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'bothways-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), resolveOutput(name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    resolveOutput('node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    resolveOutput(ANDROID_SOURCES, 'AndroidManifest.xml'),
  );
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('iOS project', () => {
  test('excludes Documents/SQLite from backups at launch', () => {
    expect(readOutput(IOS_SOURCES, 'AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*return super\.application\(application, didFinish/s,
    );
  });

  test('has no entitlement', () => {
    expect(readOutput(IOS_SOURCES, 'Bothways.entitlements')).not.toContain('<key>');
  });

  test('does not expose the Documents directory to file sharing', () => {
    expect(readOutput(IOS_SOURCES, 'Info.plist')).not.toContain('UIFileSharingEnabled');
  });

  test('uses the scene life cycle', () => {
    const infoPlist = readOutput(IOS_SOURCES, 'Info.plist');
    expect(getPlistValue(infoPlist, 'UISceneDelegateClassName')).toBe('EXExpoAppSceneDelegate');
  });

  test('follows the system theme', () => {
    const infoPlist = readOutput(IOS_SOURCES, 'Info.plist');
    expect(getPlistValue(infoPlist, 'UIUserInterfaceStyle')).toBe('Automatic');
  });

  test('has the version of package.json', () => {
    const infoPlist = readOutput(IOS_SOURCES, 'Info.plist');
    expect(getPlistValue(infoPlist, 'CFBundleShortVersionString')).toBe(version);
  });

  test('compiles every alternate icon', () => {
    const [, iconList] = readOutput('ios/Bothways.xcodeproj/project.pbxproj').match(
      /ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES = \(([^)]*)\)/,
    );
    expect(iconList.match(/\w+/g)).toEqual(ALTERNATE_ICON_NAMES);
  });

  test.each(['AppIcon', ...ALTERNATE_ICON_NAMES])('has no alpha channel in icon %s', (name) => {
    const iconSet = path.join(IOS_SOURCES, 'Images.xcassets', `${name}.appiconset`);
    const [{ filename }] = JSON.parse(readOutput(iconSet, 'Contents.json')).images;
    const png = fs.readFileSync(resolveOutput(iconSet, filename));
    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('Android project', () => {
  test('disables backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes app files from %s', async (mode) => {
    const rulesResource = application.$['android:dataExtractionRules'].replace('@', '');
    const rules = await XML.readXMLAsync({
      path: resolveOutput(ANDROID_SOURCES, 'res', `${rulesResource}.xml`),
    });
    // expo-sqlite stores its databases in the `file` domain.
    expect(rules['data-extraction-rules'][mode][0].exclude).toContainEqual({
      $: { domain: 'file', path: '.' },
    });
  });

  test('declares only the network and vibration permissions', () => {
    expect(getPermissionNames({ isRemoved: false })).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('removes the storage, overlay and push permissions of its libraries', () => {
    expect(getPermissionNames({ isRemoved: true })).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('has the version of package.json', () => {
    expect(readOutput('android/app/build.gradle')).toContain(`versionName "${version}"`);
  });

  test('has a disabled launcher alias for every alternate icon', () => {
    const aliases = application['activity-alias'].map(({ $ }) => [
      $['android:name'],
      $['android:enabled'],
    ]);
    expect(aliases).toEqual(ALTERNATE_ICON_NAMES.map((name) => [`.MainActivity${name}`, 'false']));
  });

  test('has background, foreground and monochrome layers in every launcher icon', () => {
    for (const { $ } of [application, ...application['activity-alias']]) {
      const iconFile = `${path.basename($['android:icon'])}.xml`;
      expect(readOutput(ANDROID_SOURCES, 'res/mipmap-anydpi-v26', iconFile)).toMatch(
        /<background.*<foreground.*<monochrome/s,
      );
    }
  });

  test('has a notification icon', () => {
    expect(fs.readdirSync(resolveOutput(ANDROID_SOURCES, 'res/drawable-xxxhdpi'))).toContain(
      'notification_icon.png',
    );
  });
});

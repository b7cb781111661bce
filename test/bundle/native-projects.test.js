import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, runExpo } from './expo-command.js';

const PROJECT_ENTRIES = ['package.json', 'app.config.js', 'assets', 'modules', 'plugins', 'src'];

const FEATURES_BY_ANDROID_PERMISSION = {
  ACCESS_COARSE_LOCATION: 'Map',
  ACCESS_FINE_LOCATION: 'Map, and Bluetooth before Android 12',
  ACCESS_NETWORK_STATE: 'offline detection',
  BLUETOOTH: 'Ledger',
  BLUETOOTH_ADMIN: 'Ledger',
  BLUETOOTH_CONNECT: 'Ledger',
  BLUETOOTH_SCAN: 'Ledger',
  CAMERA: 'Scan',
  DETECT_SCREEN_CAPTURE: 'screenshot blocking, whose module fails to load without it',
  FOREGROUND_SERVICE: 'wake to pay',
  FOREGROUND_SERVICE_SPECIAL_USE: 'wake to pay',
  INTERNET: 'chain server and peers',
  POST_NOTIFICATIONS: 'reminders',
  RECEIVE_BOOT_COMPLETED: 'reminders after a reboot',
  USE_BIOMETRIC: 'biometric unlock',
  USE_FINGERPRINT: 'biometric unlock',
  VIBRATE: 'haptics',
  WAKE_LOCK: 'wake to pay',
};

// Prebuild only writes text files, so it needs neither platform's SDK.
const projectDirectory = createTemporaryDirectory();
for (const entry of PROJECT_ENTRIES) {
  cpSync(entry, join(projectDirectory, entry), { recursive: true });
}
symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
await runExpo(['prebuild', '--no-install'], projectDirectory);

const readProjectFile = (path) => readFileSync(join(projectDirectory, path), 'utf8');
const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = readProjectFile('ios/Holdfast/Info.plist');

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

function listPermissions(manifestText, attributePattern = '') {
  const name = 'android:name="(?:android\\.permission\\.)?([^"]+)"';
  return listMatches(
    manifestText,
    new RegExp(`<uses-permission[^>]*${name}${attributePattern}`, 'g'),
  );
}

function readLibraryManifests() {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
}

test('Android asks only for permissions that a feature uses', () => {
  const removedPermissions = listPermissions(manifest, '[^>]*tools:node="remove"');
  const permissions = [manifest, ...readLibraryManifests()]
    .flatMap((manifestText) => listPermissions(manifestText))
    .filter((permission) => !removedPermissions.includes(permission));

  assert.deepEqual([...new Set(permissions)].sort(), Object.keys(FEATURES_BY_ANDROID_PERMISSION));
});

test("the map's location permission has no version cap", () => {
  assert.doesNotMatch(manifest, /_LOCATION"[^>]*maxSdkVersion/);
});

test('iOS has a usage text only for what a feature uses', () => {
  assert.deepEqual(listMatches(infoPlist, /<key>NS(\w+)UsageDescription</g), [
    'BluetoothAlways',
    'Camera',
    'FaceID',
    'LocalNetwork',
    'LocationWhenInUse',
  ]);
});

test('Android copies no data to a backup or to a new phone', () => {
  assert.match(manifest, /allowBackup="false".*dataExtractionRules="@xml\/data_extraction_rules"/);
  const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
  assert.match(rules, /<device-transfer>\s*<exclude domain="root"/);
});

test('neither platform is set up for push', () => {
  assert.doesNotMatch(readProjectFile('ios/Holdfast/Holdfast.entitlements'), /aps-environment/);
  assert.match(manifest, /firebase_messaging_auto_init_enabled" android:value="false"/);
});

test('iOS has the background mode and identifier of the background task', () => {
  assert.match(infoPlist, /UIBackgroundModes<\/key>\s*<array>[^]*?<string>processing</);
  assert.match(infoPlist, /com\.expo\.modules\.backgroundtask\.processing/);
});

test('Android declares the foreground service of wake to pay', () => {
  assert.match(manifest, /RNBackgroundActionsTask"[^>]*foregroundServiceType="specialUse"/);
});

test('iOS has a widget target with both widgets', () => {
  const fileNames = readdirSync(join(projectDirectory, 'ios/ExpoWidgetsTarget'));
  assert.deepEqual(
    fileNames.filter((fileName) => fileName.endsWith('.swift')),
    ['Balance.swift', 'Fees.swift', 'index.swift'],
  );
  assert.match(
    readProjectFile('ios/Holdfast.xcodeproj/project.pbxproj'),
    /ExpoWidgetsTarget\.appex/,
  );
});

test('Android has a receiver and a class for both widgets', () => {
  const classDirectory = 'android/app/src/main/java/app/holdfast/wallet/widget';
  assert.deepEqual(listMatches(manifest, /<receiver android:name="\.widget\.(\w+)"/g), [
    'Balance',
    'Fees',
  ]);
  assert.deepEqual(readdirSync(join(projectDirectory, classDirectory)), [
    'Balance.java',
    'Fees.java',
  ]);
});

test("the widget library's unprotected image provider is replaced", () => {
  assert.match(manifest, /RNWidgetImageProvider" tools:node="remove"/);
  assert.match(manifest, /LauncherImageProvider"[^>]*\.rnwidget\.imageprovider"/);
});

test('Android shows no preview in the app switcher', () => {
  const source = readProjectFile('android/app/src/main/java/app/holdfast/wallet/MainActivity.kt');
  assert.match(source, /setRecentsScreenshotEnabled\(false\)/);
});

test('iOS has no HTTP cache', () => {
  assert.match(readProjectFile('ios/Holdfast/AppDelegate.swift'), /URLCache.*diskCapacity: 0/);
});

test('iOS refuses third-party keyboards', () => {
  assert.match(readProjectFile('ios/Holdfast/AppDelegate.swift'), /identifier != \.keyboard/);
});

test('Android does not mirror the layout for a right-to-left language', () => {
  const strings = readProjectFile('android/app/src/main/res/values/strings.xml');
  assert.match(strings, /ExpoLocalization_supportsRTL"[^>]*>false</);
});

for (const [platform, className] of [
  ['android', 'app.holdfast.webviewcontrol.WebViewControlModule'],
  ['apple', 'ModalControlModule'],
]) {
  test(`autolinking finds ${className}`, () => {
    const command = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
    assert.ok(execFileSync('npx', command, { encoding: 'utf8' }).includes(`"${className}"`));
  });
}

for (const scheme of ['bitcoin', 'lightning']) {
  test(`both platforms open ${scheme}: links`, () => {
    assert.ok(manifest.includes(`android:scheme="${scheme}"`));
    assert.ok(infoPlist.includes(`<string>${scheme}</string>`));
  });
}

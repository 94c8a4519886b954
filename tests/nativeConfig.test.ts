/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import developmentConfig from '@/dev/app.config';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

let projectDirectory: string;

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function findMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

// Prebuild writes the native projects' text files and needs no platform SDK.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'chalktally-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android release', () => {
  test('adds no permission to the app manifest', () => {
    const elements = findMatches(readProjectFile(MANIFEST_PATH), /<uses-permission (.*?)\/>/g);

    expect(elements.filter((element) => !element?.includes('tools:node="remove"'))).toEqual([]);
  });

  test.each([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s from library manifests', (permission) => {
    expect(readProjectFile(MANIFEST_PATH)).toContain(`"${permission}" tools:node="remove"`);
  });

  test('disables backup', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes its files from %s', (section) => {
    const [resourceName] = findMatches(
      readProjectFile(MANIFEST_PATH),
      /android:dataExtractionRules="@xml\/(\w+)"/g,
    );
    const rules = readProjectFile(`android/app/src/main/res/xml/${resourceName}.xml`);

    const [sectionXml] = findMatches(rules, new RegExp(`<${section}>(.*)</${section}>`, 'gs'));
    expect(sectionXml).toContain('<exclude domain="file" path="." />');
  });
});

describe('the iOS release', () => {
  test('excludes the documents directory from backup before React Native starts', () => {
    expect(readProjectFile('ios/Chalktally/AppDelegate.swift')).toMatch(
      /didFinishLaunching.*\.documentDirectory.*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  test('has no entitlement', () => {
    expect(readProjectFile('ios/Chalktally/Chalktally.entitlements')).not.toContain('<key>');
  });

  test('declares a purpose for the photo library only', () => {
    const plist = readProjectFile('ios/Chalktally/Info.plist');

    expect(findMatches(plist, /<key>(\w+UsageDescription)</g)).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});

test('the development build unblocks INTERNET only', () => {
  const { blockedPermissions } = JSON.parse(readProjectFile('app.json')).expo.android;

  expect(blockedPermissions).toEqual([
    'android.permission.INTERNET',
    ...developmentConfig.android!.blockedPermissions!,
  ]);
});

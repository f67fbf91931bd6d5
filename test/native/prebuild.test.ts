import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { APP_DIRECTORY, readAppFile } from './sourceTree';

const requireModule = createRequire(import.meta.url);
const { AndroidConfig, IOSConfig } = requireModule('expo/config-plugins');
const { default: plist } = requireModule('@expo/plist');

const PREBUILD_TIMEOUT_MS = 300_000;
const GENERATED_DIRECTORIES = ['node_modules', 'dist', 'ios', 'android', '.expo'];
const APP_ID = 'com.example.journal';
const ENVIRONMENT = {
  APP_ID,
  APPLE_TEAM_ID: 'ABCDE12345',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  CI: '1',
};

const scratchDirectory = mkdtempSync(join(tmpdir(), 'aydede-prebuild-'));
const projectDirectory = join(scratchDirectory, 'app');

const readOutput = (path) => readFileSync(join(projectDirectory, path), 'utf8');
const readPlist = (path) => plist.parse(readOutput(`ios/${path}`));

async function runExpoTool(toolName, args) {
  const toolPath = requireModule.resolve(`expo/bin/${toolName}`);
  const options = { cwd: projectDirectory, env: { ...process.env, ...ENVIRONMENT } };
  return (await promisify(execFile)(process.execPath, [toolPath, ...args], options)).stdout;
}

async function listLinkedLibraries(platform) {
  const args = ['react-native-config', '--json', '--platform', platform];
  return Object.keys(JSON.parse(await runExpoTool('autolinking', args)).dependencies);
}

beforeAll(async () => {
  cpSync(APP_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (path) => !GENERATED_DIRECTORIES.includes(relative(APP_DIRECTORY, path)),
  });
  symlinkSync(join(APP_DIRECTORY, '../node_modules'), join(scratchDirectory, 'node_modules'));
  await runExpoTool('cli', ['prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(scratchDirectory, { recursive: true }));

describe('the iOS project', () => {
  const listPermissionKeys = () =>
    Object.keys(readPlist('Aydede/Info.plist')).filter((key) => key.endsWith('UsageDescription'));

  it.each([
    ['Aydede', APP_ID],
    ['AydedeWatch', `${APP_ID}.watch`],
    ['ExpoWidgetsTarget', `${APP_ID}.widgets`],
  ])('has the target %s', (targetName, expectedBundleId) => {
    const { getBundleIdentifierFromPbxproj } = IOSConfig.BundleIdentifier;
    expect(getBundleIdentifierFromPbxproj(projectDirectory, { targetName })).toBe(expectedBundleId);
  });

  it('embeds the watch app as the companion of the phone app', () => {
    const project = readOutput('ios/Aydede.xcodeproj/project.pbxproj');
    expect(project).toContain('AydedeWatch.app in Embed Watch Content');
    expect(project).toContain(`WKCompanionAppBundleIdentifier = ${APP_ID};`);
  });

  it.each(['Aydede', 'ExpoWidgetsTarget'])('entitles %s to the app group', (target) => {
    const entitlements = readPlist(`${target}/${target}.entitlements`);
    expect(entitlements['com.apple.security.application-groups']).toEqual([`group.${APP_ID}`]);
  });

  it("associates the server's host for passkeys", () => {
    const domains = readPlist('Aydede/Aydede.entitlements')[
      'com.apple.developer.associated-domains'
    ];
    expect(domains).toEqual(['webcredentials:api.example.com']);
  });

  it('supports Live Activities', () => {
    expect(readPlist('Aydede/Info.plist').NSSupportsLiveActivities).toBe(true);
  });

  it('plays audio in the background', () => {
    expect(readPlist('Aydede/Info.plist').UIBackgroundModes).toContain('audio');
  });

  it('asks for the camera and the photo library, and not for the microphone', () => {
    expect(listPermissionKeys()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(['en', 'tr'])('has every permission text in language %s', (language) => {
    const expectedTexts = JSON.parse(readAppFile(`locales/native/${language}.json`)).ios;
    const strings = readOutput(`ios/Aydede/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(strings.split('\n')).toEqual(
      listPermissionKeys().map((key) => `${key} = "${expectedTexts[key]}";`),
    );
  });

  it('builds SQLite with SQLCipher', () => {
    const properties = JSON.parse(readOutput('ios/Podfile.properties.json'));
    expect(properties['expo.sqlite.useSQLCipher']).toBe('true');
  });
});

describe('the Android project', () => {
  async function readPermissionAttributes(name) {
    const manifestPath = join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    return manifest['uses-permission'].find(({ $ }) => $['android:name'] === name)?.$;
  }

  it('removes the microphone permission', async () => {
    const attributes = await readPermissionAttributes('android.permission.RECORD_AUDIO');
    expect(attributes['tools:node']).toBe('remove');
  });

  it.each([
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.SCHEDULE_EXACT_ALARM',
  ])('requests %s', async (name) => {
    expect(await readPermissionAttributes(name)).toEqual({ 'android:name': name });
  });

  it('builds SQLite with SQLCipher', () => {
    expect(readOutput('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
  });
});

it('links the watch library on iOS only', async () => {
  expect(await listLinkedLibraries('ios')).toContain('react-native-watch-connectivity');
  expect(await listLinkedLibraries('android')).not.toContain('react-native-watch-connectivity');
});

import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const ROOT = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

let project: string;

const read = (file: string) => readFileSync(path.join(project, file), 'utf8');

function runInProject(bin: string, ...args: string[]): string {
  return execFileSync(path.join(ROOT, 'node_modules/.bin', bin), args, {
    cwd: project,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function autolinking(command: string, platform: 'android' | 'ios') {
  return JSON.parse(
    runInProject('expo-modules-autolinking', command, '-p', platform, '--json'),
  );
}

/** Every linked library's own manifest, which Gradle merges into the app's. */
function libraryManifestFiles(): string[] {
  const expoModules: { projects: { sourceDir: string }[] }[] = autolinking(
    'resolve',
    'android',
  ).modules;
  const nativeModules: { platforms: { android: { sourceDir: string } } }[] =
    Object.values(autolinking('react-native-config', 'android').dependencies);
  return [
    ...expoModules.flatMap((module) => module.projects),
    ...nativeModules.map((module) => module.platforms.android),
    { sourceDir: path.join(ROOT, 'node_modules/react-native/ReactAndroid') },
  ]
    .map(({ sourceDir }) =>
      path.join(sourceDir, 'src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
}

const permissionsIn = ({ manifest }: Manifest) =>
  (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    removed: $['tools:node'] === 'remove',
  }));

beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), 'pileup-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT, input), path.join(project, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT, 'node_modules'),
    path.join(project, 'node_modules'),
  );
  runInProject('expo', 'prebuild', '--no-install');
});

afterAll(() => rmSync(project, { recursive: true }));

describe('the Android project', () => {
  let app: Manifest;
  let merged: Manifest[];

  beforeAll(async () => {
    const parse = AndroidConfig.Manifest.readAndroidManifestAsync;
    app = await parse(
      path.join(project, 'android/app/src/main/AndroidManifest.xml'),
    );
    merged = [app, ...(await Promise.all(libraryManifestFiles().map(parse)))];
  });

  test('asks for no microphone, storage or foreground service, libraries included', () => {
    const permissions = merged.flatMap(permissionsIn);
    const held = new Set(permissions.map(({ name }) => name));
    for (const { name, removed } of permissions) if (removed) held.delete(name);

    expect([...held].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  test('removes the microphone even if a Maven dependency asks for it', () => {
    expect(permissionsIn(app)).toContainEqual({
      name: 'RECORD_AUDIO',
      removed: true,
    });
  });

  test('declares no service, libraries included', () => {
    const services = merged
      .flatMap(({ manifest }) => manifest.application ?? [])
      .flatMap((application) => application.service ?? []);
    expect(services).toEqual([]);
  });

  test('raises the storage limit to 512 MB, under the name that AsyncStorage reads', () => {
    const property = 'AsyncStorage_db_size_in_MB';
    expect(read('android/gradle.properties').split('\n')).toContain(
      `${property}=512`,
    );
    expect(
      read(
        'node_modules/@react-native-async-storage/async-storage/android/config.gradle',
      ),
    ).toContain(`'${property}'`);
  });

  test('keeps the sign-in token out of backups', () => {
    expect(
      AndroidConfig.Manifest.getMainApplicationOrThrow(app).$,
    ).toMatchObject({
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});

describe('the iOS project', () => {
  let keys: string[];

  beforeAll(() => {
    keys = read('ios/PileupTrainer/Info.plist').match(/(?<=<key>)[^<]+/g) ?? [];
    expect(keys).toContain('CFBundleIdentifier');
  });

  test('asks for no microphone, Face ID or other permission', () => {
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('has no background mode', () => {
    expect(keys).not.toContain('UIBackgroundModes');
  });
});

test.each(['android', 'ios'] as const)(
  'the audio and volume libraries are linked on %s',
  (platform) => {
    const { dependencies } = autolinking('react-native-config', platform);
    expect(dependencies).toHaveProperty('react-native-audio-api');
    expect(dependencies).toHaveProperty('react-native-volume-manager');
  },
);

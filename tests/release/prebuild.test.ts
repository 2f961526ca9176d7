import { AndroidConfig, XML } from 'expo/config-plugins';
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

  test('keeps its activity, and so a run, when a Bluetooth keyboard wakes', () => {
    const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(app);
    expect($['android:configChanges']?.split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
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

  test('backs up the database and the documents, and not the preferences that hold the token', async () => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(app);
    const rulesAt = (attribute: string) =>
      XML.parseXMLAsync(
        read(`android/app/src/main/res/${$[attribute].slice(1)}.xml`),
      );
    const only = {
      include: [
        { $: { domain: 'database', path: '.' } },
        { $: { domain: 'file', path: '.' } },
      ],
    };

    expect($['android:allowBackup']).toBe('true');
    expect(await rulesAt('android:fullBackupContent')).toEqual({
      'full-backup-content': only,
    });
    expect(await rulesAt('android:dataExtractionRules')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [only],
        'device-transfer': [only],
      },
    });
    expect(
      read(
        'node_modules/expo-secure-store/android/src/main/java/expo/modules/securestore/SecureStoreModule.kt',
      ),
    ).toContain('getSharedPreferences(');
  });

  test('opens links of the app’s scheme', () => {
    expect(AndroidConfig.Scheme.hasScheme('pileuptrainer', app)).toBe(true);
  });
});

describe('the iOS project', () => {
  let plist: string;
  let keys: string[];

  beforeAll(() => {
    plist = read('ios/PileupTrainer/Info.plist');
    keys = plist.match(/(?<=<key>)[^<]+/g) ?? [];
    expect(keys).toContain('CFBundleIdentifier');
  });

  test('says that it never uses the microphone, and names no other permission', () => {
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSMicrophoneUsageDescription',
    ]);
    expect(plist).toContain('never uses the microphone');
  });

  test('has no background mode', () => {
    expect(keys).not.toContain('UIBackgroundModes');
  });

  test('lets the history into backups, by the key that AsyncStorage reads', () => {
    const key = 'RCTAsyncStorageExcludeFromBackup';
    expect(plist).toMatch(new RegExp(`<key>${key}</key>\\s*<false/>`));
    expect(
      read(
        'node_modules/@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm',
      ),
    ).toContain(`"${key}"`);
  });

  test('leaves the window to a scene, as iOS 27 requires', () => {
    expect(plist).toMatch(
      /UISceneDelegateClassName<.key>\s*<string>EXExpoAppSceneDelegate</,
    );
    const appDelegate = read('ios/PileupTrainer/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test('opens links of the app’s scheme, and has a splash screen', () => {
    expect(plist).toMatch(
      /CFBundleURLSchemes<.key>\s*<array>\s*<string>pileuptrainer</,
    );
    expect(plist).toMatch(
      /UILaunchStoryboardName<.key>\s*<string>SplashScreen</,
    );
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

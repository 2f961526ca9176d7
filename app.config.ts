import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';

const GROUND = '#0D0D0D';

/** A store release sets both. See docs/phones.md. */
const APP_ID = process.env.APP_ID ?? 'org.example.pileuptrainer';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';

const config: ExpoConfig = {
  name: 'Pileup Trainer',
  slug: 'morse-pileup-trainer',
  scheme: 'pileuptrainer',
  description,
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  updates: { enabled: false },
  // Memoises every component, so that an entry draws only what it changes.
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    // AsyncStorage holds the history, and leaves itself out unless told not to.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: GROUND,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: {
    output: 'single',
    lang: 'en',
    themeColor: GROUND,
    favicon: './assets/favicon.png',
  },
  // By default these plugins ask for the microphone, background audio, a
  // foreground service and Face ID. The app uses none of them.
  plugins: [
    [
      'expo-audio',
      {
        // The App Store wants this of any app whose libraries could record.
        microphonePermission:
          'Pileup Trainer never uses the microphone. Its audio library can record, but the app only plays sound.',
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    [
      'expo-secure-store',
      // Its backup rules would leave out the history, so withBackupRules is used.
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: GROUND,
      },
    ],
    // iOS 27 stops an app at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['./plugins/withAsyncStorageSize', { megabytes: 512 }],
    './plugins/withBackupRules',
    './plugins/withKeyboardChanges',
  ],
};

export default config;

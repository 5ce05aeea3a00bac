require('tsx/cjs')
const { version } = require('../package.json')
const { COLORS } = require('./theme/tokens')

/** Variants install side by side, each with data of its own. */
const VARIANTS = {
  development: { name: 'Tonekiln Dev', appId: 'app.tonekiln.dev', scheme: 'tonekiln-dev' },
  staging: { name: 'Tonekiln Beta', appId: 'app.tonekiln.staging', scheme: 'tonekiln-staging' },
  production: { name: 'Tonekiln', appId: 'app.tonekiln', scheme: 'tonekiln' },
}

const APP_VARIANT = process.env.APP_VARIANT ?? 'production'
const APP_BUILD_NUMBER = process.env.APP_BUILD_NUMBER ?? '1'
if (!Object.hasOwn(VARIANTS, APP_VARIANT)) {
  throw new Error(`APP_VARIANT is "${APP_VARIANT}"; expected ${Object.keys(VARIANTS).join(', ')}`)
}
const { name, appId, scheme } = VARIANTS[APP_VARIANT]

// Paths are absolute because the dev entry loads this file from another project root.
module.exports = {
  name,
  slug: 'tonekiln',
  version,
  scheme,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  ios: {
    bundleIdentifier: appId,
    buildNumber: APP_BUILD_NUMBER,
    supportsTablet: true,
    // Without it, iOS lists only Apple's own Audio Units to a host.
    entitlements: { 'inter-app-audio': true },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      NSBluetoothAlwaysUsageDescription: 'Tonekiln connects to your Bluetooth MIDI controller.',
    },
  },
  android: {
    package: appId,
    versionCode: Number(APP_BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: COLORS.dark.background,
    },
    permissions: [
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: require.resolve('./assets/favicon.png') },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-audio',
      {
        microphonePermission: 'Tonekiln listens to your instrument through the audio input.',
        // It only asks for the permission. Our own module plays, with its own service.
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/splash-icon.png'),
        imageWidth: 140,
        backgroundColor: COLORS.light.background,
        dark: { backgroundColor: COLORS.dark.background },
      },
    ],
    [
      'expo-build-properties',
      {
        // An app that is built with Xcode 27 does not launch without the scene life cycle.
        ios: { enableSceneSupport: true },
        // Android 12 finds Bluetooth MIDI without a location permission. The engine needs 64 bits.
        android: { minSdkVersion: 31, buildArchs: ['arm64-v8a', 'x86_64'] },
      },
    ],
    require.resolve('./plugins/with-bluetooth-scan'),
    require.resolve('./plugins/with-file-types'),
    require.resolve('./plugins/with-keyboard-hotplug'),
    require.resolve('./plugins/with-native-engine'),
  ],
}

require('tsx/cjs')
const { version } = require('../package.json')
const { COLORS } = require('./theme/tokens')

const APP_ID = 'app.tonekiln'

// Assets have absolute paths because the dev entry loads this file from another project root.
module.exports = {
  name: 'Tonekiln',
  slug: 'tonekiln',
  version,
  scheme: 'tonekiln',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: COLORS.dark.background,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: require.resolve('./assets/favicon.png') },
  plugins: [
    'expo-router',
    'expo-secure-store',
    [
      'expo-audio',
      { microphonePermission: 'Tonekiln listens to your instrument through the audio input.' },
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
  ],
}

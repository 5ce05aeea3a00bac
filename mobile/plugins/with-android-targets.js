const { withGradleProperties } = require('expo/config-plugins')

/** Android 12 pairs Bluetooth MIDI without a location permission. The engine needs 64 bits. */
const PROPERTIES = { 'android.minSdkVersion': '31', reactNativeArchitectures: 'arm64-v8a,x86_64' }

module.exports = function withAndroidTargets(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter(({ key }) => !Object.hasOwn(PROPERTIES, key)),
      ...Object.entries(PROPERTIES).map(([key, value]) => ({ type: 'property', key, value })),
    ]
    return modConfig
  })
}

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

const CONFIG_CHANGES_ATTRIBUTE = 'android:configChanges'

/**
 * Connecting a keyboard or a page-turner pedal changes the `navigation` configuration. Unless the
 * activity declares it, Android recreates the activity, which stops the audio.
 */
module.exports = function withKeyboardHotplug(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$
    const changes = new Set(attributes[CONFIG_CHANGES_ATTRIBUTE].split('|')).add('navigation')
    attributes[CONFIG_CHANGES_ATTRIBUTE] = [...changes].join('|')
    return modConfig
  })
}

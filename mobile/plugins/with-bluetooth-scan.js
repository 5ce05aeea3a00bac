const { withAndroidManifest } = require('expo/config-plugins')

const PERMISSION_NAME = 'android.permission.BLUETOOTH_SCAN'

/** Without `neverForLocation`, a scan returns no results unless the app may read the location. */
module.exports = function withBluetoothScan(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION_NAME),
      { $: { 'android:name': PERMISSION_NAME, 'android:usesPermissionFlags': 'neverForLocation' } },
    ]
    return modConfig
  })
}

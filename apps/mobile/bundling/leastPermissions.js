const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins')

const LEGACY_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE'
const ANDROID_9 = '28'

/** Notifications are local, so iOS needs no push entitlement. */
function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })
}

/** The image picker will not open the camera without this on Android 9 and older. */
function withStorageOnOldPhonesOnly(config) {
  return withAndroidManifest(config, (mod) => {
    for (const { $: permission } of mod.modResults.manifest['uses-permission']) {
      if (permission['android:name'] !== LEGACY_STORAGE) continue
      permission['android:maxSdkVersion'] = ANDROID_9
      permission['tools:replace'] = 'android:maxSdkVersion'
    }
    return mod
  })
}

module.exports = (config) => withoutPush(withStorageOnOldPhonesOnly(config))

const { withAppDelegate } = require('expo/config-plugins')

// iOS copies the Documents folder to iCloud, and expo-file-system has no call to exclude a part of
// it. So the app marks the folder of lib/device/files.ts as it starts.

const FIRST_LINE = '    let delegate = ReactNativeDelegate()\n'
const EXCLUSION = `    var downloads = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("downloads", isDirectory: true)
    try? FileManager.default.createDirectory(at: downloads, withIntermediateDirectories: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? downloads.setResourceValues(notBackedUp)

`

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults
    if (!contents.includes(FIRST_LINE)) {
      throw new Error("Expo's AppDelegate has changed. Update bundling/downloadsOutOfBackups.js.")
    }
    if (!contents.includes(EXCLUSION)) {
      mod.modResults.contents = contents.replace(FIRST_LINE, EXCLUSION + FIRST_LINE)
    }
    return mod
  })

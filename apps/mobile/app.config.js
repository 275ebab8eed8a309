const { version } = require('./package.json')

// The settings of a build are in docs/phone-app.md.

const name = process.env.APP_NAME || 'Coop Portal'
const identifier = process.env.APP_ID || 'org.example.coopportal'
const buildNumber = Number(process.env.APP_BUILD_NUMBER || 1)

// Android allows less than iOS does, so its rule serves both.
if (!/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i.test(identifier)) {
  throw new Error('APP_ID is a domain name in reverse, with no hyphens: org.example.members')
}
if (!Number.isInteger(buildNumber) || buildNumber < 1) {
  throw new Error('APP_BUILD_NUMBER is a whole number from 1 up')
}

// `page` and `primary` of lib/theme.ts, which this file cannot import.
const PAGE = '#081230'
const PRIMARY = '#2563EB'

module.exports = {
  name,
  slug: 'coop-portal',
  version,
  scheme: 'coopportal',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  primaryColor: PRIMARY,
  ios: {
    bundleIdentifier: identifier,
    buildNumber: String(buildNumber),
    supportsTablet: true,
  },
  android: {
    package: identifier,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      backgroundImage: './assets/android-background.png',
      monochromeImage: './assets/android-monochrome.png',
    },
    // Expo's template and libraries ask for these, and the app has no use for them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: PAGE },
  plugins: [
    // First, because the first plugin has the last word.
    './bundling/leastPermissions',
    // An app built with the iOS 27 SDK stops at launch unless it has adopted scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: PAGE },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: PRIMARY }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes a photo of a paper that you choose to attach.',
        photosPermission: 'Only the photo that you choose is attached.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your accounts.' }],
    'expo-secure-store',
  ],
}

import { execFileSync, execSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { afterAll, beforeAll, expect, test } from 'vitest'

// What `expo prebuild` makes of app.config.js, in a scratch copy. It needs no platform SDK.
// Vitest runs this, since it is about the build and not the app.

const require = createRequire(import.meta.url)
const { AndroidConfig } = require('expo/config-plugins')
const plist = require('@expo/plist').default

const appDir = join(import.meta.dirname, '../..')
const expoDir = dirname(require.resolve('expo/package.json'))
const modulesDir = dirname(expoDir)
const scratch = mkdtempSync(join(tmpdir(), 'coop-prebuild-'))
const read = (path: string) => readFileSync(join(scratch, path), 'utf8')

beforeAll(() => {
  for (const name of ['package.json', 'app.config.js', 'assets', 'bundling', 'modules']) {
    cpSync(join(appDir, name), join(scratch, name), { recursive: true })
  }
  symlinkSync(modulesDir, join(scratch, 'node_modules'), 'junction')
  const settings = { APP_NAME: 'Thrift', APP_ID: 'org.example.thrift', APP_BUILD_NUMBER: '7' }
  execFileSync(process.execPath, [join(expoDir, 'bin/cli'), 'prebuild', '--no-install'], {
    cwd: scratch,
    env: { ...process.env, ...settings, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  })
}, 180_000)

afterAll(() => rmSync(scratch, { recursive: true }))

async function readManifest(project: string) {
  const path = join(project, 'src/main/AndroidManifest.xml')
  return existsSync(path)
    ? (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest
    : {}
}

const permissionsOf = (manifest: any): any[] =>
  (manifest['uses-permission'] ?? []).map((permission: any) => permission.$)

test('Android asks only for what the app uses, is not backed up, and rotates', async () => {
  const manifest = await readManifest(join(scratch, 'android/app'))
  const libraries = await Promise.all(
    Object.keys(require('../../package.json').dependencies).map((name) =>
      readManifest(join(modulesDir, name, 'android'))
    )
  )
  // As Gradle merges them: the libraries' permissions too, less those that the app removes.
  const all = [manifest, ...libraries].flatMap(permissionsOf)
  const asked = new Set(all.map((permission) => permission['android:name']))
  for (const p of all) if (p['tools:node'] === 'remove') asked.delete(p['android:name'])

  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ])
  const storage = all.find((permission) => /WRITE_EXTERNAL/.test(permission['android:name']))
  expect(storage['android:maxSdkVersion']).toBe('28')

  const [application] = manifest.application
  expect(application.$['android:allowBackup']).toBe('false')
  expect(application.$['android:usesCleartextTraffic']).toBeUndefined()
  expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified')
  expect(read('android/app/build.gradle')).toMatch(/applicationId 'org.example.thrift'/)
  expect(read('android/app/build.gradle')).toMatch(/versionCode 7/)
  expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(/monochrome/)
})

test('iOS explains each permission, has no entitlement, and runs on a tablet either way up', () => {
  const info = plist.parse(read('ios/Thrift/Info.plist'))
  const reasons = Object.keys(info).filter((key) => key.endsWith('UsageDescription'))
  expect(reasons.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])
  for (const key of reasons) expect(info[key]).not.toContain('PRODUCT_NAME')
  expect(Object.keys(plist.parse(read('ios/Thrift/Thrift.entitlements')))).toEqual([])
  expect(info.UIBackgroundModes).toBeUndefined()
  expect(info.UIFileSharingEnabled).toBeFalsy()
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
  expect(info.UISupportedInterfaceOrientations).toHaveLength(4)
  expect(info.CFBundleVersion).toBe('7')

  const project = read('ios/Thrift.xcodeproj/project.pbxproj')
  expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org.example.thrift/)
  expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"')
})

test('iOS adopts the scene life cycle', () => {
  const { UIApplicationSceneManifest: scenes } = plist.parse(read('ios/Thrift/Info.plist'))
  expect(scenes.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1)
  const delegate = read('ios/Thrift/AppDelegate.swift')
  expect(delegate).toContain('ExpoReactNativeFactoryProvider')
  expect(delegate).not.toContain('UIWindow(frame:')
})

test('iOS links the module that keeps downloads out of its backups', () => {
  const linked = execSync('npx --no -- expo-modules-autolinking resolve -p apple --json', {
    cwd: appDir,
  })
  const { pods, appDelegateSubscribers } = JSON.parse(String(linked)).modules.find(
    ({ packageName }: any) => packageName === 'private-downloads'
  )
  const [name] = appDelegateSubscribers
  const source = readFileSync(join(pods[0].podspecDir, `${name}.swift`), 'utf8')
  expect(source).toContain(`public class ${name}: ExpoAppDelegateSubscriber`)
  expect(source).toMatch(/"downloads"[^}]*isExcludedFromBackup = true/)
})

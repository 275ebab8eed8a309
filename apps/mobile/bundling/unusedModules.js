// Metro bundles all that a library's index mentions. These parts never run in this app. To start
// using one, take it off its list. Paths are under node_modules.

const everywhere = [
  'zod/v4/locales/index',
  'zod/v4/core/(compile|serialize|to-json-schema|json-schema-processors|json-schema-generator)',
  'zod/v4/classic/(from-json-schema|deserialize|deep-partial|in-out)',
  'axios/lib/adapters/fetch',
  // NativeWind needs it only for `transition-` and `animate-` classes, which the linter refuses.
  'react-native-reanimated/.*',
  '@expo-google-fonts/material-symbols/.*',
]

const router = [
  'views/(Sitemap|Unmatched|ErrorBoundary)',
  'link/(LinkWithPreview|preview/HrefPreview)',
  'standard-navigation/index',
  'layouts/stack-utils/toolbar/index',
  // The app draws its own headers and tab bar.
  'react-navigation/elements/(Badge|Button|MissingIcon|PlatformPressable|Label/Label)',
  'react-navigation/elements/Header/Header(BackButton|Background|Button|Title)?',
  'react-navigation/bottom-tabs/views/BottomTabItem',
  // expo-router has its own versions of these.
  'react-navigation/core/(StaticNavigation|getStateFromPath|getPathFromState)',
  'react-navigation/native-stack/navigators/createNativeStackNavigator',
  'react-navigation/native/(NavigationContainer|createStaticNavigation|ServerContainer|Link)',
]

const inBrowsers = [
  'react-native-svg/lib/module/(xml|deprecated|lib/extract/transform|lib/extract/transformToRn)',
  'react-native-web/dist/(exports|vendor/react-native)/(Flat|Section|Virtualized)List/index',
  'react-native-web/dist/exports/(CheckBox|Picker|ProgressBar|Switch|TouchableHighlight)/index',
  ...router.map((path) => `expo-router/build/${path}`),
]

const matcher = (paths) => new RegExp(`/node_modules/(${paths.join('|')})\\.[cm]?[jt]sx?$`)
const onPhones = matcher(everywhere)
const onWeb = matcher([...everywhere, ...inBrowsers])

exports.isUnused = (file, platform) =>
  (platform === 'web' ? onWeb : onPhones).test(file.replaceAll('\\', '/'))

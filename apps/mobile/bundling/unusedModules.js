// Metro bundles all that a library's index mentions. These parts never run in the web build, whose
// tests drive the real bundle. To start using one, take it off its list. Paths are under
// node_modules. Nothing is left out for phones, since no test runs their bundles.

const libraries = [
  'zod/v4/locales/index',
  'zod/v4/core/(compile|serialize|to-json-schema|json-schema-processors|json-schema-generator)',
  'zod/v4/classic/(from-json-schema|deserialize|deep-partial|in-out)',
  'axios/lib/adapters/fetch',
  // In a browser, NativeWind's animations are CSS.
  'react-native-reanimated/.*',
  '@expo-google-fonts/material-symbols/.*',
  'react-native-svg/lib/module/(xml|deprecated|lib/extract/transform|lib/extract/transformToRn)',
  'react-native-web/dist/(exports|vendor/react-native)/(Flat|Section|Virtualized)List/index',
  'react-native-web/dist/exports/(CheckBox|Picker|ProgressBar|Switch|TouchableHighlight)/index',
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

const paths = [...libraries, ...router.map((path) => `expo-router/build/${path}`)]
const unused = new RegExp(`/node_modules/(${paths.join('|')})\\.[cm]?[jt]sx?$`)

exports.isUnused = (file, platform) => platform === 'web' && unused.test(file.replaceAll('\\', '/'))

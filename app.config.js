const { version } = require('./package.json');
const { readNativeLocales } = require('./scripts/read-native-locales');

const BRAND_COLOR = '#00338D';
// Each organisation signs and distributes its own build, under its own identifier.
const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.sotto.messenger';
// Without a key, Android shows maps with Leaflet in place of react-native-maps.
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY || undefined;
// Android apps ignore the certificate authorities that users or device management install.
const SERVER_CA_FILE = process.env.SERVER_CA_FILE;
// An iOS development build needs it, because iOS has one Info.plist for debug and release builds.
const ALLOWS_LOCAL_HTTP = process.env.ALLOW_LOCAL_HTTP === 'true';
// Each upload to a store or to device management needs a higher one.
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';

const locales = readNativeLocales();

/** Returns the configuration for the Expo project in `projectRoot`: the repository, or dev/. */
module.exports = ({ projectRoot }) => {
  const getAssetPath = (fileName) => `${projectRoot === __dirname ? '.' : '..'}/assets/${fileName}`;

  return {
    name: 'Sotto',
    slug: 'sotto',
    scheme: 'sotto',
    version,
    platforms: ['ios', 'android', 'web'],
    icon: getAssetPath('icon.png'),
    userInterfaceStyle: 'automatic',
    locales,
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      buildNumber: BUILD_NUMBER,
      supportsTablet: true,
      infoPlist: {
        // The plugins keep a permission prompt that is already set.
        ...locales.en.ios,
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: ALLOWS_LOCAL_HTTP },
        RCTAsyncStorageExcludeFromBackup: true,
      },
    },
    android: {
      package: APP_IDENTIFIER,
      versionCode: Number(BUILD_NUMBER),
      allowBackup: false,
      // Only the push relay needs it.
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      // Expo's template and expo-screen-capture's screenshot listener request these; the app uses neither.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    web: { output: 'single', favicon: getAssetPath('favicon.png'), themeColor: BRAND_COLOR },
    // The server hosts the web build under /app/.
    experiments: { baseUrl: '/app' },
    extra: { hasGoogleMapsApiKey: GOOGLE_MAPS_API_KEY !== undefined },
    plugins: [
      ...(SERVER_CA_FILE ? [[require.resolve('./config-plugins/with-server-ca'), SERVER_CA_FILE]] : []),
      [
        'expo-build-properties',
        {
          android: { usesCleartextTraffic: false },
          // Without it, an app that is built with Xcode 27 crashes at launch.
          ios: { enableSceneSupport: true },
        },
      ],
      ['expo-audio', { enableBackgroundPlayback: false }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
      '@config-plugins/react-native-webrtc',
      ['expo-asset', { assets: [getAssetPath('sounds')] }],
      require.resolve('./config-plugins/with-background-calls'),
      'expo-image-picker',
      ['expo-dev-client', { addGeneratedScheme: false }],
      'expo-local-authentication',
      // The layout direction follows the language that is chosen in the app, not the phone's.
      ['expo-localization', { supportedLocales: Object.keys(locales), supportsRTL: false }],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND_COLOR }],
      'expo-secure-store',
      [
        'expo-splash-screen',
        { image: getAssetPath('adaptive-icon.png'), imageWidth: 240, backgroundColor: BRAND_COLOR },
      ],
    ],
  };
};

const { version } = require('./package.json');

const BRAND_COLOR = '#00338D';
// Each organisation signs and distributes its own build, under its own identifier.
const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.sotto.messenger';
// Without a key, Android shows maps with Leaflet in place of react-native-maps.
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY || undefined;
// Android apps ignore the certificate authorities that users or device management install.
const SERVER_CA_FILE = process.env.SERVER_CA_FILE;
const FACE_ID_PERMISSION = 'Sotto uses Face ID to unlock the app.';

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
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      supportsTablet: true,
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        NSLocalNetworkUsageDescription: 'Sotto connects to your organisation’s server.',
        NSPhotoLibraryAddUsageDescription: 'Sotto adds the photos and videos that you choose to save.',
        RCTAsyncStorageExcludeFromBackup: true,
      },
    },
    android: {
      package: APP_IDENTIFIER,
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
        'expo-audio',
        {
          microphonePermission: 'Sotto uses the microphone for calls, voice messages and videos.',
          enableBackgroundPlayback: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Sotto uses your position when you share a location.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
      '@config-plugins/react-native-webrtc',
      ['expo-asset', { assets: [getAssetPath('sounds')] }],
      require.resolve('./scripts/with-background-calls'),
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Sotto uses the camera for video calls and for the photos and videos that you send.',
          photosPermission: 'Sotto reads the photos and videos that you choose to send.',
        },
      ],
      ['expo-dev-client', { addGeneratedScheme: false }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
      ['expo-localization', { supportedLocales: ['de', 'en'] }],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
      [
        'expo-splash-screen',
        { image: getAssetPath('adaptive-icon.png'), imageWidth: 240, backgroundColor: BRAND_COLOR },
      ],
    ],
  };
};

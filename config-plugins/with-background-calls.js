const { AndroidConfig, withAndroidManifest, withInfoPlist, withPlugins } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const ANDROID_PERMISSIONS = [
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.VIBRATE',
];

function withMicrophoneService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE_NAME),
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'microphone' } },
    ];
    return manifestConfig;
  });
}

function withBackgroundAudio(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { UIBackgroundModes = [] } = plistConfig.modResults;
    plistConfig.modResults.UIBackgroundModes = [...new Set([...UIBackgroundModes, 'audio'])];
    return plistConfig;
  });
}

/** An Expo config plugin that lets a call's audio continue in the background. */
module.exports = (config) =>
  withPlugins(config, [
    withBackgroundAudio,
    withMicrophoneService,
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
  ]);

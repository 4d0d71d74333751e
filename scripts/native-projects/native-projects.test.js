const assert = require('node:assert/strict');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { after, before, describe, it } = require('node:test');

const plist = require('@expo/plist').default;
const { AndroidConfig, XML } = require('expo/config-plugins');

const { readNativeLocales } = require('../read-native-locales');
const {
  generateNativeProjects,
  listAndroidLibraryDirectories,
  readReleaseManifests,
} = require('./native-projects');

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** docs/device-builds.md gives the reason for each. */
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);
const CALL_TONE_FILES = ['incallmanager_ringback.mp3', 'incallmanager_ringtone.mp3'];

const locales = readNativeLocales();
const outputDirectory = fs.mkdtempSync(path.join(fs.realpathSync(tmpdir()), 'sotto-prebuild-'));

function readOutputFile(relativePath) {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function getResourcePath(relativePath) {
  return path.join(outputDirectory, 'android/app/src/main/res', relativePath);
}

function getNames(elements) {
  return elements.map(({ $ }) => $['android:name']);
}

describe('the generated native projects', () => {
  before(() => generateNativeProjects(outputDirectory));
  after(() => fs.rmSync(outputDirectory, { recursive: true }));

  describe('iOS', () => {
    let infoPlist;

    before(() => {
      infoPlist = plist.parse(readOutputFile('ios/Sotto/Info.plist'));
    });

    it('has the English permission prompts and no other', () => {
      const prompts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

      assert.deepEqual(Object.fromEntries(prompts), locales.en.ios);
    });

    for (const [languageTag, { ios: prompts }] of Object.entries(locales)) {
      it(`has every permission prompt in ${languageTag}`, () => {
        // Expo escapes nothing, so this also fails for a prompt that contains `"` or `\`.
        const expectedLines = USAGE_DESCRIPTION_KEYS.map(
          (key) => `${key} = ${JSON.stringify(prompts[key])};`,
        );

        const strings = readOutputFile(`ios/Sotto/Supporting/${languageTag}.lproj/InfoPlist.strings`);

        assert.deepEqual(strings.split('\n').sort(), expectedLines);
      });
    }

    it('declares every language', () => {
      assert.deepEqual(infoPlist.CFBundleLocalizations, Object.keys(locales));
    });

    it('runs in the background only for audio', () => {
      assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
    });

    it('opens links with its own schemes only', () => {
      const schemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

      assert.deepEqual(schemes, ['sotto', 'app.sotto.messenger']);
    });

    it('allows no cleartext traffic', () => {
      assert.deepEqual(
        { ...infoPlist.NSAppTransportSecurity },
        { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
      );
    });

    it('excludes the cache from backups', () => {
      assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
    });

    it('uses the scene life cycle, which Xcode 27 requires', () => {
      const [scene] =
        infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

      assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
    });

    it('bundles the call tones', () => {
      const project = readOutputFile('ios/Sotto.xcodeproj/project.pbxproj');

      assert.deepEqual(
        CALL_TONE_FILES.filter((name) => project.includes(`${name} in Resources`)),
        CALL_TONE_FILES,
      );
    });
  });

  describe('Android', () => {
    let manifest;
    let application;
    let libraryManifests;

    before(async () => {
      [manifest] = await readReleaseManifests([path.join(outputDirectory, 'android/app')]);
      [application] = manifest.application;
      libraryManifests = await readReleaseManifests(listAndroidLibraryDirectories());
    });

    it('requests exactly the expected permissions, with those of its libraries', () => {
      const permissions = [manifest, ...libraryManifests].flatMap((element) => [
        ...(element['uses-permission'] ?? []),
        ...(element['uses-permission-sdk-23'] ?? []),
      ]);
      const removedNames = getNames(
        manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove'),
      );

      const mergedNames = new Set(getNames(permissions).filter((name) => !removedNames.includes(name)));

      assert.deepEqual([...mergedNames].sort(), ANDROID_PERMISSIONS);
    });

    it('declares every language', async () => {
      const localeConfig = await XML.readXMLAsync({ path: getResourcePath('xml/locales_config.xml') });

      assert.deepEqual(getNames(localeConfig['locale-config'].locale), Object.keys(locales));
    });

    it("adds one foreground service, for a call's microphone", () => {
      assert.deepEqual(
        application.service.map(({ $ }) => $['android:foregroundServiceType']),
        ['microphone'],
      );
    });

    it('opens links with its own scheme only', () => {
      assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest({ manifest }), ['sotto']);
    });

    for (const attribute of ['android:allowBackup', 'android:usesCleartextTraffic']) {
      it(`disables ${attribute}, and no library enables it`, () => {
        const libraryValues = libraryManifests.map((element) => element.application?.[0].$?.[attribute]);

        assert.equal(application.$[attribute], 'false');
        assert.ok(!libraryValues.includes('true'), `a library sets ${attribute} to true`);
      });
    }

    it('has no network security configuration, which would override usesCleartextTraffic', () => {
      const configurations = [manifest, ...libraryManifests].flatMap(
        (element) => element.application?.[0].$?.['android:networkSecurityConfig'] ?? [],
      );

      assert.deepEqual(configurations, []);
    });

    it('excludes the token and the cache from device transfers, which ignore allowBackup', () => {
      assert.equal(application.$['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules');
    });

    it('has the resources that a call loads by name', () => {
      const resourceFiles = [
        'drawable-mdpi/notification_icon.png',
        ...CALL_TONE_FILES.map((name) => `raw/${name}`),
      ];

      assert.deepEqual(
        resourceFiles.filter((file) => fs.existsSync(getResourcePath(file))),
        resourceFiles,
      );
    });
  });
});

const { version } = require('./package.json');
const { blockedPermissions, permissions } = require('./plugins/permissions');
const { readSettings } = require('./plugins/settings');

const RED = '#B3172B';

const settings = readSettings(process.env, process.argv.slice(2));

// Stores want a number that rises with each release: 1.2.3 is 1002003.
const buildNumber = version.split('.').reduce((number, part) => number * 1000 + Number(part), 0);

module.exports = {
  expo: {
    name: 'Local Bus Timetable',
    slug: 'local-bus-timetable',
    version,
    scheme: 'localbus',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    updates: { enabled: false },
    android: {
      package: settings.APP_ID,
      versionCode: buildNumber,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: RED,
      },
      permissions,
      blockedPermissions,
      // The install ID is a password, and a restored copy would make two phones one voter.
      allowBackup: false,
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
    },
    ios: {
      bundleIdentifier: settings.APP_ID,
      buildNumber: String(buildNumber),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Plain HTTP only on the local network, where the development server is.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        RCTAsyncStorageExcludeFromBackup: true,
      },
    },
    web: { favicon: './assets/favicon.png' },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/adaptive-icon.png', imageWidth: 288, backgroundColor: RED },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: RED }],
      ['expo-localization', { supportedLocales: ['en', 'hi'] }],
      [
        'expo-build-properties',
        {
          // Older Androids don't trust Let's Encrypt, so they could never reach the server.
          android: { minSdkVersion: 25 },
          // Without it, an app built with Xcode 27 doesn't launch on iOS 27.
          ios: { enableSceneSupport: true },
        },
      ],
      './plugins/withNoDeviceTransfer',
      './plugins/withPatchyNetwork',
      './plugins/withPushOnRequest',
      './plugins/withWholeLabels',
    ],
    extra: {
      storeUrls: { android: settings.ANDROID_STORE_URL, ios: settings.IOS_STORE_URL },
      pushProjectId: settings.PUSH_PROJECT_ID,
    },
  },
};

const android = (...names) => names.map((name) => `android.permission.${name}`);

/** Only POST_NOTIFICATIONS shows a dialog, and only after "Enable update alerts" is tapped. */
const permissions = [
  ...android('INTERNET', 'ACCESS_NETWORK_STATE'),
  // What push needs.
  ...android('POST_NOTIFICATIONS', 'WAKE_LOCK'),
  'com.google.android.c2dm.permission.RECEIVE',
];

/** Gradle merges libraries' permissions into the app's, unless each is blocked by name. */
const blockedPermissions = [
  // Expo's template and expo-file-system.
  ...android('SYSTEM_ALERT_WINDOW', 'VIBRATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'),
  // NetInfo, for the name of the Wi-Fi network.
  ...android('ACCESS_WIFI_STATE'),
  // expo-notifications, for scheduled notifications.
  ...android('RECEIVE_BOOT_COMPLETED'),
  // expo-application, through Google's install referrer.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications, through ShortcutBadger, for counts on launcher icons.
  ...android('READ_APP_BADGE'),
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = { permissions, blockedPermissions };

// From Android 15, text is broken into lines by its glyphs' bounds, but React Native still measures
// it by their advances. Hindi's glyphs overhang, so a tight label would lose its last word.

const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const TEXT_STYLE = { name: 'AppText', parent: 'Widget.AppCompat.TextView' };

const ITEMS = [
  { parent: TEXT_STYLE, name: 'android:useBoundsForWidth', value: 'false', targetApi: '35' },
  { parent: getAppThemeGroup(), name: 'android:textViewStyle', value: `@style/${TEXT_STYLE.name}` },
];

module.exports = (config) =>
  withAndroidStyles(config, (modded) => {
    for (const item of ITEMS) {
      modded.modResults = assignStylesValue(modded.modResults, { ...item, add: true });
    }
    return modded;
  });

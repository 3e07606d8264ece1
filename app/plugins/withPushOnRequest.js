// Firebase registers the phone with Google at launch, unless told to wait until a token is asked for.

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

module.exports = (config) =>
  withAndroidManifest(config, (modded) => {
    const application = getMainApplicationOrThrow(modded.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return modded;
  });

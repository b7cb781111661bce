const { withAndroidManifest } = require('expo/config-plugins');

/**
 * react-native-ble-plx repeats the location permissions with a cap at API 30. The map needs them
 * on every version, and its uncapped entries also serve Bluetooth. Mods run in reverse order, so
 * this plugin is listed before that library's.
 */
module.exports = function withSingleLocationPermission(config) {
  return withAndroidManifest(config, (mod) => {
    delete mod.modResults.manifest['uses-permission-sdk-23'];
    return mod;
  });
};

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { setApplicationElement } = require('./android-manifest.cjs');

const SERVICE = {
  $: {
    'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    'android:exported': 'false',
    // Android 15 stops a dataSync service after six hours a day.
    'android:foregroundServiceType': 'specialUse',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Keeps the on-phone Lightning node online to receive payments',
      },
    },
  ],
};

/** Declares the foreground service of react-native-background-actions. */
module.exports = function withWakeToPay(config) {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
    'android.permission.WAKE_LOCK',
  ]);
  return withAndroidManifest(configWithPermissions, (mod) => {
    setApplicationElement(mod.modResults, 'service', SERVICE);
    return mod;
  });
};

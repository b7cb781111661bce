const { cpSync } = require('node:fs');
const { join } = require('node:path');

const { withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const { removeLibraryElement, setApplicationElement } = require('./android-manifest.cjs');

const SOURCE_FILE_NAME = 'LauncherImageProvider.java';

/**
 * react-native-android-widget exports its bitmaps under predictable names with no permission, so
 * any installed app could read the balance. This replaces its provider with one that checks.
 */
module.exports = function withPrivateWidgetImages(config) {
  const configWithSource = withDangerousMod(config, [
    'android',
    (mod) => {
      const directory = join(
        mod.modRequest.platformProjectRoot,
        'app/src/main/java/app/holdfast/widgets',
      );
      cpSync(join(__dirname, SOURCE_FILE_NAME), join(directory, SOURCE_FILE_NAME));
      return mod;
    },
  ]);
  return withAndroidManifest(configWithSource, (mod) => {
    const libraryProvider = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
    removeLibraryElement(mod.modResults, 'provider', libraryProvider);
    setApplicationElement(mod.modResults, 'provider', {
      $: {
        'android:name': 'app.holdfast.widgets.LauncherImageProvider',
        'android:authorities': `${mod.android.package}.rnwidget.imageprovider`,
        'android:exported': 'true',
      },
    });
    return mod;
  });
};

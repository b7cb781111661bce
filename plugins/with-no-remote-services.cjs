const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const { removeLibraryElement, setApplicationElement } = require('./android-manifest.cjs');

const DISABLED_FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_data_collection_default_enabled',
];

/**
 * Turns off the push and reporting code that libraries bring. Mods run in reverse order, so this
 * plugin is listed first, to run after those that add the push entitlement.
 */
module.exports = function withNoRemoteServices(config) {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(configWithoutPush, (mod) => {
    for (const name of DISABLED_FIREBASE_FLAGS) {
      const element = { $: { 'android:name': name, 'android:value': 'false' } };
      setApplicationElement(mod.modResults, 'meta-data', element);
    }
    // The barcode scanner's ML Kit uploads usage statistics through this backend.
    removeLibraryElement(
      mod.modResults,
      'service',
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    );
    return mod;
  });
};

const { AndroidConfig } = require('expo/config-plugins');

/** Adds `element` to the application, replacing one of the same tag and name. */
function setApplicationElement(manifest, tagName, element) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const otherElements = (application[tagName] ?? []).filter(
    (other) => other.$['android:name'] !== element.$['android:name'],
  );
  application[tagName] = [...otherElements, element];
}

/** Makes the manifest merger drop an element that a library declares. */
function removeLibraryElement(manifest, tagName, name) {
  setApplicationElement(manifest, tagName, { $: { 'android:name': name, 'tools:node': 'remove' } });
}

module.exports = { removeLibraryElement, setApplicationElement };

const { withAppDelegate } = require('expo/config-plugins');

const { insertSource } = require('./source-code.cjs');

const INSERTION = {
  tag: 'no-http-cache',
  anchor: /let delegate = ReactNativeDelegate\(\)/,
  source: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
};

/** expo/fetch uses iOS's shared cache, which would keep the wallet's transactions after a wipe. */
module.exports = function withNoHttpCache(config) {
  return withAppDelegate(config, (mod) => insertSource(mod, INSERTION));
};

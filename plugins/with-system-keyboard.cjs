const { withAppDelegate } = require('expo/config-plugins');

const { insertSource } = require('./source-code.cjs');

const INSERTION = {
  tag: 'system-keyboard',
  anchor: /class AppDelegate: ExpoAppDelegate \{/,
  source: `  @objc(application:shouldAllowExtensionPointIdentifier:)
  public func application(
    _ application: UIApplication,
    shouldAllowExtensionPointIdentifier identifier: UIApplication.ExtensionPointIdentifier
  ) -> Bool {
    return identifier != .keyboard
  }`,
};

/** A third-party keyboard could upload the mnemonic as it is typed. iOS lets an app refuse them. */
module.exports = function withSystemKeyboard(config) {
  return withAppDelegate(config, (mod) => insertSource(mod, INSERTION));
};

const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const METHOD_SOURCE = `  @objc(application:shouldAllowExtensionPointIdentifier:)
  public func application(
    _ application: UIApplication,
    shouldAllowExtensionPointIdentifier identifier: UIApplication.ExtensionPointIdentifier
  ) -> Bool {
    return identifier != .keyboard
  }`;

/** A third-party keyboard could upload the mnemonic as it is typed. iOS lets an app refuse them. */
module.exports = function withSystemKeyboard(config) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'system-keyboard',
      src: mod.modResults.contents,
      newSrc: METHOD_SOURCE,
      anchor: /class AppDelegate: ExpoAppDelegate \{/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
};

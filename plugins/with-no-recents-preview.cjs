const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const STATEMENT_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    }`;

/**
 * Keeps balances out of the app switcher from Android 13 on. The system takes its preview before
 * JavaScript can cover the screen. The user can still take a screenshot of a QR code.
 */
module.exports = function withNoRecentsPreview(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-recents-preview',
      src: mod.modResults.contents,
      newSrc: STATEMENT_SOURCE,
      anchor: /super\.onCreate\(null\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
};

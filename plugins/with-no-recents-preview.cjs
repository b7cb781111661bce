const { withMainActivity } = require('expo/config-plugins');

const { insertSource } = require('./source-code.cjs');

const INSERTION = {
  tag: 'no-recents-preview',
  anchor: /super\.onCreate\(null\)/,
  source: `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    }`,
};

/**
 * Keeps balances out of the app switcher from Android 13 on. The system takes its preview before
 * JavaScript can cover the screen. The user can still take a screenshot of a QR code.
 */
module.exports = function withNoRecentsPreview(config) {
  return withMainActivity(config, (mod) => insertSource(mod, INSERTION));
};

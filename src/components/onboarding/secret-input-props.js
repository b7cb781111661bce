import { Platform } from 'react-native';

/** TextInput props that keep the text out of autocorrect, autofill and the keyboard's dictionary. */
export const SECRET_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
  spellCheck: false,
  textContentType: 'none',
};

/** Android keyboards ignore `autoCorrect`, and stop learning only in a password field. */
export const WORD_INPUT_PROPS = {
  ...SECRET_INPUT_PROPS,
  keyboardType: Platform.select({ android: 'visible-password', default: 'ascii-capable' }),
};

/** A passphrase can be in any script, so iOS keeps all of its keyboards. */
export const VISIBLE_PASSPHRASE_KEYBOARD = Platform.select({
  android: 'visible-password',
  default: 'default',
});

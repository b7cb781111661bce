const INVALID_MNEMONIC_TITLE = 'Invalid seed phrase';

export const securityErrorText = {
  MNEMONIC_WORD_COUNT_INVALID: ({ wordCount }, { formatCount }) => ({
    title: INVALID_MNEMONIC_TITLE,
    message: `That is ${formatCount(wordCount, 'word')}. Holdfast restores from exactly 12.`,
  }),
  MNEMONIC_WORD_UNKNOWN: ({ wordIndex }) => ({
    title: INVALID_MNEMONIC_TITLE,
    message: `Word ${wordIndex + 1} isn’t on the list.`,
  }),
  MNEMONIC_CHECKSUM_INVALID: {
    title: INVALID_MNEMONIC_TITLE,
    message:
      'Every word is on the list, but they don’t fit together. Check the order, and look for a word that resembles another.',
  },
  MNEMONIC_TEXT_INVALID: {
    title: INVALID_MNEMONIC_TITLE,
    message: 'That text is far too long. Paste only the 12 words.',
  },
  PASSPHRASE_INVALID: ({ maxLength }) => ({
    title: 'Check the passphrase',
    message: `A passphrase is text of up to ${maxLength} characters.`,
  }),
  WALLET_MISMATCH: {
    title: 'That is a different wallet',
    message: 'Check the words and the passphrase, if this wallet has one. Nothing was changed.',
  },
  WALLET_EXISTS: {
    title: 'This phone already has a wallet',
    message: 'Finish setting it up, then wipe it in Settings. Nothing was changed.',
  },
  SECURE_STORAGE_UNAVAILABLE: {
    title: 'Secure storage is not responding',
    message: 'Unlock your phone and try again. If that doesn’t help, restart it.',
  },

  PIN_FORMAT_INVALID: { title: 'Check the PIN', message: 'A PIN has 4 to 6 digits.' },
  PIN_INCORRECT: ({ remainingAttemptCount }) => ({
    title: 'Wrong PIN',
    message: `${remainingAttemptCount} ${remainingAttemptCount === 1 ? 'try' : 'tries'} left before a lockout.`,
  }),
  PIN_LOCKED_OUT: { title: 'Too many wrong PINs', message: 'Wait for the lockout to end.' },
  BIOMETRICS_FAILED: {
    title: 'Not turned on',
    message: 'Your phone didn’t confirm that it’s you. Try again, or keep using your PIN.',
  },

  BACKUP_FORMAT_UNKNOWN: {
    title: 'Not a Holdfast backup',
    message: 'Choose a file whose name ends in .holdfast. Nothing was changed.',
  },
  BACKUP_WALLET_MISMATCH: {
    title: 'This backup is from another wallet',
    message: 'It was made with different words or a different passphrase. Nothing was changed.',
  },
  BACKUP_CORRUPT: {
    title: 'This backup is damaged',
    message: 'It is incomplete or was altered. Try another copy. Nothing was changed.',
  },
  BACKUP_VERSION_UNSUPPORTED: {
    title: 'This backup needs a newer Holdfast',
    message: 'Update the app, then import it again. Nothing was changed.',
  },
  BACKUP_TOO_LARGE: {
    title: 'This backup is too large',
    message: 'A backup holds at most 50 MB. Nothing was changed.',
  },
};

export const generalErrorText = {
  AMOUNT_INVALID: { title: 'Check the amount', message: 'Enter the amount in digits.' },
  AMOUNT_TOO_LARGE: {
    title: 'Amount too large',
    message: 'That is more bitcoin than will ever exist.',
  },
  AMOUNT_TOO_PRECISE: ({ fractionDigitCount }) => ({
    title: 'Too many decimals',
    message: `Use at most ${fractionDigitCount} decimal places.`,
  }),
  NOTE_TOO_LONG: ({ maxLength }) => ({
    title: 'Note too long',
    message: `A note can have up to ${maxLength} characters.`,
  }),
  TAG_TOO_LONG: ({ maxLength }) => ({
    title: 'Tag too long',
    message: `A tag can have up to ${maxLength} characters.`,
  }),
  SETTING_INVALID: { title: 'Not saved', message: 'That value is not allowed for this setting.' },
  STORAGE_FAILED: {
    title: 'Could not save',
    message: 'Your phone may be out of space. Free some up and try again.',
  },
  STORAGE_CORRUPT: {
    title: 'Stored data is damaged',
    message: 'Holdfast cannot read part of its data. Keep your 12 words: they hold your bitcoin.',
  },
  STORAGE_VERSION_UNSUPPORTED: {
    title: 'Update Holdfast',
    message: 'This wallet was saved by a newer version. Nothing was changed.',
  },
};

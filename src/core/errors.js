/**
 * The one error type of the wallet. `message` is technical; the user's words are looked up by
 * `code`, with `details` supplying their values. Neither may contain a secret.
 */
export class WalletError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'WalletError';
    this.code = code;
    this.details = details;
  }
}

/** Whether `error` is a WalletError with one of `codes`. */
export function hasErrorCode(error, ...codes) {
  return error?.name === 'WalletError' && codes.includes(error.code);
}

import { chainErrorText } from './chain.js';
import { generalErrorText } from './general.js';
import { hardwareErrorText } from './hardware.js';
import { lightningErrorText } from './lightning.js';
import { onchainErrorText } from './onchain.js';
import { paymentsErrorText } from './payments.js';
import { placesErrorText } from './places.js';
import { securityErrorText } from './security.js';

const ERROR_TEXT = {
  ...generalErrorText,
  ...chainErrorText,
  ...hardwareErrorText,
  ...lightningErrorText,
  ...onchainErrorText,
  ...paymentsErrorText,
  ...placesErrorText,
  ...securityErrorText,
};

const UNEXPECTED_ERROR_TEXT = { title: 'Something went wrong', message: 'Please try again.' };

/**
 * The user's words for an error: `{ title, message }`. An entry that needs values is a function
 * of the error's `details` and the formatter.
 */
export function getErrorText(error, formatter) {
  const entry = ERROR_TEXT[error?.code] ?? UNEXPECTED_ERROR_TEXT;
  return typeof entry === 'function' ? entry(error.details ?? {}, formatter) : entry;
}

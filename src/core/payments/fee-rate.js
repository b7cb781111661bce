import { parseDecimal } from '../amounts.js';
import { hasErrorCode, WalletError } from '../errors.js';
import { assertFeeRate } from '../onchain/fees.js';

const FRACTION_DIGIT_COUNT = 2;
const UNIT_SUFFIX = /sats?\/v?b(yte)?$/i;
const MAX_TEXT_LENGTH = 40;

/** Reads a typed fee rate, with a point or a comma, and checks it against the allowed range. */
export function parseFeeRate(text, minFeeRateSatVb) {
  const feeRateSatVb = parseHundredths(text) / 10 ** FRACTION_DIGIT_COUNT;
  assertFeeRate(feeRateSatVb, minFeeRateSatVb);
  return feeRateSatVb;
}

function parseHundredths(text) {
  try {
    const digits = text.length > MAX_TEXT_LENGTH ? text : text.trim().replace(UNIT_SUFFIX, '');
    return parseDecimal(digits, FRACTION_DIGIT_COUNT);
  } catch (error) {
    if (hasErrorCode(error, 'AMOUNT_TOO_PRECISE')) throw error;
    throw new WalletError('FEE_RATE_INVALID', 'fee rate text is not a decimal number');
  }
}

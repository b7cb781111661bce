import { MAX_AMOUNT_SAT, SAT_PER_BTC } from './constants.js';
import { WalletError } from './errors.js';

const MAX_AMOUNT_TEXT_LENGTH = 40;
const BTC_FRACTION_DIGIT_COUNT = 8;
const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}([\s.,'’])\d{3}(\2\d{3})*)$/;

/**
 * Reads a decimal with a point or a comma as an integer count of its smallest unit, with no
 * floating-point step: `parseDecimal('7,45', 2)` is 745.
 */
export function parseDecimal(text, fractionDigitCount) {
  const [, wholeDigits = '', fractionDigits = ''] = matchAmountText(text, DECIMAL_PATTERN);
  if (!wholeDigits && !fractionDigits) throw new WalletError('AMOUNT_INVALID', 'text has no digit');
  const significantDigits = fractionDigits.replace(/0+$/, '');
  if (significantDigits.length > fractionDigitCount) {
    throw new WalletError(
      'AMOUNT_TOO_PRECISE',
      `${significantDigits.length} fraction digits exceed the limit of ${fractionDigitCount}`,
      { fractionDigitCount },
    );
  }
  return convertDigitsToAmount(wholeDigits + significantDigits.padEnd(fractionDigitCount, '0'));
}

/** Reads a BTC amount as sats. */
export function parseBtcAmount(text) {
  return parseDecimal(text, BTC_FRACTION_DIGIT_COUNT);
}

/** Reads whole sats, with or without thousands separators. */
export function parseSatAmount(text) {
  const [groupedDigits] = matchAmountText(text, WHOLE_NUMBER_PATTERN);
  return convertDigitsToAmount(groupedDigits.replace(/\D/g, ''));
}

/** Writes sats as BTC with a point, no exponent and no trailing zero. */
export function formatBtcAmount(amountSat) {
  const digits = String(amountSat).padStart(BTC_FRACTION_DIGIT_COUNT + 1, '0');
  const wholeDigits = digits.slice(0, -BTC_FRACTION_DIGIT_COUNT);
  const fractionDigits = digits.slice(-BTC_FRACTION_DIGIT_COUNT).replace(/0+$/, '');
  return fractionDigits ? `${wholeDigits}.${fractionDigits}` : wholeDigits;
}

/** Converts hundredths of a fiat unit to the nearest sat. */
export function convertFiatToSat(amountCents, fiatPerBtc) {
  const centsPerBtc = BigInt(Math.round(fiatPerBtc * 100));
  return Number((BigInt(amountCents) * BigInt(SAT_PER_BTC) + centsPerBtc / 2n) / centsPerBtc);
}

/** For display only: the result is a float. */
export function convertSatToFiat(amountSat, fiatPerBtc) {
  return (amountSat / SAT_PER_BTC) * fiatPerBtc;
}

function matchAmountText(text, pattern) {
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) {
    throw new WalletError(
      'AMOUNT_INVALID',
      `text length ${text.length} exceeds ${MAX_AMOUNT_TEXT_LENGTH}`,
    );
  }
  const match = pattern.exec(text.trim());
  if (!match) throw new WalletError('AMOUNT_INVALID', `text does not match ${pattern}`);
  return match;
}

function convertDigitsToAmount(digits) {
  if (BigInt(digits) > BigInt(MAX_AMOUNT_SAT)) {
    throw new WalletError('AMOUNT_TOO_LARGE', `amount ${digits} exceeds ${MAX_AMOUNT_SAT}`);
  }
  return Number(digits);
}

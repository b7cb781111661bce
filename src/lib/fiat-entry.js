import { convertSatToFiat } from '../core/amounts.js';

const FIAT_TEXT_PATTERN = /^\d{1,13}(\.\d{0,2})?$/;

/** Applies a digit or '.' to typed fiat text. A key that would make it invalid changes nothing. */
export function appendFiatKey(text, key) {
  const nextText = text === '0' && key !== '.' ? key : text + key;
  return FIAT_TEXT_PATTERN.test(nextText) ? nextText : text;
}

/** The text that the keypad continues from after a switch from sats to fiat. */
export function getFiatText(amountSat, fiatPerBtc) {
  return String(Number(convertSatToFiat(amountSat, fiatPerBtc).toFixed(2)));
}

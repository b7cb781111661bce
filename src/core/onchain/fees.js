import { WalletError } from '../errors.js';

export const MIN_FEE_RATE_SAT_VB = 1;
export const MAX_FEE_RATE_SAT_VB = 500;
export const DUST_LIMIT_SAT = 546;

// In floating point, 110 × 1.1 is 121.00000000000001, which must not round up to 122.
const FLOAT_TOLERANCE_SAT = 1e-7;

// An ECDSA signature counts as 72 bytes, the longest with a low S value and its sighash byte, so
// a signed transaction is never larger than its estimate.
const INPUT_WEIGHTS = { p2pkh: 592, 'p2sh-p2wpkh': 364, p2wpkh: 272, p2tr: 230 };
const SCRIPT_BYTE_COUNTS = { p2pkh: 25, 'p2sh-p2wpkh': 23, p2wpkh: 22, p2tr: 34 };

export function assertFeeRate(feeRateSatVb, minFeeRateSatVb = MIN_FEE_RATE_SAT_VB) {
  const isNumber = Number.isFinite(feeRateSatVb);
  if (isNumber && feeRateSatVb >= minFeeRateSatVb && feeRateSatVb <= MAX_FEE_RATE_SAT_VB) return;
  const violation =
    feeRateSatVb > MAX_FEE_RATE_SAT_VB
      ? `is above the maximum of ${MAX_FEE_RATE_SAT_VB}`
      : `is below the minimum of ${minFeeRateSatVb}`;
  throw new WalletError(
    'FEE_RATE_OUT_OF_RANGE',
    `feeRateSatVb ${feeRateSatVb} ${isNumber ? violation : 'is not a finite number'}`,
    { feeRateSatVb, minFeeRateSatVb, maxFeeRateSatVb: MAX_FEE_RATE_SAT_VB },
  );
}

/** `vsize` × `feeRateSatVb`, rounded up to a whole satoshi. */
export function getFeeSat(vsize, feeRateSatVb) {
  return Math.ceil(vsize * feeRateSatVb - FLOAT_TOLERANCE_SAT);
}

/** The rate to show for a fee, rounded down to two decimals. */
export function getFeeRateSatVb(feeSat, vsize) {
  return Math.floor((feeSat * 100) / vsize) / 100;
}

/** The fee that one more input of `addressType` adds. */
export function getInputFeeSat(addressType, feeRateSatVb) {
  return getFeeSat(INPUT_WEIGHTS[addressType] / 4, feeRateSatVb);
}

/**
 * Tracks the size of a transaction while inputs are added and removed, in constant time per
 * input. `scriptByteCounts` are the script lengths of its outputs.
 */
export function createSizeCounter(scriptByteCounts) {
  const outputByteCount = scriptByteCounts.reduce(
    (total, byteCount) => total + getOutputByteCount(byteCount),
    0,
  );
  let inputCount = 0;
  let legacyInputCount = 0;
  let inputWeight = 0;

  function countInput(addressType, sign) {
    inputCount += sign;
    inputWeight += sign * INPUT_WEIGHTS[addressType];
    if (addressType === 'p2pkh') legacyInputCount += sign;
  }

  /** With `changeAddressType`, the size includes one more output of that type. */
  function getVsize(changeAddressType = null) {
    const outputCount = scriptByteCounts.length + (changeAddressType ? 1 : 0);
    const changeByteCount = changeAddressType
      ? getOutputByteCount(SCRIPT_BYTE_COUNTS[changeAddressType])
      : 0;
    const headerByteCount = 8 + getPrefixByteCount(inputCount) + getPrefixByteCount(outputCount);
    // One SegWit input brings the marker, the flag and an empty witness for each legacy input.
    const witnessOverhead = inputCount > legacyInputCount ? 2 + legacyInputCount : 0;
    const baseByteCount = headerByteCount + outputByteCount + changeByteCount;
    return Math.ceil((4 * baseByteCount + inputWeight + witnessOverhead) / 4);
  }

  return {
    addInput: (addressType) => countInput(addressType, 1),
    removeInput: (addressType) => countInput(addressType, -1),
    getVsize,
  };
}

function getOutputByteCount(scriptByteCount) {
  return 8 + getPrefixByteCount(scriptByteCount) + scriptByteCount;
}

function getPrefixByteCount(count) {
  if (count < 0xfd) return 1;
  return count <= 0xffff ? 3 : 5;
}

import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  convertFiatToSat,
  formatBtcAmount,
  parseBtcAmount,
  parseDecimal,
  parseSatAmount,
} from './amounts.js';
import { MAX_AMOUNT_SAT } from './constants.js';

test('a BTC amount that a float rounds wrongly is read exactly', () => {
  assert.equal(parseBtcAmount('0.29'), 29_000_000);
});

test('a decimal comma is read like a decimal point', () => {
  assert.equal(parseDecimal('7,45', 2), 745);
});

test('a fraction of a sat is refused', () => {
  assert.throws(() => parseBtcAmount('0.000000001'), { code: 'AMOUNT_TOO_PRECISE' });
});

test('more than 21 million BTC is refused', () => {
  assert.throws(() => parseBtcAmount('21000000.00000001'), { code: 'AMOUNT_TOO_LARGE' });
});

for (const text of ['', '.', '-1', '1e3', '1.2z', '1,000.5', '1'.repeat(41)]) {
  test(`"${text}" is not a decimal`, () => {
    assert.throws(() => parseDecimal(text, 2), { code: 'AMOUNT_INVALID' });
  });
}

for (const text of ['1250000', ' 1,250,000 ', '1.250.000', '1 250 000', '1\u202f250\u202f000']) {
  test(`"${text}" is read as whole sats`, () => {
    assert.equal(parseSatAmount(text), 1_250_000);
  });
}

test('a fraction is not mistaken for grouped sats', () => {
  assert.throws(() => parseSatAmount('12.5'), { code: 'AMOUNT_INVALID' });
});

test('a BTC amount is not mistaken for grouped sats', () => {
  assert.throws(() => parseSatAmount('0.001'), { code: 'AMOUNT_INVALID' });
});

test('7 sats are written as BTC without an exponent', () => {
  assert.equal(formatBtcAmount(7), '0.00000007');
});

test('fiat converts to the nearest sat', () => {
  assert.equal(convertFiatToSat(745, 88_000), 8466);
});

test('every amount survives being written as BTC and read again', () => {
  const property = fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_SAT }), (amountSat) => {
    assert.equal(parseBtcAmount(formatBtcAmount(amountSat)), amountSat);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

for (const parseAmount of [parseBtcAmount, parseSatAmount]) {
  test(`${parseAmount.name} gives an integer or a WalletError for any text`, () => {
    const texts = fc.oneof(fc.string(), fc.stringMatching(/^[\d., '-]{0,45}$/));
    const property = fc.property(texts, (text) => {
      try {
        return Number.isSafeInteger(parseAmount(text));
      } catch (error) {
        return error.name === 'WalletError';
      }
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
}

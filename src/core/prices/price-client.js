import * as v from 'valibot';

import { FIAT_CODES } from '../constants.js';
import { WalletError } from '../errors.js';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_REPLY_LENGTH = 10_000;

export const MAX_PRICE_AGE_MS = 60 * 60 * 1000;

const replySchema = v.pipe(
  v.string(),
  v.maxLength(MAX_REPLY_LENGTH),
  v.parseJson(),
  v.looseObject({ time: v.number() }),
);
const priceSchema = v.pipe(v.number(), v.finite(), v.minValue(1));

/** Reads prices from the chain server's own price route, so no other host is contacted. */
export function createPriceClient({ fetch }) {
  /** Resolves with `{ updatedAtMs, fiatPerBtc }`, or null when the server has no prices. */
  async function getPrices(serverUrl) {
    if (serverUrl.startsWith('ssl://')) return null;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(`${serverUrl}/v1/prices`, { signal: controller.signal });
      if (response.status === 404) return null;
      return parsePrices(await response.text());
    } finally {
      clearTimeout(timer);
    }
  }

  return { getPrices };
}

export function parsePrices(text) {
  const { success, output: reply } = v.safeParse(replySchema, text);
  if (!success) throw new WalletError('PRICES_INVALID', 'reply is not a price object with a time');
  const pricedCodes = FIAT_CODES.filter((fiatCode) => v.is(priceSchema, reply[fiatCode]));
  return {
    updatedAtMs: reply.time * 1000,
    fiatPerBtc: Object.fromEntries(pricedCodes.map((fiatCode) => [fiatCode, reply[fiatCode]])),
  };
}

/** The price of one BTC, or null when it is missing or more than an hour old. */
export function getFreshPrice(prices, fiatCode, nowMs) {
  if (!prices || Math.abs(nowMs - prices.updatedAtMs) > MAX_PRICE_AGE_MS) return null;
  return prices.fiatPerBtc[fiatCode] ?? null;
}

import { DUST_LIMIT_SAT } from '../onchain/fees.js';
import { buildPaymentUri, buildQrPayload } from '../payments/payment-uri.js';

// A longer code is too dense to scan from a phone's screen.
const MAX_QR_LENGTH_WITH_NOTE = 900;

export function isBelowDustLimit(amountSat) {
  return amountSat !== null && amountSat < DUST_LIMIT_SAT;
}

/** What a request copies and shares as `text`, and encodes as `qrPayload`. `invoice` is optional. */
export function buildRequestText({ address, invoice, amountSat, note }) {
  // The network does not relay dust, so such a request offers Lightning alone where it can.
  const isLightningOnly = Boolean(invoice) && isBelowDustLimit(amountSat);
  const request = { address: isLightningOnly ? null : address, invoice, amountSat, note };
  const qrPayload = buildQrPayload(request);
  return {
    // Exchanges accept a bare address where they refuse a URI.
    text: invoice || amountSat || note ? buildPaymentUri(request) : address,
    qrPayload:
      qrPayload.length > MAX_QR_LENGTH_WITH_NOTE
        ? buildQrPayload({ ...request, note: '' })
        : qrPayload,
  };
}

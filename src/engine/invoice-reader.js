import { bytesToHex } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { WalletError } from '../core/errors.js';
import { MAX_DESCRIPTION_BYTES } from '../core/lightning/limits.js';
import { isPresent, readOption } from './ldk-values.js';
import { sanitizeText } from './text.js';

const MAX_FINAL_CLTV_EXPIRY_DELTA = 2016;
const MAX_HINT_COUNT = 20;
const MAX_HINT_FEE_MILLIONTHS = 1_000_000;
// The route may add LDK's default of 1,008 blocks to the recipient's own delay.
const MAX_ROUTE_CLTV_EXPIRY_DELTA = 1008;
// LDK reads a whole-bitcoin amount that overflows as no amount at all (LDK #5338).
const AMOUNT_PREFIX_PATTERN = /^ln[a-z]+\d+[munp]?1[^1]+$/i;

/** Parses a BOLT11 invoice of `network` and verifies its signature. */
export function readInvoice(encoded, network) {
  const result = ldk.Bolt11Invoice.constructor_from_str(encoded);
  if (!result.is_ok()) throw createInvalidError('it does not parse');
  const invoice = result.res;
  const currency =
    network === 'mainnet' ? ldk.Currency.LDKCurrency_Bitcoin : ldk.Currency.LDKCurrency_Regtest;
  if (invoice.currency() !== currency) {
    throw new WalletError('INVOICE_WRONG_NETWORK', `the invoice is not for network ${network}`);
  }
  const amountMsat = readOption(invoice.amount_milli_satoshis());
  if (amountMsat === null ? AMOUNT_PREFIX_PATTERN.test(encoded) : !isSafeAmount(amountMsat)) {
    throw createInvalidError('its amount is out of range');
  }
  if (invoice.min_final_cltv_expiry_delta() > MAX_FINAL_CLTV_EXPIRY_DELTA) {
    throw createInvalidError('its final CLTV expiry delta is out of range');
  }
  const description = invoice.into_signed_raw().raw_invoice().description();
  return {
    invoice,
    paymentHash: bytesToHex(invoice.payment_hash()),
    // With an explicit payee field, the key recovered from the signature can be another one.
    payeeNodeId: bytesToHex(invoice.get_payee_pub_key()),
    amountMsat: amountMsat === null ? null : Number(amountMsat),
    expiresAtMs: Number(invoice.duration_since_epoch() + invoice.expiry_time()) * 1000,
    description: isPresent(description)
      ? sanitizeText(description.as_inner().get_a(), MAX_DESCRIPTION_BYTES)
      : '',
  };
}

/** Replaces LDK's own helper, which takes the recovered key as the payee (LDK #4717). */
export function createRouteParameters(invoice, { amountMsat, maxFeeMsat }) {
  const payeeKey = invoice.get_payee_pub_key();
  const finalCltvExpiryDelta = Number(invoice.min_final_cltv_expiry_delta());
  const hints = invoice.route_hints().filter((hint) => isUsableHint(hint, bytesToHex(payeeKey)));
  const parameters = ldk.PaymentParameters.constructor_from_node_id(payeeKey, finalCltvExpiryDelta);
  parameters.set_payee(
    ldk.Payee.constructor_clear(
      payeeKey,
      hints.slice(0, MAX_HINT_COUNT),
      invoice.features(),
      finalCltvExpiryDelta,
    ),
  );
  parameters.set_max_total_cltv_expiry_delta(finalCltvExpiryDelta + MAX_ROUTE_CLTV_EXPIRY_DELTA);
  return ldk.RouteParameters.constructor_new(
    parameters,
    BigInt(amountMsat),
    ldk.Option_u64Z.constructor_some(BigInt(maxFeeMsat)),
  );
}

export function createRecipientFields(invoice) {
  const fields = ldk.RecipientOnionFields.constructor_secret_only(invoice.payment_secret());
  fields.set_payment_metadata(invoice.payment_metadata());
  return fields;
}

/** One hint that starts at the payee makes LDK's router reject the whole invoice. */
function isUsableHint(hint, payeeNodeId) {
  const hops = hint.get_a();
  const isUsableHop = (hop) =>
    bytesToHex(hop.get_src_node_id()) !== payeeNodeId &&
    hop.get_fees().get_proportional_millionths() >>> 0 <= MAX_HINT_FEE_MILLIONTHS;
  return hops.length > 0 && hops.every(isUsableHop);
}

function isSafeAmount(amountMsat) {
  return amountMsat > 0n && amountMsat <= Number.MAX_SAFE_INTEGER;
}

function createInvalidError(reason) {
  return new WalletError('INVOICE_INVALID', `the invoice is invalid: ${reason}`);
}

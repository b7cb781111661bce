import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { encodeInvoice } from '../../src/core/lightning/invoice-encoder.js';
import { listLiveChannels } from '../../src/engine/channel-details.js';
import { readNumberOption, readOption, unwrapResult } from '../../src/engine/ldk-values.js';
import { createRouteHint } from '../../src/engine/route-hints.js';

const LDK_EXPIRY_SECONDS = 20 * 365 * 86_400;
const FINAL_CLTV_EXPIRY_DELTA = 40;
const RETRY_COUNT = 3;

/** The invoices and payments of a regtest peer. */
export function createPeerPayments({ manager, keysManager, clock }) {
  const invoices = new Map();
  const pendingPayments = new Map();
  let shouldFailNextPayment = false;

  function createInvoice({
    amountMsat = null,
    description = '',
    expirySeconds = 3600,
    isHeld,
    routeHints,
  } = {}) {
    const secrets = unwrapResult(
      manager.create_inbound_payment(
        ldk.Option_u64Z.constructor_none(),
        LDK_EXPIRY_SECONDS,
        ldk.Option_u16Z.constructor_none(),
      ),
      'create_inbound_payment',
    );
    const paymentHash = bytesToHex(secrets.get_a());
    const invoice = encodeInvoice({
      network: 'regtest',
      privateKey: keysManager.get_node_secret_key(),
      amountMsat,
      paymentHash,
      paymentSecret: bytesToHex(secrets.get_b()),
      description,
      timestampSeconds: Math.floor(clock.now() / 1000),
      expirySeconds,
      finalCltvExpiryDelta: FINAL_CLTV_EXPIRY_DELTA,
      routeHints: routeHints ?? listRouteHints(),
    });
    invoices.set(paymentHash, { status: 'open', isHeld, receivedMsat: 0, paymentCount: 0 });
    return { invoice, paymentHash };
  }

  function listRouteHints() {
    return listLiveChannels(manager)
      .filter(({ isOpen, details }) => isOpen && !details.get_is_announced())
      .map(createRouteHint);
  }

  function trackPayment(sendPayment) {
    // A random id, so that this peer will pay one invoice twice when asked to.
    const paymentId = randomBytes(32);
    if (!sendPayment(paymentId, ldk.Retry.constructor_attempts(RETRY_COUNT)).is_ok()) {
      return Promise.reject(new Error('the payment has no route'));
    }
    return new Promise((resolve, reject) =>
      pendingPayments.set(bytesToHex(paymentId), { resolve, reject }),
    );
  }

  function handleClaimable({ payment_hash: hashBytes, purpose }) {
    const entry = invoices.get(bytesToHex(hashBytes));
    if (!entry || entry.status === 'cancelled' || shouldFailNextPayment) {
      shouldFailNextPayment = false;
      return manager.fail_htlc_backwards(hashBytes);
    }
    entry.preimage = readOption(purpose.preimage());
    if (entry.isHeld) entry.status = 'held';
    else manager.claim_funds(entry.preimage);
  }

  function handleClaimed(event) {
    const entry = invoices.get(bytesToHex(event.payment_hash));
    entry.status = 'paid';
    entry.receivedMsat += Number(event.amount_msat);
    entry.paymentCount += 1;
  }

  return {
    methods: {
      createInvoice,
      listRouteHints,
      /** { status: 'open' | 'held' | 'paid' | 'cancelled', receivedMsat, paymentCount } */
      getInvoice(paymentHash) {
        const { status, receivedMsat, paymentCount } = invoices.get(paymentHash);
        return { status, receivedMsat, paymentCount };
      },
      settleInvoice(paymentHash) {
        const entry = invoices.get(paymentHash);
        entry.isHeld = false;
        if (entry.status === 'held') manager.claim_funds(entry.preimage);
      },
      cancelInvoice(paymentHash) {
        invoices.get(paymentHash).status = 'cancelled';
        manager.fail_htlc_backwards(hexToBytes(paymentHash));
      },
      failNextPayment() {
        shouldFailNextPayment = true;
      },
      async pay({ invoice, amountMsat }) {
        const parsed = unwrapResult(
          ldk.Bolt11Invoice.constructor_from_str(invoice),
          'parsing the invoice',
        );
        const result =
          readOption(parsed.amount_milli_satoshis()) === null
            ? ldk.UtilMethods.constructor_payment_parameters_from_variable_amount_invoice(
                parsed,
                BigInt(amountMsat),
              )
            : ldk.UtilMethods.constructor_payment_parameters_from_invoice(parsed);
        const parameters = unwrapResult(result, 'reading the invoice');
        return trackPayment((paymentId, retry) =>
          manager.send_payment(
            parameters.get_a(),
            parameters.get_b(),
            paymentId,
            parameters.get_c(),
            retry,
          ),
        );
      },
      /** A payment with no invoice. */
      sendKeysend({ nodeId, amountMsat }) {
        const route = ldk.RouteParameters.constructor_from_payment_params_and_value(
          ldk.PaymentParameters.constructor_for_keysend(
            hexToBytes(nodeId),
            FINAL_CLTV_EXPIRY_DELTA,
            false,
          ),
          BigInt(amountMsat),
        );
        const preimage = ldk.Option_ThirtyTwoBytesZ.constructor_none();
        const fields = ldk.RecipientOnionFields.constructor_spontaneous_empty();
        return trackPayment((paymentId, retry) =>
          manager.send_spontaneous_payment(preimage, fields, paymentId, route, retry),
        );
      },
    },
    handleEvent(event) {
      if (event instanceof ldk.Event_PendingHTLCsForwardable)
        manager.process_pending_htlc_forwards();
      else if (event instanceof ldk.Event_PaymentClaimable) handleClaimable(event);
      else if (event instanceof ldk.Event_PaymentClaimed) handleClaimed(event);
      else if (event instanceof ldk.Event_PaymentSent) {
        pendingPayments.get(bytesToHex(readOption(event.payment_id))).resolve({
          preimage: bytesToHex(event.payment_preimage),
          feeMsat: readNumberOption(event.fee_paid_msat),
        });
      } else if (event instanceof ldk.Event_PaymentFailed) {
        const reason = ldk.PaymentFailureReason[readOption(event.reason)];
        pendingPayments
          .get(bytesToHex(event.payment_id))
          .reject(new Error(`the payment failed: ${reason}`));
      }
    },
  };
}

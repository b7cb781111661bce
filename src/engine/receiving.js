import { bytesToHex } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { WalletError } from '../core/errors.js';
import { encodeInvoice, FINAL_CLTV_EXPIRY_DELTA } from '../core/lightning/invoice-encoder.js';
import { DEFAULT_INVOICE_EXPIRY_SECONDS, MAX_DESCRIPTION_BYTES } from '../core/lightning/limits.js';
import { listLiveChannels } from './channel-details.js';
import { readOption, unwrapResult } from './ldk-values.js';
import { selectRouteHints } from './route-hints.js';
import { sanitizeText } from './text.js';

// LDK has no clock here and measures expiry from the last block that it saw, which can be old.
// It gets an expiry that never passes, and the real one is enforced when a payment arrives.
const LDK_EXPIRY_SECONDS = 20 * 365 * 86_400;
// A payer's view of the chain may be this far behind ours.
const HEIGHT_TOLERANCE_BLOCKS = 6;

/** Creates invoices, and claims each of them once, in the step in which its payment arrives. */
export function createReceiving({
  storage,
  network,
  manager,
  monitors,
  nodeSecretKey,
  getNowMs,
  savePayment,
}) {
  const invoices = storage.openTable('invoice');

  function createInvoice({
    amountMsat,
    description,
    expirySeconds = DEFAULT_INVOICE_EXPIRY_SECONDS,
  }) {
    const channels = listLiveChannels(manager);
    checkInboundCapacity(channels, amountMsat);
    const secrets = unwrapResult(
      manager.create_inbound_payment(
        amountMsat === null
          ? ldk.Option_u64Z.constructor_none()
          : ldk.Option_u64Z.constructor_some(BigInt(amountMsat)),
        LDK_EXPIRY_SECONDS,
        ldk.Option_u16Z.constructor_some(FINAL_CLTV_EXPIRY_DELTA - HEIGHT_TOLERANCE_BLOCKS),
      ),
      'create_inbound_payment',
    );
    const paymentHash = bytesToHex(secrets.get_a());
    const timestampSeconds = Math.floor(getNowMs() / 1000);
    const expiresAtMs = (timestampSeconds + expirySeconds) * 1000;
    const sanitizedDescription = sanitizeText(description, MAX_DESCRIPTION_BYTES);
    const invoice = encodeInvoice({
      network,
      privateKey: nodeSecretKey,
      amountMsat,
      paymentHash,
      paymentSecret: bytesToHex(secrets.get_b()),
      description: sanitizedDescription,
      timestampSeconds,
      expirySeconds,
      routeHints: selectRouteHints(channels, amountMsat),
    });
    invoices.set(paymentHash, {
      invoice,
      description: sanitizedDescription,
      expiresAtMs,
      isClaimed: false,
    });
    return { invoice, paymentHash, amountMsat, expiresAtMs };
  }

  /** A preimage given after a commitment has confirmed can yield invalid claims (LDK #4154, #5501). */
  function isOnClosedChannel(paymentHash) {
    const isMatch = (balance) =>
      balance instanceof ldk.Balance_MaybePreimageClaimableHTLC &&
      bytesToHex(balance.payment_hash) === paymentHash;
    const liveChannelIds = listLiveChannels(manager).map(({ id }) => id);
    return monitors
      .listOthers(liveChannelIds)
      .some((monitor) => monitor.get_claimable_balances().some(isMatch));
  }

  function handleClaimable({ payment_hash: hashBytes, purpose }) {
    const paymentHash = bytesToHex(hashBytes);
    const entry = invoices.get(paymentHash);
    // Keysend has no entry, and a second claim of one hash can corrupt the manager (LDK #5541).
    const isAcceptable =
      entry !== null &&
      !entry.isClaimed &&
      getNowMs() <= entry.expiresAtMs &&
      purpose instanceof ldk.PaymentPurpose_Bolt11InvoicePayment &&
      !isOnClosedChannel(paymentHash);
    if (!isAcceptable) return manager.fail_htlc_backwards(hashBytes);
    invoices.update(paymentHash, { isClaimed: true });
    manager.claim_funds(readOption(purpose.preimage()));
  }

  function handleClaimed(event) {
    const paymentHash = bytesToHex(event.payment_hash);
    const entry = invoices.get(paymentHash);
    // LDK repeats this event after a restart.
    if (!entry) return;
    invoices.delete(paymentHash);
    savePayment('paymentReceived', {
      paymentHash,
      direction: 'in',
      status: 'succeeded',
      amountMsat: Number(event.amount_msat),
      feeMsat: 0,
      description: entry.description,
      invoice: entry.invoice,
      preimage: bytesToHex(readOption(event.purpose.preimage())),
      failureCode: null,
      createdAtMs: getNowMs(),
      settledAtMs: getNowMs(),
    });
  }

  return {
    createInvoice,
    hasInvoice: (paymentHash) => invoices.get(paymentHash) !== null,
    removeExpiredInvoices() {
      for (const paymentHash of invoices.listIds()) {
        const { isClaimed, expiresAtMs } = invoices.get(paymentHash);
        if (!isClaimed && getNowMs() > expiresAtMs) invoices.delete(paymentHash);
      }
    },
    handleEvent(event) {
      if (event instanceof ldk.Event_PaymentClaimable) handleClaimable(event);
      else if (event instanceof ldk.Event_PaymentClaimed) handleClaimed(event);
      else if (event instanceof ldk.Event_PendingHTLCsForwardable) {
        // Delaying hides a forwarder's traffic; this node forwards nothing.
        manager.process_pending_htlc_forwards();
      }
    },
  };
}

function checkInboundCapacity(channels, amountMsat) {
  const inboundMsat = channels.reduce((sum, channel) => sum + channel.inboundMsat, 0);
  if ((amountMsat ?? 1) <= inboundMsat) return;
  throw new WalletError(
    'INBOUND_CAPACITY_EXCEEDED',
    `amountMsat ${amountMsat} is above the inbound capacity of ${inboundMsat}`,
    { inboundCapacitySat: Math.floor(inboundMsat / 1000) },
  );
}

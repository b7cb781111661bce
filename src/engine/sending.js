import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { WalletError } from '../core/errors.js';
import { getMaxFeeMsat } from '../core/lightning/limits.js';
import { isRoutingLoading } from '../core/lightning/node/protocol.js';
import { listLiveChannels } from './channel-details.js';
import { createRecipientFields, createRouteParameters, readInvoice } from './invoice-reader.js';
import { readNumberOption, readOption } from './ldk-values.js';
import { findSplitRoute } from './route-splitting.js';

const MAX_RETRY_COUNT = 15;
const PREIMAGE_BYTES = 32;
const MIN_PROBE_MSAT = 1000;

/**
 * Pays invoices. The payment hash is the payment id, and a payment stays in the attempt table
 * until its preimage is known or none of its HTLCs can be claimed any more.
 */
export function createSending({
  storage,
  network,
  manager,
  monitors,
  routing,
  nodeId,
  getNowMs,
  hasInvoice,
  savePayment,
}) {
  const attempts = storage.openTable('attempt');

  function startPayment({ invoice: encoded, amountMsat: enteredAmountMsat, maxFeeMsat }) {
    const request = readInvoice(encoded, network);
    const { invoice, paymentHash, description, expiresAtMs } = request;
    const amountMsat = request.amountMsat ?? enteredAmountMsat;
    checkRequest({ ...request, amountMsat });
    const channels = listLiveChannels(manager);
    checkCapacity(channels, amountMsat);

    const limits = { amountMsat, maxFeeMsat: maxFeeMsat ?? getMaxFeeMsat(amountMsat) };
    const result = sendPayment(invoice, limits);
    if (!result.is_ok()) throw explainRefusal({ failure: result.err, invoice, limits, channels });

    const payment = {
      paymentHash,
      direction: 'out',
      status: 'pending',
      amountMsat,
      feeMsat: 0,
      description,
      invoice: encoded,
      preimage: null,
      failureCode: null,
      createdAtMs: getNowMs(),
      settledAtMs: null,
    };
    attempts.set(paymentHash, { payment, expiresAtMs, failureCode: null, preimage: null });
    savePayment('paymentPending', payment);
    return payment;
  }

  function sendPayment(invoice, limits) {
    const hashBytes = invoice.payment_hash();
    const fields = createRecipientFields(invoice);
    const parameters = createRouteParameters(invoice, limits);
    const retry = ldk.Retry.constructor_attempts(MAX_RETRY_COUNT);
    const result = manager.send_payment(hashBytes, fields, hashBytes, parameters, retry);
    if (result.err !== ldk.RetryableSendFailure.LDKRetryableSendFailure_RouteNotFound)
      return result;
    const route = findSplitRoute({ manager, router: routing.router, nodeId, invoice, ...limits });
    return route ? manager.send_payment_with_route(route, hashBytes, fields, hashBytes) : result;
  }

  function checkRequest({ paymentHash, payeeNodeId, amountMsat, expiresAtMs }) {
    if (attempts.get(paymentHash)) throw createInProgressError();
    if (getNowMs() > expiresAtMs) {
      throw new WalletError('INVOICE_EXPIRED', `the invoice expired at ${expiresAtMs} ms`);
    }
    // Another node's invoice can carry the hash of one of ours.
    if (payeeNodeId === nodeId || hasInvoice(paymentHash)) {
      throw new WalletError('PAYMENT_TO_SELF', 'the payment would end at this node');
    }
    if (amountMsat === null) {
      throw new WalletError(
        'INVOICE_AMOUNT_REQUIRED',
        'the invoice and the call have no amountMsat',
      );
    }
  }

  /** LDK reports every cause as "route not found". */
  function explainRefusal({ failure, invoice, limits, channels }) {
    if (failure === ldk.RetryableSendFailure.LDKRetryableSendFailure_DuplicatePayment) {
      return createInProgressError();
    }
    if (channels.some(({ isUsable, canSendMsat }) => !isUsable && canSendMsat > 0)) {
      return createOfflineError();
    }
    // When a smaller amount has a route, it is the fee that the balance cannot cover.
    const canSendMsat = sumCanSendMsat(channels);
    const affordableMsat = Math.max(MIN_PROBE_MSAT, canSendMsat - limits.maxFeeMsat);
    if (
      affordableMsat < limits.amountMsat &&
      hasRoute(invoice, { ...limits, amountMsat: affordableMsat })
    ) {
      return createBalanceError(limits.amountMsat, canSendMsat);
    }
    return new WalletError('NO_ROUTE', `no route carries amountMsat ${limits.amountMsat}`);
  }

  function hasRoute(invoice, limits) {
    const parameters = createRouteParameters(invoice, limits);
    const firstHops = manager.list_usable_channels();
    const inFlightHtlcs = manager.compute_inflight_htlcs();
    return routing.router
      .find_route(hexToBytes(nodeId), parameters, firstHops, inFlightHtlcs)
      .is_ok();
  }

  function finishPayment(paymentHash, eventType, outcome) {
    const attempt = attempts.get(paymentHash);
    // LDK repeats its events after a restart.
    if (!attempt) return;
    attempts.delete(paymentHash);
    savePayment(eventType, { ...attempt.payment, ...outcome, settledAtMs: getNowMs() });
  }

  function markSucceeded(preimage, feeMsat) {
    const outcome = { status: 'succeeded', preimage: bytesToHex(preimage), feeMsat };
    finishPayment(bytesToHex(sha256(preimage)), 'paymentSent', outcome);
  }

  function getFailureCode({ expiresAtMs }, reason) {
    if (getNowMs() > expiresAtMs) return 'INVOICE_EXPIRED';
    if (reason === ldk.PaymentFailureReason.LDKPaymentFailureReason_RecipientRejected) {
      return 'PAYMENT_REJECTED';
    }
    if (manager.list_usable_channels().length === 0) return 'PEER_OFFLINE';
    return isRoutingLoading(routing.getState()) ? 'ROUTING_NOT_READY' : 'NO_ROUTE';
  }

  function markFailed(paymentHash, reason) {
    const attempt = attempts.get(paymentHash);
    if (attempt) attempts.update(paymentHash, { failureCode: getFailureCode(attempt, reason) });
  }

  function listClaimableHashes() {
    const htlcs = listLiveChannels(manager).flatMap((channel) => channel.htlcs);
    const balances = monitors.list().flatMap((monitor) => monitor.get_claimable_balances());
    return [
      ...htlcs.filter(({ isOutgoing }) => isOutgoing).map(({ paymentHash }) => paymentHash),
      ...balances
        .filter((balance) => balance instanceof ldk.Balance_MaybeTimeoutClaimableHTLC)
        .map((balance) => balance.payment_hash),
    ].map(bytesToHex);
  }

  return {
    startPayment,
    getPaymentHash: ({ invoice }) => readInvoice(invoice, network).paymentHash,
    /** Fails the attempts that a replaced manager no longer knows. */
    failForgottenAttempts() {
      const knownIds = manager.list_recent_payments().map(({ payment_id: id }) => bytesToHex(id));
      for (const paymentHash of attempts.listIds()) {
        const { failureCode } = attempts.get(paymentHash);
        if (failureCode === null && !knownIds.includes(paymentHash)) markFailed(paymentHash, null);
      }
    },
    /** LDK can report a failure too early (LDK #4854): it is final only when no HTLC is left. */
    finalizeAttempts() {
      for (const { preimage } of attempts.list()) {
        if (preimage !== null) markSucceeded(hexToBytes(preimage), 0);
      }
      const failedAttempts = attempts.list().filter(({ failureCode }) => failureCode !== null);
      const claimableHashes = failedAttempts.length > 0 ? listClaimableHashes() : [];
      for (const { payment, failureCode } of failedAttempts) {
        if (claimableHashes.includes(payment.paymentHash)) continue;
        finishPayment(payment.paymentHash, 'paymentFailed', { status: 'failed', failureCode });
      }
    },
    /** A preimage on the chain proves the payment, even when LDK raises no event with its fee. */
    observeTransaction({ inputs }) {
      const preimages = inputs
        .flatMap(({ witness }) => witness)
        .filter((item) => item.length === PREIMAGE_BYTES);
      for (const preimage of preimages) {
        const paymentHash = bytesToHex(sha256(preimage));
        if (attempts.get(paymentHash))
          attempts.update(paymentHash, { preimage: bytesToHex(preimage) });
      }
    },
    handleEvent(event) {
      if (event instanceof ldk.Event_PaymentSent) {
        markSucceeded(event.payment_preimage, readNumberOption(event.fee_paid_msat) ?? 0);
      } else if (event instanceof ldk.Event_PaymentFailed) {
        markFailed(bytesToHex(event.payment_id), readOption(event.reason));
      }
    },
  };
}

function checkCapacity(channels, amountMsat) {
  const canSendMsat = sumCanSendMsat(channels);
  if (amountMsat > canSendMsat) throw createBalanceError(amountMsat, canSendMsat);
  if (amountMsat > sumCanSendMsat(channels.filter(({ isUsable }) => isUsable))) {
    throw createOfflineError();
  }
}

function sumCanSendMsat(channels) {
  return channels.reduce((sum, { canSendMsat }) => sum + canSendMsat, 0);
}

function createBalanceError(amountMsat, canSendMsat) {
  return new WalletError(
    'INSUFFICIENT_SPENDING_BALANCE',
    `amountMsat ${amountMsat} plus its fee is above canSendMsat ${canSendMsat}`,
    { canSendSat: Math.floor(canSendMsat / 1000) },
  );
}

function createOfflineError() {
  return new WalletError('PEER_OFFLINE', 'a channel that the payment needs is not connected');
}

function createInProgressError() {
  return new WalletError('PAYMENT_IN_PROGRESS', 'a payment with this hash is in flight');
}

import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { HDKey } from '@scure/bip32';

import { WalletError } from '../../../src/core/errors.js';
import { getMaxFeeMsat } from '../../../src/core/lightning/limits.js';
import { getNetworkParameters } from '../../../src/core/networks.js';
import { decodeInvoice } from '../../../src/core/payments/bolt11.js';
import { createSignedInvoice } from './invoices.js';

const PAYEE_KEY = sha256(utf8ToBytes('fake payee'));
const HTLC_EXPIRY_BLOCKS = 144;

/** The fake's invoices and payments. `model` is the fake's state; see lightning-node.js. */
export function createFakePayments({ model, clock, getBalances, getBlockHeight, emitEvent }) {
  const preimagesByHash = new Map();
  const listOpenChannels = () => model.channels.filter(({ state }) => state === 'open');

  function savePayment(type, payment) {
    model.paymentsByHash.set(payment.paymentHash, payment);
    emitEvent({ type, payment });
    return payment;
  }

  /** Moves `amountMsat` to the wallet's side of its channels, or from it when negative. */
  function moveBalance(amountMsat) {
    let remainingMsat = amountMsat;
    for (const channel of listOpenChannels()) {
      const minMsat = Math.min(channel.localMsat, channel.reserveSat * 1000);
      const maxMsat = channel.capacitySat * 1000;
      const localMsat = Math.min(maxMsat, Math.max(minMsat, channel.localMsat + remainingMsat));
      remainingMsat -= localMsat - channel.localMsat;
      channel.localMsat = localMsat;
    }
  }

  function createInvoice({ amountMsat = null, description = '', expirySeconds }) {
    const { inboundCapacitySat } = getBalances();
    if (inboundCapacitySat === 0 || amountMsat > inboundCapacitySat * 1000) {
      const message = `amountMsat ${amountMsat} exceeds inboundCapacitySat ${inboundCapacitySat}`;
      throw new WalletError('INBOUND_CAPACITY_EXCEEDED', message, { inboundCapacitySat });
    }
    const { network, keys } = model.options;
    const { privateKey } = HDKey.fromMasterSeed(hexToBytes(keys.nodeSeed)).derive("m/0'");
    const fields = { amountMsat, description, expirySeconds, createdAtMs: clock.now() };
    const { encoded, paymentHash, preimage, expiresAtMs } = createSignedInvoice({
      privateKey,
      network,
      ...fields,
    });
    preimagesByHash.set(paymentHash, preimage);
    return { invoice: encoded, paymentHash, amountMsat, expiresAtMs };
  }

  function createPayeeInvoice({
    amountSat,
    amountMsat = amountSat * 1000 || null,
    ...fields
  } = {}) {
    const { preimage, ...invoice } = createSignedInvoice({
      privateKey: PAYEE_KEY,
      amountMsat,
      createdAtMs: clock.now(),
      ...fields,
    });
    preimagesByHash.set(invoice.paymentHash, preimage);
    return invoice;
  }

  function findRejectionCode(request, amountMsat) {
    const { status } = model.paymentsByHash.get(request.paymentHash) ?? {};
    const { invoicePrefix } = getNetworkParameters(model.options.network);
    if (request.invoicePrefix !== invoicePrefix) return 'INVOICE_WRONG_NETWORK';
    if (request.payeeNodeId === model.nodeId) return 'PAYMENT_TO_SELF';
    if (status === 'succeeded') return 'INVOICE_ALREADY_PAID';
    if (status === 'pending') return 'PAYMENT_IN_PROGRESS';
    if (!amountMsat) return 'INVOICE_AMOUNT_REQUIRED';
    if (request.expiresAtMs <= clock.now()) return 'INVOICE_EXPIRED';
    if (amountMsat > getBalances().canSendSat * 1000) return 'INSUFFICIENT_SPENDING_BALANCE';
    return model.isPeerConnected ? null : 'PEER_OFFLINE';
  }

  function pay({ invoice, ...options }) {
    const request = decodeInvoice(invoice);
    const { paymentHash, description, encoded } = request;
    const amountMsat = request.amountMsat ?? options.amountMsat;
    const code = findRejectionCode(request, amountMsat);
    if (code) {
      const { canSendSat } = getBalances();
      throw new WalletError(code, `payment ${paymentHash} is rejected`, { canSendSat });
    }
    const maxFeeMsat = options.maxFeeMsat ?? getMaxFeeMsat(amountMsat);
    model.paymentAttempts.push({ paymentHash, amountMsat, maxFeeMsat });
    moveBalance(-amountMsat);
    model.htlcExpiryHeight = getBlockHeight() + HTLC_EXPIRY_BLOCKS;

    const feeFailureCode = model.routingFeeMsat > maxFeeMsat ? 'NO_ROUTE' : null;
    const failureCode = model.nextFailureCodes.shift() ?? feeFailureCode;
    if (failureCode) setTimeout(() => failPayment(paymentHash, failureCode), 0);
    else if (!model.holdsPayments) setTimeout(() => settlePayment(paymentHash), 0);
    const fields = { paymentHash, amountMsat, description, invoice: encoded };
    return savePayment('paymentPending', createPayment({ ...fields, direction: 'out' }));
  }

  function settlePayment(paymentHash) {
    moveBalance(-model.routingFeeMsat);
    return savePayment('paymentSent', {
      ...model.paymentsByHash.get(paymentHash),
      ...createSettlement(paymentHash),
      feeMsat: model.routingFeeMsat,
    });
  }

  function failPayment(paymentHash, failureCode = 'NO_ROUTE') {
    const payment = model.paymentsByHash.get(paymentHash);
    moveBalance(payment.amountMsat);
    return savePayment('paymentFailed', { ...payment, status: 'failed', failureCode });
  }

  /** Someone pays `invoice`. Without one, a payment with the given fields arrives. */
  function receivePayment({ invoice = null, amountSat, ...fields }) {
    const request = invoice && decodeInvoice(invoice);
    const paymentHash = request?.paymentHash ?? bytesToHex(randomBytes(32));
    if (request?.expiresAtMs <= clock.now() || model.paymentsByHash.has(paymentHash)) {
      throw new Error(`invoice ${paymentHash} is expired or paid`);
    }
    const amountMsat = request?.amountMsat ?? amountSat * 1000;
    moveBalance(amountMsat);
    const description = request?.description ?? '';
    return savePayment('paymentReceived', {
      ...createPayment({ paymentHash, direction: 'in', amountMsat, description, invoice }),
      ...createSettlement(paymentHash),
      ...fields,
    });
  }

  /** Adds a settled payment to the history and leaves the balance as it is. */
  function addPastPayment({ amountSat, feeSat = 0, direction = 'out', ...fields }) {
    const paymentHash = bytesToHex(randomBytes(32));
    return savePayment(direction === 'out' ? 'paymentSent' : 'paymentReceived', {
      ...createPayment({ paymentHash, direction, amountMsat: amountSat * 1000 }),
      ...createSettlement(paymentHash),
      feeMsat: feeSat * 1000,
      ...fields,
    });
  }

  function createPayment(fields) {
    return {
      status: 'pending',
      feeMsat: 0,
      description: '',
      invoice: null,
      preimage: null,
      failureCode: null,
      createdAtMs: clock.now(),
      settledAtMs: null,
      ...fields,
    };
  }

  function createSettlement(paymentHash) {
    const preimage = preimagesByHash.get(paymentHash) ?? bytesToHex(randomBytes(32));
    return { status: 'succeeded', preimage, settledAtMs: clock.now() };
  }

  return {
    createInvoice,
    createPayeeInvoice,
    pay,
    settlePayment,
    failPayment,
    receivePayment,
    addPastPayment,
    listPayments: () =>
      [...model.paymentsByHash.values()]
        .reverse()
        .sort((first, second) => second.createdAtMs - first.createdAtMs),
  };
}

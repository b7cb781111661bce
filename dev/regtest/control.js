import * as v from 'valibot';

import { waitUntil } from '../wait-until.js';

const MAX_BLOCK_COUNT = 3000;
const CHANNEL_TIMEOUT_MS = 5000;

const wholeNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const rateSchema = v.optional(v.pipe(v.number(), v.minValue(1)));
const textSchema = v.pipe(v.string(), v.trim());

/** Takes the address from a bare address or a `bitcoin:` request, as Receive copies them. */
function extractAddress(text) {
  const address = text.replace(/^bitcoin:/i, '').split('?')[0];
  return /^bcrt1/i.test(address) ? address.toLowerCase() : address;
}

/** Takes the invoice from a bare invoice, a `lightning:` link or a unified request. */
function extractInvoice(text) {
  const [invoice] = /lnbcrt[0-9a-z]+/i.exec(text) ?? [];
  if (!invoice) throw new Error('the text holds no regtest invoice');
  return invoice.toLowerCase();
}

/** A wallet that has just reconnected needs a moment to re-establish its channel. */
async function waitForUsableChannel(peer) {
  const hasUsableChannel = () => peer.listChannels().some(({ isUsable }) => isUsable);
  await waitUntil(hasUsableChannel, { timeoutMs: CHANNEL_TIMEOUT_MS }).catch((cause) => {
    throw new Error('the peer has no open channel with a connected wallet', { cause });
  });
}

/**
 * What the control panel and the end-to-end tests can do to the regtest network, by command name.
 * Each command validates its JSON parameters and returns a JSON result.
 */
export function createControlCommands({ chain, peer, setOffline, getStatus }) {
  const defineCommand = (entries, run) => async (parameters) =>
    run(v.parse(v.object(entries), parameters));

  return {
    getStatus: defineCommand({}, getStatus),
    fundAddress: defineCommand(
      { address: textSchema, amountSat: wholeNumberSchema },
      ({ address, amountSat }) => ({ txid: chain.fundAddress(extractAddress(address), amountSat) }),
    ),
    mineBlocks: defineCommand(
      {
        count: v.optional(v.pipe(wholeNumberSchema, v.maxValue(MAX_BLOCK_COUNT)), 1),
        timeMs: v.optional(wholeNumberSchema),
      },
      ({ count, timeMs }) => {
        chain.mineBlocks(count, { timeMs });
        return chain.getTip();
      },
    ),
    setFeeRates: defineCommand(
      {
        fastestSatVb: rateSchema,
        halfHourSatVb: rateSchema,
        hourSatVb: rateSchema,
        economySatVb: rateSchema,
        minimumSatVb: rateSchema,
      },
      (feeRates) => chain.setFeeRates(feeRates),
    ),
    createInvoice: defineCommand(
      { amountSat: v.nullish(wholeNumberSchema), description: v.optional(v.string(), '') },
      ({ amountSat, description }) =>
        peer.createInvoice({ amountMsat: amountSat ? amountSat * 1000 : null, description }),
    ),
    payInvoice: defineCommand(
      { invoice: textSchema, amountSat: v.optional(wholeNumberSchema) },
      async ({ invoice, amountSat }) => {
        const encodedInvoice = extractInvoice(invoice);
        await waitForUsableChannel(peer);
        await peer.pay({ invoice: encodedInvoice, amountMsat: amountSat && amountSat * 1000 });
      },
    ),
    openChannel: defineCommand(
      { nodeId: textSchema, amountSat: wholeNumberSchema },
      async (parameters) => void (await peer.openChannel(parameters)),
    ),
    waitForTransaction: defineCommand({ txid: textSchema }, async ({ txid }) => {
      await waitUntil(() => chain.getTransaction(txid));
    }),
    failNextPayment: defineCommand({}, () => peer.failNextPayment()),
    setOffline: defineCommand({ isOffline: v.boolean() }, ({ isOffline }) => setOffline(isOffline)),
  };
}

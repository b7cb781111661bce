import { parseSatAmount } from '../../src/core/amounts.js';
import { TEST_PIN } from '../fixtures/credentials.js';
import { createDemoWallet } from '../fixtures/demo-wallet.js';
import { createPayeeAddress } from '../regtest/payee-address.js';
import { waitUntil } from '../wait-until.js';

const PEER_CONNECTION_TIMEOUT_MS = 15_000;
const NORMAL_FEE_RATES = { fastestSatVb: 12, halfHourSatVb: 6, hourSatVb: 3 };
const HIGH_FEE_RATES = { fastestSatVb: 90, halfHourSatVb: 60, hourSatVb: 35 };

export const areFeesHigh = (feeRates) => feeRates.fastestSatVb === HIGH_FEE_RATES.fastestSatVb;

const formatSats = (amountSat) => `${amountSat.toLocaleString('en-US')} sats`;

/**
 * What the panel's controls do. Each action resolves with `{ message, text }` for the panel to
 * show, where `text` is something to paste into the app.
 */
export function createPanelActions({ application, regtest }) {
  const { sendCommand } = regtest;
  const { clipboard, connectivity, lightningPeers } = application.services;
  const getRuntime = () => application.store.getState().runtime;

  /** Runs a command and lets the wallet see its effect now, not at the next poll. */
  async function changeChain(name, parameters) {
    const result = await sendCommand(name, parameters);
    await getRuntime()?.chain.refresh();
    return result;
  }

  async function copyText(description, text) {
    await clipboard.setText(text);
    return { message: `${description} copied. Paste it into Send.`, text };
  }

  return {
    async loadDemoWallet(onProgress) {
      await createDemoWallet({ application, sendCommand, onProgress });
      return { message: `The demo wallet is ready. Its PIN is ${TEST_PIN}.` };
    },

    async fundWallet(amountText) {
      const amountSat = parseSatAmount(amountText);
      const { address } = await getRuntime().hotWallet.getReceiveAddress();
      await changeChain('fundAddress', { address, amountSat });
      return { message: `Sent ${formatSats(amountSat)}. Mine a block to confirm it.` };
    },

    async mineBlocks(count) {
      const { height } = await changeChain('mineBlocks', { count });
      return { message: `Mined up to block ${height}.` };
    },

    createAddress: () => copyText('Address', createPayeeAddress()),

    async createInvoice(amountText) {
      const amountSat = amountText.trim() === '' ? null : parseSatAmount(amountText);
      const { invoice } = await sendCommand('createInvoice', { amountSat, description: 'Coffee' });
      return copyText('Invoice', invoice);
    },

    /** Pays the invoice in a request, or else its address. A blank request means the clipboard. */
    async payRequest(requestText, amountText) {
      const text = requestText.trim() || (await clipboard.getText());
      const [, invoiceAmount] = /lnbcrt(\d*[munp]?)1[02-9ac-hj-np-z]{100}/i.exec(text) ?? [];
      if (invoiceAmount === undefined) {
        const amountSat = parseSatAmount(amountText);
        await changeChain('fundAddress', { address: text, amountSat });
        return { message: `Sent ${formatSats(amountSat)} on-chain. Mine a block to confirm it.` };
      }
      const amountSat = invoiceAmount === '' ? parseSatAmount(amountText) : undefined;
      await sendCommand('payInvoice', { invoice: text, amountSat });
      return { message: 'Paid over Lightning.' };
    },

    async openInboundChannel(amountText) {
      const amountSat = parseSatAmount(amountText);
      const { lightning } = getRuntime();
      await lightning.approvePeer(lightningPeers[0]);
      const isConnected = () =>
        lightning.store.getState().approvedPeers.some((peer) => peer.isConnected);
      await waitUntil(isConnected, { timeoutMs: PEER_CONNECTION_TIMEOUT_MS });
      await changeChain('openChannel', { nodeId: lightning.store.getState().nodeId, amountSat });
      return { message: `Opened a channel of ${formatSats(amountSat)}. Mine a block to use it.` };
    },

    async failNextPayment() {
      await sendCommand('failNextPayment');
      return { message: 'The next Lightning payment from the wallet will fail.' };
    },

    async setOffline(isOffline) {
      await sendCommand('setOffline', { isOffline });
      connectivity.setConnected(!isOffline);
      return { message: isOffline ? 'The network is off.' : 'The network is back.' };
    },

    async setHighFees(isHigh) {
      await changeChain('setFeeRates', isHigh ? HIGH_FEE_RATES : NORMAL_FEE_RATES);
      return { message: isHigh ? 'Fees are high.' : 'Fees are back to normal.' };
    },
  };
}

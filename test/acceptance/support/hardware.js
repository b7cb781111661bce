import { screen } from '@testing-library/react-native';

import { pairFakeDevice } from '../../../dev/fixtures/hardware-wallet.js';
import { fundWallet } from '../../../dev/fixtures/wallet.js';
import { waitUntil } from '../../../dev/wait-until.js';
import { press } from './render-app.js';

export const RECIPIENT_ADDRESS = 'bcrt1qw508d6qejxtdg4y5r3zarvary0c5xw7kygt080';

/** Pairs without the screens, and resolves with the on-chain wallet. */
export async function addHardwareWallet(app, { amountSat, ...pairOptions } = {}) {
  const { runtime, services } = app;
  const { id } = await pairFakeDevice({
    hardware: runtime.hardware,
    hardwareSigner: services.hardwareSigner,
    ...pairOptions,
  });
  const wallet = await waitUntil(() => runtime.onchainWallets.store.getState().walletsById[id]);
  await wallet.sync();
  if (amountSat) await fundWallet(app, amountSat, { wallet });
  return wallet;
}

/** From a hardware wallet's page, reviews a payment of 50,000 sats and asks for its approval. */
export async function requestPayment({ services }) {
  await services.clipboard.setText(`bitcoin:${RECIPIENT_ADDRESS}?amount=0.0005`);
  await press('Send');
  await press('Paste');
  await press('Approve on device');
}

/** Resolves with what the device displays, once the phone shows `title` beside it. */
export async function waitForPrompt({ services }, title = 'Approve on your device') {
  await screen.findByText(title);
  return waitUntil(() => services.hardwareSigner.store.getState().prompt);
}

export function listBroadcasts({ sandbox }) {
  return sandbox.chainClient.requestLog.filter((request) => request === 'POST /tx');
}

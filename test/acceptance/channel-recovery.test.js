import { screen, waitFor } from '@testing-library/react-native';

import { TEST_PIN } from '../../dev/fixtures/credentials.js';
import { createSandbox } from '../../dev/sandbox.js';
import { startSpendingWallet } from '../support/spending.js';
import { enterPin } from './support/enter-pin.js';
import { navigate, press, renderApp } from './support/render-app.js';

/** Opens a channel of 100,000 sats, loses all data, and renders the app restored from its words. */
async function renderRestoredApp() {
  const cleanups = [];
  const context = { after: (cleanup) => cleanups.push(cleanup) };
  const formerWallet = await startSpendingWallet(context, { coinAmountsSat: [500_000] });
  await formerWallet.openChannel(100_000);
  await formerWallet.application.security.wipe();
  await Promise.all(cleanups.map((cleanup) => cleanup()));
  formerWallet.fakeLightning.contactedNodeIds.length = 0;
  return renderApp({ sandbox: formerWallet.sandbox, wallet: {} });
}

test('a restore warns about another phone, and Not now contacts no peer', async () => {
  const { sandbox } = await renderRestoredApp();

  await press(/^Recover your Spending/);
  expect(await screen.findByText('Still using another phone?')).toBeOnTheScreen();
  await press('Not now');

  await waitFor(() => expect(screen.queryByText('Recover your Spending')).toBeNull());
  expect(sandbox.fakeLightning.contactedNodeIds).toEqual([]);
});

test('after consent and the PIN, the balance comes back to Savings', async () => {
  const { sandbox, runtime } = await renderRestoredApp();

  await press(/^Recover your Spending/);
  await press('Close and recover');
  await enterPin(TEST_PIN);
  await waitFor(() => expect(sandbox.fakeLightning.contactedNodeIds).toHaveLength(1));
  for (let blockCount = 0; blockCount < 2; blockCount += 1) {
    sandbox.regtestChain.mineBlocks(1);
    await runtime.refresh();
  }

  expect(await screen.findByLabelText('Harbour, 99,500 sats, Back in Savings')).toBeOnTheScreen();
});

test('a channel that a known peer opened is found by asking that peer', async () => {
  const sandbox = createSandbox();
  sandbox.fakeLightning.addChannel({ localSat: 60_000, isOutbound: false, isOnchain: true });
  sandbox.fakeLightning.loseChannels();
  const { runtime } = await renderApp({ sandbox, wallet: {} });
  navigate('/recovery');
  await screen.findByText(/^A channel that a peer opened to you may still hold funds/);

  await press('Harbour, Not asked yet');
  await press('Close and recover');
  await enterPin(TEST_PIN);
  await screen.findByRole('button', { name: /^Harbour, Asked/ });
  sandbox.regtestChain.mineBlocks(1);
  await runtime.refresh();

  expect(await screen.findByLabelText(/59,500 sats, On its way to Savings/)).toBeOnTheScreen();
});

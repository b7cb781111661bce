import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { TEST_PIN } from '../../dev/fixtures/credentials.js';
import { getMaxClosingFeeSat } from '../../src/core/lightning/limits.js';
import { enterPin } from './support/enter-pin.js';
import { navigate, press, renderApp } from './support/render-app.js';

const PEER_ID = '02f9308a019258c31049344f85f89d5229b531c845836f99b08601f113bce036f9';
const channel = { capacitySat: 500_000, localSat: 184_650, reserveSat: 5000 };

async function openSpending(wallet = { channel }) {
  const app = await renderApp({ wallet });
  await press(/^Spending, /);
  return { ...app, runtime: app.runtime, fakeLightning: app.sandbox.fakeLightning };
}

test('600 sats under a reserve of 1,000 show as balance, with nothing to send and the reason', async () => {
  await openSpending({ channel: { capacitySat: 100_000, localSat: 600, reserveSat: 1000 } });

  expect(await screen.findByLabelText(/^Can send 0 sats/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Harbour, 600 sats/ })).toBeOnTheScreen();
  expect(screen.getByText(/^The first 1,000 sats stay in the channel/)).toBeOnTheScreen();
});

test('Spending says why it cannot run, and recovers on Try again', async () => {
  const { fakeLightning } = await openSpending();

  fakeLightning.setStatus('unavailable', 'ENGINE_STORAGE_FAILED');
  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  await press('Try again');
  fakeLightning.setStatus('ready');

  expect(await screen.findByLabelText(/^Can send 179,650 sats/)).toBeOnTheScreen();
});

test('Spending says so when notifications are denied', async () => {
  const { services } = await openSpending();

  services.notifications.setPermission('denied');
  services.appState.setState('active');

  expect(await screen.findByRole('button', { name: /^Reminders are off/ })).toBeOnTheScreen();
});

test('Home asks for a new backup file after a peer opens a channel, until one is saved', async () => {
  const { sandbox, services, runtime } = await renderApp({ wallet: {} });

  sandbox.fakeLightning.addChannel({ localSat: 0, isOutbound: false });
  expect(await screen.findByText('Save a new backup file')).toBeOnTheScreen();
  services.clock.advance(1000);
  await runtime.backup.exportBackup();

  await waitFor(() => expect(screen.queryByText('Save a new backup file')).toBeNull());
});

test('a pasted node address is approved as the clean one', async () => {
  const { services, runtime } = await openSpending({});
  await services.clipboard.setText(` lightning:${PEER_ID.toUpperCase()}@Node.Example\n`);

  await press('Your node');
  await press('Approve a peer');
  await press('Paste');
  await press('Approve');

  expect(await screen.findByRole('button', { name: 'Remove 02f9…36f9' })).toBeOnTheScreen();
  expect(runtime.lightning.store.getState().approvedPeers).toMatchObject([
    { nodeId: PEER_ID, host: 'node.example', port: 9735 },
  ]);
});

test('with a peer approved, the fee reserve is paid from Savings after the PIN', async () => {
  const { services, runtime } = await renderApp({ wallet: { coinAmountsSat: [50_000] } });
  await runtime.lightning.approvePeer(services.lightningPeers[0]);
  navigate('/spending/node');

  await press(/^Add a fee reserve/);
  await press('Confirm with PIN');
  await enterPin(TEST_PIN);
  await press('Done');

  expect(await screen.findByText('Fee reserve is confirming')).toBeOnTheScreen();
});

test('a scanned node address fills the field', async () => {
  const { services } = await renderApp({ wallet: {} });
  navigate('/spending/approve-peer');
  await press('Scan');

  await waitFor(() => {
    services.camera.scan(`${PEER_ID}@192.0.2.9:9735`);
    expect(screen.getByLabelText('Node address')).toHaveDisplayValue(`${PEER_ID}@192.0.2.9:9735`);
  });
});

test('a node address without a host names what is missing', async () => {
  await renderApp({ wallet: {} });
  navigate('/spending/approve-peer');

  await userEvent.paste(await screen.findByLabelText('Node address'), PEER_ID);
  await press('Approve');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^The host is missing/);
});

test('Move to savings closes only the chosen channel, after the PIN', async () => {
  const { fakeLightning, services } = await openSpending();
  fakeLightning.addChannel({
    capacitySat: 200_000,
    localSat: 50_000,
    peer: services.lightningPeers[1],
  });

  await press('Move to savings');
  await press(/^Lighthouse/, 'checkbox');
  await press('Confirm with PIN');
  await enterPin(TEST_PIN);

  expect(await screen.findByText('Moved to Savings')).toBeOnTheScreen();
  expect(fakeLightning.listChannels().map(({ state }) => state)).toEqual(['closing', 'open']);
});

test('with the peer offline, Move to savings leads to a force close that shows its wait', async () => {
  const { fakeLightning, sandbox, runtime } = await openSpending();
  fakeLightning.setPeerConnected(false);

  await press('Move to savings');
  await press('Force close');
  await press('Force close with PIN');
  await enterPin(TEST_PIN);
  await screen.findByText('Moving to Savings');
  sandbox.regtestChain.mineBlocks(1);
  await runtime.refresh();

  expect(await screen.findByText('Closing · about 24 h left')).toBeOnTheScreen();
});

test('Move to savings shows the most that the close can cost', async () => {
  const { runtime } = await openSpending();
  const maxFeeSat = getMaxClosingFeeSat(runtime.chain.store.getState().feeEstimate);

  await press('Move to savings');

  const expected = `Network fee, up to ${maxFeeSat.toLocaleString('en-US')} sats`;
  expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
});

test('a node that is behind the chain does not blame its peer or offer a force close', async () => {
  const { fakeLightning } = (await renderApp({ wallet: { channel } })).sandbox;
  fakeLightning.setChainSynced(false);
  fakeLightning.setPeerConnected(false);

  navigate('/move-to-savings');

  expect(await screen.findByText('Spending is catching up')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Force close' })).toBeNull();
});

test('Home warns when the server has stopped following the chain', async () => {
  const { sandbox } = await renderApp({ wallet: { channel } });

  sandbox.fakeLightning.stallServer();

  expect(await screen.findByText('Spending isn’t being guarded')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { addChainServers } from '../../dev/fixtures/chain-servers.js';
import { TEST_PIN } from '../../dev/fixtures/credentials.js';
import { IN_PROCESS_FINGERPRINT } from '../../dev/regtest/in-process-socket.js';
import { createSandbox } from '../../dev/sandbox.js';
import { enterPin } from './support/enter-pin.js';
import { navigate, press, renderApp } from './support/render-app.js';

const ELECTRUM_SETTINGS = {
  serverUrl: 'ssl://own.example:50002',
  serverCertificateFingerprint: IN_PROCESS_FINGERPRINT,
};

async function openServerScreen(settings = {}) {
  const sandbox = createSandbox();
  const electrumServer = addChainServers(sandbox);
  const app = await renderApp({ sandbox, wallet: { mnemonic: null, settings } });
  navigate('/settings/server');
  const getSettings = app.application.settings.store.getState;
  return { app, electrumServer, getSettings };
}

async function testAddress(text) {
  fireEvent.changeText(await screen.findByLabelText('Server address'), text);
  await press('Test server');
}

async function saveServer() {
  await press('Use this server');
  await enterPin(TEST_PIN);
  await screen.findByText('Server saved');
}

test('an Esplora server is saved only after its test and the PIN', async () => {
  const { app, getSettings } = await openServerScreen();

  await testAddress(' HTTPS://Own.example/api/ ');
  await press('Use this server');
  await screen.findByLabelText(/^0 of \d digits entered$/);
  expect(getSettings().serverUrl).toBe(app.services.defaultServerUrl);
  await enterPin(TEST_PIN);

  expect(await screen.findByLabelText(/^own\.example, Connected, Esplora/)).toBeOnTheScreen();
  expect(getSettings().serverUrl).toBe('https://own.example/api');
});

test.each([
  ['http://own.example/api', /This address is not encrypted/],
  ['https://unknown.example/api', 'Can’t reach the server'],
  ['https://mainnet.example/api', 'Wrong network'],
  ['https://behind.example/api', 'This server is 61 blocks behind'],
  ['https://website.example', 'That isn’t a wallet server'],
])('%s cannot be saved, and the screen says why', async (address, expectedText) => {
  await openServerScreen();

  await testAddress(address);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use this server' })).toBeNull();
});

test('editing the address discards its test', async () => {
  await openServerScreen();
  await testAddress('https://own.example/api');
  await screen.findByText('This server works');

  fireEvent.changeText(screen.getByLabelText('Server address'), 'https://other.example/api');

  expect(screen.queryByRole('button', { name: 'Use this server' })).toBeNull();
});

test('an Electrum server gets no request until its certificate is approved and pinned', async () => {
  const { electrumServer, getSettings } = await openServerScreen();

  await testAddress('own.example:50002:s');
  await screen.findByText(/^7f3a 9c41 d2e8 b605/);
  expect(electrumServer.requestLog).toEqual([]);
  await press('Trust this certificate');
  await saveServer();

  expect(getSettings()).toMatchObject(ELECTRUM_SETTINGS);
  expect(await screen.findByLabelText(/^own\.example, Connected, Electrum/)).toBeOnTheScreen();
});

test('a changed certificate keeps the wallet offline until it is approved', async () => {
  const { app, electrumServer, getSettings } = await openServerScreen(ELECTRUM_SETTINGS);
  electrumServer.faults.fingerprint = 'ee'.repeat(32);
  electrumServer.dropConnections();
  await act(() => app.runtime.chain.refresh());
  expect(screen.getByLabelText(/^own\.example, Offline/)).toBeOnTheScreen();

  await press(/^Check the certificate/);
  await screen.findByText('The certificate changed');
  await press('Trust this certificate');
  await saveServer();

  expect(getSettings().serverCertificateFingerprint).toBe('ee'.repeat(32));
  expect(await screen.findByLabelText(/^own\.example, Connected/)).toBeOnTheScreen();
});

test('going back to the default server drops the pinned certificate', async () => {
  const { app, getSettings } = await openServerScreen(ELECTRUM_SETTINGS);

  await press('Use the default server');
  await saveServer();

  expect(getSettings()).toMatchObject({
    serverUrl: app.services.defaultServerUrl,
    serverCertificateFingerprint: null,
  });
});

test('Home says when the server cannot list the history of an address', async () => {
  const { app, electrumServer } = await openServerScreen(ELECTRUM_SETTINGS);
  const { hotWallet } = app.runtime;
  navigate('/');

  await act(async () => {
    electrumServer.faults.maxHistoryLength = 0;
    app.sandbox.regtestChain.fundAddress((await hotWallet.getReceiveAddress()).address, 1000);
    electrumServer.dropConnections();
    await hotWallet.sync();
  });

  expect(await screen.findByText('Your balance may be incomplete')).toBeOnTheScreen();
  expect(screen.queryByText('No bitcoin found')).toBeNull();
});

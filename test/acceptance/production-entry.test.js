import './support/native-module-mocks.js';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { fetch } from 'expo/fetch';
import { AppState } from 'react-native';

import { REFERENCE_MNEMONIC, TEST_PIN } from '../../dev/fixtures/credentials.js';
import { press } from './support/render-app.js';

const FIRST_MAINNET_ADDRESS = 'bc1q cr8t e4kr 609g cawu tmrz a0j4 xv80 jy8z 306f yu';

// Loading one of these before its feature is used fails the test.
jest.mock('@rnmapbox/maps', () => {
  throw new Error('Mapbox was loaded at startup');
});
jest.mock('@ledgerhq/ledger-bitcoin', () => {
  throw new Error("Ledger's client was loaded at startup");
});
jest.mock('react-native-ble-plx', () => {
  throw new Error('Bluetooth was loaded at startup');
});

test('the production entry restores a mainnet wallet on the real adapters', async () => {
  AppState.currentState = 'active';
  require('../../index.js');
  const [App] = registerRootComponent.mock.lastCall;
  const { application } = App().props;
  render(<App />);
  await screen.findByRole('button', { name: 'Create wallet' });

  try {
    await application.security.restoreWallet({ mnemonic: REFERENCE_MNEMONIC });
    await application.security.setPin(TEST_PIN);
    await screen.findByText(/^Offline/);
    await press('Receive');
    await press('On-chain', 'tab');

    expect(await screen.findByText(FIRST_MAINNET_ADDRESS)).toBeOnTheScreen();
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      expect.any(String),
      expect.stringContaining(REFERENCE_MNEMONIC),
      { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY },
    );
    const requestedHosts = fetch.mock.calls.map(([url]) => new URL(url).host);
    expect([...new Set(requestedHosts)]).toEqual(['mempool.space']);
  } finally {
    screen.unmount();
    await application.stop();
  }
});
